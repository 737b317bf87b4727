import { roundTo, wrapLongitude, type Point } from './point';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then perhaps minutes and seconds, then perhaps a compass letter. */
const ANGLE = String.raw`([+-]?${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*['′’](?:\s*(${NUMBER})\s*(?:["″”]|''))?)?)?\s*([NSEW])?`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\)?$`, 'i');
/** The position in a `geo:` address, or in a link shared from a map. */
const IN_LINK = new RegExp(
  String.raw`(?:^geo:|[?&](?:q|query|ll)=|/@)(-?${NUMBER})(?:,|%2C)(-?${NUMBER})`,
  'i',
);

function degreesOf([degrees = '', minutes = '0', seconds = '0', letter = '']: (
  | string
  | undefined
)[]) {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(letter) ? -size : size;
}

function pointOf(lat: number, lng: number): Point | undefined {
  // 0,0 is what broken devices and empty spreadsheet cells say.
  if (Math.abs(lat) > 90 || Math.abs(lng) > 360 || (lat === 0 && lng === 0)) return undefined;
  return { lat: roundTo(lat, 6), lng: roundTo(wrapLongitude(lng), 6) };
}

/** Reads coordinates as people paste them. Anything else, such as an address, gives nothing. */
export function parseCoordinates(pasted: string): Point | undefined {
  const text = pasted.trim().replaceAll('−', '-');
  const link = IN_LINK.exec(text);
  if (link) return pointOf(Number(link[1]), Number(link[2]));

  const pair = PAIR.exec(text);
  // Two whole numbers are the start of an address, as in "12 34th Street".
  if (!pair || !/[.°]/.test(text)) return undefined;
  const first = degreesOf(pair.slice(1, 5));
  const second = degreesOf(pair.slice(5, 9));
  return /[EW]/i.test(pair[4] ?? '') ? pointOf(second, first) : pointOf(first, second);
}

/** To about a metre, in a form that `parseCoordinates` and other maps read. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${roundTo(lat, 5).toFixed(5)}, ${roundTo(lng, 5).toFixed(5)}`;
}
