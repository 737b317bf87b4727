/** What followed `#` in the address that opened the app. Only browsers are given such links. */
export const LINK_FRAGMENT: string = '';

export function useLinkFragment(): string {
  return LINK_FRAGMENT;
}
