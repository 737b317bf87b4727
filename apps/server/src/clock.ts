/** Milliseconds since 1970. Every time in the server comes from the one that it was given. */
export type Clock = () => number;

export function toIso(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

/** When a post was written: the device's word for it, but never later than its arrival. */
export function writtenTime(writtenAt: string | null | undefined, now: number): number {
  return writtenAt ? Math.max(0, Math.min(Date.parse(writtenAt), now)) : now;
}
