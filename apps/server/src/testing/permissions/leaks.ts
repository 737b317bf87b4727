import type { PermissionRow } from './row';
import { SECRETS, type Caller } from './scene';

/** The names of the scene's secrets that are in `content` and are not for this caller. */
export function leaks(content: unknown, caller: Caller, reveals: PermissionRow['reveals'] = {}) {
  const text = JSON.stringify(content);
  return (Object.keys(SECRETS) as (keyof typeof SECRETS)[]).filter((name) => {
    const entitled: Caller[] = [...SECRETS[name].for, ...(reveals[name] ?? [])];
    return !entitled.includes(caller) && SECRETS[name].pattern.test(text);
  });
}
