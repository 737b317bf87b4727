const drafts = new Map<string, string>();

/** Drafts on a shared device. Like its token, they last only until the app closes. */
export const passingDrafts = {
  read: (key: string): string | undefined => drafts.get(key),
  write(key: string, text: string | undefined): void {
    if (text === undefined) drafts.delete(key);
    else drafts.set(key, text);
  },
  clear: (): void => drafts.clear(),
};
