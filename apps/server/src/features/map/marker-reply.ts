import type { Entry } from '../../live/map-index/entry';

/**
 * `{"markers": […], …rest}` as bytes. Entries are ASCII JSON already, and so must `rest` be. Most
 * of a map read's time would otherwise go on joining, measuring and encoding this text.
 */
export function markerReply(markers: Entry[], rest: object): Buffer {
  const parts = markers.length > 0 ? markers.map((entry) => entry.json) : [''];
  parts[0] = `{"markers":[${parts[0]}`;
  parts[parts.length - 1] += `],${JSON.stringify(rest).slice(1)}`;
  return Buffer.from(parts.join(','), 'latin1');
}
