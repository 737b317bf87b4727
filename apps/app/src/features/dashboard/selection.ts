import type { ScreenParams } from '../../navigation/screenParams';

/** What the detail shows. It is kept in the URL. */
export type Selection = NonNullable<ScreenParams['Dashboard']>;

/** Setting params merges them, so each must be named to be cleared. */
export const NOTHING: Selection = {
  request: undefined,
  duplicate: undefined,
  status: undefined,
  responder: undefined,
};

export function isSomething({ request, status, responder }: Selection): boolean {
  return Boolean(request ?? status ?? responder);
}
