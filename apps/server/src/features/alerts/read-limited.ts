import { ALERT_LIMITS } from '@relief/domain/alerts/alert';

import { Unreadable } from './problem';

/** All of a file or a reply. It stops reading as soon as the limit is passed. */
export async function readLimited(source: AsyncIterable<Buffer>): Promise<Buffer> {
  const pieces: Buffer[] = [];
  let bytes = 0;
  for await (const piece of source) {
    bytes += piece.length;
    if (bytes > ALERT_LIMITS.bytes) throw new Unreadable('too_large');
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
}
