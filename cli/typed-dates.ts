import {
  addDays,
  type CivilDate,
  dateAt,
  dateParts,
  FIRST_DATE,
  instantAt,
  LAST_DATE,
  latinDigits,
  MINUTE_MS,
  parseDate,
  utcMidnight,
} from '@/lib/time';

const FIRST_YEAR = dateParts(FIRST_DATE).year;
const LAST_YEAR = dateParts(LAST_DATE).year;
const RELATIVE_DAYS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
  ['आज', 0],
]);
const DATE_FAULTS = {
  unreadable: 'is not a date: write it like 2025-03-14 or "14 March 2025"',
  impossible: 'is not a day of the calendar',
  unsupported: `is outside the supported years, ${FIRST_YEAR} to ${LAST_YEAR}`,
};
const DATE_AND_TIME =
  /^(.+?)(?:T|,?\s+)(\d\d?)(?::(\d\d)(?::(\d\d(?:\.\d+)?))?|(?=\s*[ap]m))\s*([ap]m)?\s*(z|utc|[+-]\d\d(?::?\d\d)?)?$/i;

export function readDate(typed: string, tz: string): CivilDate {
  const relative = RELATIVE_DAYS.get(typed.trim().toLowerCase());
  if (relative !== undefined) return addDays(dateAt(Date.now(), tz), relative);
  const parsed = parseDate(typed);
  if (parsed.ok) return parsed.date;
  if (parsed.cause !== 'ambiguous') throw new Error(`"${typed}" ${DATE_FAULTS[parsed.cause]}`);
  throw new Error(`"${typed}" could be day first or month first: write ${parsed.readings.join(' or ')}`);
}

/** Today when none is given. Three words that make one date need no quotes. */
export function readDates(typed: string[], tz: string): CivilDate[] {
  const joined = parseDate(typed.join(' '));
  const oneDate = joined.ok || joined.cause !== 'unreadable';
  return (typed.length === 0 ? ['today'] : oneDate ? [typed.join(' ')] : typed).map((date) =>
    readDate(date, tz),
  );
}

function readYear(typed: string): number {
  const digits = latinDigits(typed.trim());
  if (!/^\d+$/.test(digits)) throw new Error(`"${typed}" is not a year: write it like 2025`);
  const year = Number(digits);
  if (year < FIRST_YEAR || year > LAST_YEAR) throw new Error(`"${typed}" ${DATE_FAULTS.unsupported}`);
  return year;
}

/** Years, and ranges such as 2026-2028. This year when none is given. */
export function readYears(typed: string[], tz: string): number[] {
  if (typed.length === 0) return [dateParts(readDate('today', tz)).year];
  return typed.flatMap((word) => {
    const [, from = word, to = word] = /^(\S{4})[-–](\S{4})$/.exec(word) ?? [];
    const [first, last] = [readYear(from), readYear(to)];
    if (last < first) throw new Error(`"${word}" runs backwards: write ${last}-${first}`);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
}

function minutesAheadOfUtc(offset: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** "now", or a date with an optional time. Without an offset of its own it is read on the clocks of `tz`. */
export function readInstant(typed: string, tz: string): number {
  if (typed.trim().toLowerCase() === 'now') return Date.now();
  const match = DATE_AND_TIME.exec(latinDigits(typed.trim()));
  if (!match) return instantAt(readDate(typed, tz), 0, tz);

  const [, day = '', hour, minute = 0, second = 0, half, offset] = match;
  const date = readDate(day, tz);
  if (Number(hour) > (half ? 12 : 23) || Number(minute) > 59 || Number(second) >= 60) {
    throw new Error(`"${typed}" has a time that no clock shows`);
  }
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  const wholeMinute = offset
    ? utcMidnight(date) + (minutes - minutesAheadOfUtc(offset)) * MINUTE_MS
    : instantAt(date, minutes, tz);
  return wholeMinute + Math.round(Number(second) * 1000);
}

/** Now when none is given. Words that make one date, with or without a time, need no quotes. */
export function readInstants(typed: string[], tz: string): number[] {
  const joined = typed.join(' ') || 'now';
  const parsed = parseDate(DATE_AND_TIME.exec(joined)?.[1] ?? joined);
  const oneInstant = typed.length === 0 || parsed.ok || parsed.cause !== 'unreadable';
  return (oneInstant ? [joined] : typed).map((instant) => readInstant(instant, tz));
}
