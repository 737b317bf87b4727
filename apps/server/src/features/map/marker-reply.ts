const COMMA = 0x2c;

/**
 * `{"markers": […], …rest}` as bytes. The pieces are ASCII JSON already, and so must `rest` be. Most
 * of a map read's time would otherwise go on joining, measuring and encoding this text.
 */
export function markerReply(pieces: string[], rest: object): Buffer {
  const head = '{"markers":[';
  const tail = `],${JSON.stringify(rest).slice(1)}`;
  const room = pieces.reduce((sum, piece) => sum + piece.length + 1, head.length + tail.length);
  const bytes = Buffer.allocUnsafe(room);
  let end = bytes.write(head, 'latin1');
  for (const piece of pieces) {
    if (end > head.length) bytes[end++] = COMMA;
    end += bytes.write(piece, end, 'latin1');
  }
  end += bytes.write(tail, end, 'latin1');
  return bytes.subarray(0, end);
}
