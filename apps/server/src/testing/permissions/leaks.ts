import type { PermissionRow } from './row';
import { SECRETS, type Caller } from './scene';

/** The names of the scene's secrets that are in `content` and are not for this caller. */
export function leaks(content: unknown, caller: Caller, reveals: PermissionRow['reveals'] = {}) {
  const text = JSON.stringify(content);
  return Object.entries(SECRETS)
    .filter(([name, secret]) => ![...secret.for, ...(reveals[name] ?? [])].includes(caller))
    .filter(([, { pattern }]) => pattern.test(text))
    .map(([name]) => name);
}
