import type { Values } from './visit';

export const PATHS = {
  home: '/lite',
  signUp: '/lite/sign-up',
  signIn: '/lite/sign-in',
  signOut: '/lite/sign-out',
  ask: '/lite/ask',
  status: '/lite/status',
  mine: '/lite/mine',
  alerts: '/lite/alerts',
} as const;

export const alertPath = (id: string) => `${PATHS.alerts}/${id}`;
export const requestPath = (id: string) => `/lite/requests/${id}`;
export const editPath = (id: string) => `${requestPath(id)}/edit`;
export const messagesPath = (id: string) => `${requestPath(id)}/messages`;

export function withQuery(path: string, query: Values): string {
  const given = Object.entries(query).filter((pair): pair is [string, string] => Boolean(pair[1]));
  return given.length > 0 ? `${path}?${new URLSearchParams(given).toString()}` : path;
}

/** Where to go after signing in. Only these pages qualify, so a link cannot lead off the site. */
export function nextPath({ next = '' }: Values): string | undefined {
  return /^\/lite(\/[\w-]+)*$/.test(next) ? next : undefined;
}
