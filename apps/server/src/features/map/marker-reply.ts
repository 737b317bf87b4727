import type { FastifyReply } from 'fastify';

import { sendJson } from '../../http/send-json';

const COMMA = 0x2c;
const HEAD = Buffer.from('{"markers":[');

/**
 * Blocks that earlier replies are done with. A new one for each reply would be memory that the
 * processor has not seen, and so much of it that the heap is collected many times a second.
 */
const spareBlocks: Buffer[] = [];
const MOST_SPARE = 64;
/** Room for 500 requests. */
const BLOCK_BYTES = 160 * 1024;

/** Sends `{"markers": […], …rest}`. Each piece is JSON already: a marker, or several with commas. */
export function sendMarkers(reply: FastifyReply, pieces: Buffer[], rest: object): FastifyReply {
  const tail = `],${JSON.stringify(rest).slice(1)}`;
  let room = HEAD.length + Buffer.byteLength(tail);
  for (const piece of pieces) room += piece.length + 1;

  const spare = room <= BLOCK_BYTES ? spareBlocks.pop() : undefined;
  const block = spare ?? Buffer.allocUnsafeSlow(Math.max(room, BLOCK_BYTES));
  reply.raw.once('finish', () => spareBlocks.length < MOST_SPARE && spareBlocks.push(block));

  let end = HEAD.copy(block);
  for (const piece of pieces) {
    if (end > HEAD.length) block[end++] = COMMA;
    block.set(piece, end);
    end += piece.length;
  }
  end += block.write(tail, end);
  return sendJson(reply, block.subarray(0, end));
}
