export type ShareOutcome = 'offered' | 'copied' | 'unavailable';

/** Most desktop browsers have no share sheet, and a page on plain HTTP has no clipboard either. */
export async function shareLink(url: string): Promise<ShareOutcome> {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share({ url });
      return 'offered';
    }
    await navigator.clipboard.writeText(url);
    return 'copied';
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    return wasDismissed ? 'offered' : 'unavailable';
  }
}
