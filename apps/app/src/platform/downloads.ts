/** A slow link is shared evenly, so code that can wait must not start beside code that cannot. */
let urgent: Promise<unknown> = Promise.resolve();
let everything: Promise<unknown> = Promise.resolve();

/** Starts once the urgent downloads have ended, well or badly. */
export function downloadLater<Result>(load: () => Promise<Result>): Promise<Result> {
  const download = urgent.then(load);
  everything = Promise.allSettled([everything, download]);
  return download;
}

/** Holds back every download that is asked for after it. */
export function downloadUrgently(load: () => Promise<unknown>): void {
  urgent = Promise.allSettled([downloadLater(load)]);
}

/** Resolves when no download is waiting or under way. */
export async function downloadsEnded(): Promise<void> {
  const known = everything;
  await known;
  if (known !== everything) await downloadsEnded();
}
