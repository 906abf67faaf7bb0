import { addDays, civilDate, isoWeekKey, isSupportedDate, weekdayOf, type CivilDate } from '@/lib/time';

/** "2025-03-14", "2025-W11", "2025-03-K11" or "2026-04-S15-2". Keys of one series sort by time as text. */
export type PeriodKey = string;

/** Periods that follow one another: "daily", "weekly", or one tithi such as "K11". */
export type Series = string;

/** The fields of a sankalp that say when it is due. */
export interface Schedule {
  cadence: 'daily' | 'weekly' | 'monthly';
  weekday: number | null;
  tithi: number | null;
  paksha: 'shukla' | 'krishna' | null;
}

/** Both ends are included; `to` is null while the range is still running. */
export interface PeriodRange {
  from: PeriodKey;
  to: PeriodKey | null;
}

const DAILY_KEY = /^\d{4}-\d\d-\d\d$/;
const WEEKLY_KEY = /^\d{4}-W\d\d$/;
const MONTHLY_KEY = /^\d{4}-(0[1-9]|1[0-2])-[SK](0[1-9]|1[0-5])(-2)?$/;

export function isPeriodKey(key: string): boolean {
  if (DAILY_KEY.test(key)) return isSupportedDate(key);
  if (!isSupportedDate(`${key.slice(0, 4)}-01-01`)) return false;
  return WEEKLY_KEY.test(key) ? isoWeekKey(mondayOfWeek(key)) === key : MONTHLY_KEY.test(key);
}

export function seriesOfKey(key: PeriodKey): Series {
  if (key[5] === 'W') return 'weekly';
  return key.length === 10 ? 'daily' : key.slice(8, 11);
}

export function seriesOf(schedule: Schedule): Series {
  if (schedule.cadence !== 'monthly') return schedule.cadence;
  return `${schedule.paksha === 'krishna' ? 'K' : 'S'}${String(schedule.tithi).padStart(2, '0')}`;
}

export function scheduleOfSeries(series: Series): Schedule {
  if (series === 'daily' || series === 'weekly')
    return { cadence: series, weekday: null, tithi: null, paksha: null };
  const paksha = series[0] === 'K' ? 'krishna' : 'shukla';
  return { cadence: 'monthly', weekday: null, tithi: Number(series.slice(1)), paksha };
}

export function rangeHolds({ from, to }: PeriodRange, key: PeriodKey): boolean {
  return key >= from && (to === null || key <= to) && seriesOfKey(from) === seriesOfKey(key);
}

/** Days from Monday to a weekday numbered from 0 for Sunday. */
export function daysAfterMonday(weekday: number): number {
  return (weekday + 6) % 7;
}

export function mondayOfWeek(key: PeriodKey): CivilDate {
  // ISO 8601: 4 January is always in week 1.
  const fourth = civilDate(Number(key.slice(0, 4)), 1, 4);
  return addDays(fourth, (Number(key.slice(6)) - 1) * 7 - daysAfterMonday(weekdayOf(fourth)));
}
