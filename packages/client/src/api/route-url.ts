import type { Route } from '@relief/domain/route';

/** A route's input with its types forgotten, as it is stored or sent. */
export interface WireInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

type Values = Record<string, string | number | boolean | null | undefined>;

/** The path and query string. Parameters are sorted, so that equal calls share caches. */
export function routeUrl(route: Route, { params = {}, query = {} }: WireInput): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent((params as Values)[name] ?? ''),
  );
  const pairs = Object.entries(query as Values).flatMap(([name, value]) =>
    value == null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.sort().join('&')}` : path;
}
