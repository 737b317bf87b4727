import type { DateOrder } from '@relief/domain/imports/vocabulary';
import { DateTime } from 'luxon';

import { serialAsText } from '../table/xlsx';
import { CellProblem, quoted } from './cell-problem';
import { isBlank } from './keywords';
import { plainDigits } from './numbers';

/** Splits "25 Aug 2017, 2:30:15.5 PM -05:00" into the date, clock, half of the day and offset. */
const DATE_AND_TIME =
  /^(.+?)(?:(?:T|,? (?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(Z|UTC|GMT|(?:UTC|GMT)?[+-]\d\d?:?(?:\d\d)?)?)?$/i;
const DAY_AND_MONTH = /^(\d{1,2})([/.-])(\d{1,2})\2(\d{4}|\d\d)$/;
const DATE_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];
/** Days since 1900, as a spreadsheet shows a date that has lost its format: 1982 to 2091. */
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const EPOCH_TIME = /^\d{10}(?:\d{3})?$/;
const EARLIEST_YEAR = 1970;
const LONGEST_TIME = 80;

export interface TimeSettings {
  zone: string;
  dateOrder: DateOrder | undefined;
}

interface ReportedTime {
  milliseconds: number;
  /** False where the zone had to be assumed. */
  hasZone: boolean;
  /** The same for every spelling of this time, whatever zone is assumed. */
  key: string;
}

function tidy(cell: string): string {
  return plainDigits(cell.slice(0, LONGEST_TIME))
    .replace(/\s+/g, ' ')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/ (\d{1,2}) ?(?=[ap]\.?m\b)/i, ' $1:00 ')
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i, '');
}

/** The order that a date such as 25/08/2017 proves. Dates with dots always begin with the day. */
export function dateOrderShownBy(cell: string): DateOrder | undefined {
  const [, first, mark, second] = DAY_AND_MONTH.exec(tidy(cell).split(/[ ,T]/)[0] ?? '') ?? [];
  if (Number(second) > 12) return 'mdy';
  return Number(first) > 12 || mark === '.' ? 'dmy' : undefined;
}

function readDate(text: string, dateOrder: DateOrder | undefined, cell: string) {
  const options = { zone: 'utc', locale: 'en' };
  const words = text.replace(/(?<=\d)(?:st|nd|rd|th)\b/i, '').replace(/[\s,./-]+/g, ' ');
  const [, first, , second] = DAY_AND_MONTH.exec(text) ?? [];
  if (!first) {
    const parse = (format: string) => DateTime.fromFormat(words, format, options);
    const format = DATE_FORMATS.find((one) => parse(one).isValid);
    return format ? parse(format) : undefined;
  }
  const order = dateOrder ?? dateOrderShownBy(text);
  if (!order && Number(first) !== Number(second)) {
    throw new CellProblem('reported', 'imports.problem.dateOrder', { value: quoted(cell) });
  }
  return DateTime.fromFormat(words, order === 'mdy' ? 'M d yy' : 'd M yy', options);
}

function zoneOf(offset: string): string {
  const [, hours, minutes = '00'] = /([+-]\d\d?):?(\d\d)?$/.exec(offset) ?? [];
  return hours ? `UTC${hours}:${minutes}` : 'utc';
}

function parse(text: string, { zone, dateOrder }: TimeSettings, cell: string) {
  if (EPOCH_TIME.test(text)) {
    return { time: DateTime.fromMillis(Number(text.padEnd(13, '0'))), hasZone: true };
  }
  const written = SERIAL.test(text) ? serialAsText(Number(text.replace(',', '.'))) : text;
  const [, dateText = '', hours = '0', minutes = '0', seconds = '0', fraction = '0', half, offset] =
    DATE_AND_TIME.exec(written) ?? [];
  const date = readDate(dateText, dateOrder, cell);
  if (!date?.isValid || (half && Number(hours) > 12)) return undefined;
  const clock = {
    hour: half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours),
    minute: Number(minutes),
    second: Number(seconds),
    millisecond: Number(fraction.padEnd(3, '0').slice(0, 3)),
  };
  const time = DateTime.fromObject(
    { year: date.year, month: date.month, day: date.day, ...clock },
    { zone: offset ? zoneOf(offset) : zone },
  );
  return { time, hasZone: offset !== undefined };
}

export function readTime(cell: string, settings: TimeSettings): ReportedTime | undefined {
  if (isBlank(cell)) return undefined;
  const { time, hasZone = false } = parse(tidy(cell), settings, cell) ?? {};
  if (!time?.isValid || time.year < EARLIEST_YEAR) {
    throw new CellProblem('reported', 'imports.problem.time', { value: quoted(cell) });
  }
  const key = hasZone ? String(time.toMillis()) : (time.toISO({ includeOffset: false }) ?? '');
  return { milliseconds: time.toMillis(), hasZone, key };
}
