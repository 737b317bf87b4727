import type { Point } from '@relief/domain/geo/point';
import type { ImportField } from '@relief/domain/imports/vocabulary';
import { toAsciiDigits } from '@relief/domain/phone';

import { CellProblem, quoted } from './cell-problem';
import { isBlank } from './keywords';

const DECIMAL = String.raw`(?:\d+[.,]?\d*|[.,]\d+)`;
const PLAIN = new RegExp(String.raw`^${DECIMAL}(?:e[+-]?\d+)?$`, 'i');
const DEGREES_MINUTES_SECONDS = new RegExp(
  String.raw`^(${DECIMAL})\s*[°o]\s*(?:(${DECIMAL})\s*['′’]\s*)?(?:(${DECIMAL})\s*(?:["”]|′′|''))?$`,
);
/** "-95.4", "95.4-" and "(95.4)". */
const NEGATIVE = /^-\s*(.+)$|^(.+?)\s*-$|^\((.+)\)$/;
const THOUSANDS = /^[1-9]\d{0,2}([,. '])\d{3}(?:\1\d{3})*$/;
const ROUNDED = /^\d(?:[.,]\d+)?e\+?\d+$/i;
const LONGEST_NUMBER = 60;

const AXES = {
  lat: { limit: 90, hemisphere: /^([NS])\s*|\s*([NS])$/i },
  lng: { limit: 180, hemisphere: /^([EW])\s*|\s*([EW])$/i },
} as const;

/** ASCII digits and minus sign, without the apostrophe that makes a spreadsheet keep text. */
export function plainDigits(text: string): string {
  return toAsciiDigits(text.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/^'/, '');
}

function decimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function unsignedDegrees(text: string): number {
  if (PLAIN.test(text)) return decimal(text);
  const [, degrees, minutes, seconds] = DEGREES_MINUTES_SECONDS.exec(text) ?? [];
  if (!degrees || decimal(minutes) >= 60 || decimal(seconds) >= 60) return Number.NaN;
  return decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600;
}

/** No position has thousands, so a comma in one is always the decimal mark. */
function readDegrees(axis: 'lat' | 'lng', cell: string): number | undefined {
  const text = plainDigits(cell.slice(0, LONGEST_NUMBER));
  // "Unknown", "n/a" and "#DIV/0!" all say that there is none.
  if (!/\d/.test(text) || text.startsWith('#')) return undefined;
  const { limit, hemisphere } = AXES[axis];
  const signed = text.replace(hemisphere, '').replace(/^\+/, '');
  const negated = NEGATIVE.exec(signed)?.slice(1).find(Boolean);
  const degrees = unsignedDegrees(negated ?? signed);
  if (!(degrees <= limit)) {
    throw new CellProblem(axis, 'imports.problem.coordinate', { value: quoted(cell), limit });
  }
  const isSouthOrWest = /[SW]/i.test(hemisphere.exec(text)?.[0] ?? '');
  return (negated || isSouthOrWest) && degrees > 0 ? -degrees : degrees;
}

/** Undefined where either half is missing, and for 0,0, which programs write in place of none. */
export function readPoint(latCell: string, lngCell: string): Point | undefined {
  const lat = readDegrees('lat', latCell);
  const lng = readDegrees('lng', lngCell);
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return undefined;
  return { lat, lng };
}

/** "1,200", "1.200" and "1 200" are all 1200, since a count has no fraction; "12.0" is 12. */
export function readWholeNumber(field: ImportField, cell: string): number | undefined {
  if (isBlank(cell)) return undefined;
  const text = plainDigits(cell.slice(0, LONGEST_NUMBER));
  const number = THOUSANDS.test(text) ? Number(text.replace(/\D/g, '')) : decimal(text);
  if (Number.isSafeInteger(number) && /^[+-]?\d[^xob]*$/i.test(text)) return number;
  throw new CellProblem(field, 'imports.problem.wholeNumber', { value: quoted(cell) });
}

/** Which half to name when a row has no position. */
export function missingAxis(latCell: string): 'lat' | 'lng' {
  return readDegrees('lat', latCell) ? 'lng' : 'lat';
}

/** An id or phone number that a program saved as a fraction: "7135550103.0". */
export function withoutZeroFraction(cell: string): string {
  return cell.replace(/^(\+?\d+)[.,]0$/, '$1');
}

/** A spreadsheet saves a long number as "4.47701E+11", and the other digits are gone. */
export function readPhone(cell: string): string {
  if (!ROUNDED.test(cell)) return withoutZeroFraction(cell);
  throw new CellProblem('phone', 'imports.problem.rounded', { value: quoted(cell) });
}

/** A house number or postcode that a spreadsheet took for an amount: "12.0" or "10,785". */
export function readCode(cell: string): string {
  const whole = cell.replace(/^([\d,.]*\d)[.,]00?$/, '$1');
  return /^\d{1,3}[,.]\d{3}$/.test(whole) ? whole.replace(/[,.]/, '') : whole;
}
