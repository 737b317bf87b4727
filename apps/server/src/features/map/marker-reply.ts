/**
 * `{"markers": […], …rest}` as bytes. The pieces are ASCII JSON already, and so must `rest` be. Most
 * of a map read's time would otherwise go on joining, measuring and encoding this text.
 */
export function markerReply(pieces: string[], rest: object): Buffer {
  const parts = pieces.length > 0 ? [...pieces] : [''];
  parts[0] = `{"markers":[${parts[0]}`;
  parts[parts.length - 1] += `],${JSON.stringify(rest).slice(1)}`;
  return Buffer.from(parts.join(','), 'latin1');
}
