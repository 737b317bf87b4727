import { DAY, HOUR, MINUTE } from '../limits';
import type { Translate } from './translator';

/** An ISO 8601 time, or milliseconds since 1970. */
type Moment = string | number;

export type Format = ReturnType<typeof createFormat>;

/** Durations are worded by the catalogue, because Hermes has no Intl.RelativeTimeFormat. */
export function createFormat({ locale, t }: { locale: string; t: Translate }, now: number) {
  const { whole, tenths, time, date, dateTime } = getFormatters(locale);
  const since = (moment: Moment) => now - new Date(moment).getTime();

  /** Hours run on to two days, since "47 h" tells a responder more than "1 day". */
  function duration(milliseconds: number): string {
    if (milliseconds < MINUTE) return t('format.underMinute');
    const inUnits = (unit: number) => ({ count: Math.floor(milliseconds / unit) });
    if (milliseconds < HOUR) return t('format.minutes', inUnits(MINUTE));
    if (milliseconds < 2 * DAY) return t('format.hours', inUnits(HOUR));
    return t('format.days', inUnits(DAY));
  }

  return {
    duration,
    /** "12 min" */
    age: (moment: Moment) => duration(since(moment)),
    /** "12 min ago" */
    ago: (moment: Moment) =>
      since(moment) < MINUTE
        ? t('format.justNow')
        : t('format.ago', { duration: duration(since(moment)) }),
    km: (distance: number) => t('format.km', { distance: tenths().format(distance) }),
    number: (value: number) => whole().format(value),
    time: (moment: Moment) => time().format(new Date(moment)),
    date: (moment: Moment) => date().format(new Date(moment)),
    dateTime: (moment: Moment) => dateTime().format(new Date(moment)),
  };
}

function once<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

function createFormatters(locale: string) {
  const day = { day: 'numeric', month: 'short' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  return {
    locale,
    whole: once(() => new Intl.NumberFormat(locale)),
    tenths: once(
      () => new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    ),
    time: once(() => new Intl.DateTimeFormat(locale, clock)),
    date: once(() => new Intl.DateTimeFormat(locale, { ...day, year: 'numeric' })),
    dateTime: once(() => new Intl.DateTimeFormat(locale, { ...day, ...clock })),
  };
}

let formatters: ReturnType<typeof createFormatters> | undefined;

/** Intl objects are slow to make, so each is made once, when it is first used. */
function getFormatters(locale: string) {
  if (formatters?.locale !== locale) formatters = createFormatters(locale);
  return formatters;
}
