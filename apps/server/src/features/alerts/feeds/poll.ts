import { ALERT_LIMITS, type AlertProblem } from '@relief/domain/alerts/alert';
import pLimit from 'p-limit';

import type { Database } from '../../../db/database';
import type { AlertFeedRow } from '../../../db/rows/alerts';
import { readCap } from '../cap/read-cap';
import { parseXml } from '../cap/xml';
import { Unreadable } from '../problem';
import { saveAlert } from '../store';
import { lockFeed } from './commands';
import { download, type Source } from './download';
import { entriesOf, type FeedEntry } from './entries';

const LINKS_AT_ONCE = 4;

type PollResult = Pick<AlertFeedRow, 'entries' | 'loaded' | 'problem' | 'seen'>;

function problemOf(error: unknown): AlertProblem {
  if (error instanceof Unreadable) return error.problem;
  throw error;
}

/** Loads the entries that are new or changed. One that fails is tried again the next time. */
export async function pollFeed(
  database: Database,
  feed: AlertFeedRow,
  network: Omit<Source, 'feedOrigin'>,
): Promise<PollResult> {
  const source = { ...network, feedOrigin: new URL(feed.url).origin };
  const seen = new Set(JSON.parse(feed.seen) as string[]);

  async function load({ fingerprint, element, link }: FeedEntry): Promise<null> {
    if (seen.has(fingerprint)) return null;
    const messages = readCap(link ? parseXml((await download(link, source)).bytes) : element);
    await database.write(async (tx) => {
      if (!(await lockFeed(tx, feed.id))) return;
      for (const message of messages) await saveAlert(tx, message, feed.id);
    });
    return null;
  }

  try {
    const { url, bytes } = await download(new URL(feed.url), source);
    const entries = entriesOf(parseXml(bytes), url);
    const taken = entries.slice(0, ALERT_LIMITS.entriesPerFeed);
    const inTurn = pLimit(LINKS_AT_ONCE);
    const problems = await Promise.all(taken.map((entry) => inTurn(load, entry).catch(problemOf)));
    const loaded = taken.filter((_, index) => !problems[index]);
    return {
      entries: entries.length,
      loaded: loaded.length,
      problem: problems.find(Boolean) ?? (taken.length < entries.length ? 'too_large' : null),
      seen: JSON.stringify(loaded.map(({ fingerprint }) => fingerprint)),
    };
  } catch (error) {
    return { entries: 0, loaded: 0, problem: problemOf(error), seen: feed.seen };
  }
}
