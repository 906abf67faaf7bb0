import { daylight, panchangDateAt } from '@/lib/panchang';
import type { Place } from '@/lib/sky';
import {
  addDays,
  dateAt,
  DAY_MS,
  instantAt,
  isoWeekKey,
  isWithin,
  type CivilDate,
  type Interval,
} from '@/lib/time';
import {
  daysAfterMonday,
  mondayOfWeek,
  seriesOf,
  seriesOfKey,
  type PeriodKey,
  type Schedule,
} from './period-key';
import { keyOfLunation, lunationFrom, lunationOfKey, tithiInLunation } from './tithi-cycle';

/** Where periods are reckoned. */
export interface PracticeCalendar {
  place: Place;
  /** The day on the festival card for the Ekadashi that runs over `tithi`, which may touch neither end of it. */
  ekadashiFastDay?: (tithi: Interval) => CivilDate | null;
}

export interface Period extends Interval {
  key: PeriodKey;
  /** The days on which it is due and its reminder rings, in order; never empty. */
  dueDays: [CivilDate, ...CivilDate[]];
}

/** A monthly period has always closed this long after its tithi began. */
const LONGEST_MONTHLY_PERIOD_MS = 5 * DAY_MS;

/** The days whose sunrise falls in the tithi, or else the one sunrise-to-sunrise day that contains it. */
function daysOfTithi(tithi: Interval, place: Place): CivilDate[] {
  const day = panchangDateAt(place, tithi.start);
  const touched = [addDays(day, 1), addDays(day, 2)].filter((date) =>
    isWithin(daylight(place, date).dayStart, tithi),
  );
  return touched.length > 0 ? touched : [day];
}

function monthlyPeriod(key: PeriodKey, { place, ekadashiFastDay }: PracticeCalendar): Period {
  const series = seriesOfKey(key);
  const tithi = tithiInLunation(series, lunationOfKey(key));
  const days = daysOfTithi(tithi, place);
  const fastDay = series.endsWith('11') ? ekadashiFastDay?.(tithi) : null;
  if (fastDay && !days.includes(fastDay)) days.push(fastDay);
  const dueDays = days.sort() as Period['dueDays'];
  const lastDay = dueDays[dueDays.length - 1] ?? dueDays[0];
  return {
    key,
    dueDays,
    start: instantAt(dueDays[0], 0, place.tz),
    end: daylight(place, addDays(lastDay, 1)).dayStart,
  };
}

/** `weekday` matters to a weekly key only; without one the week is due on its Monday. */
export function periodOf(key: PeriodKey, weekday: number | null, calendar: PracticeCalendar): Period {
  const midnight = (date: CivilDate): number => instantAt(date, 0, calendar.place.tz);
  const series = seriesOfKey(key);
  if (series === 'daily')
    return { key, dueDays: [key], start: midnight(key), end: midnight(addDays(key, 1)) };
  if (series !== 'weekly') return monthlyPeriod(key, calendar);
  const monday = mondayOfWeek(key);
  const dueDay = addDays(monday, daysAfterMonday(weekday ?? 1));
  return { key, dueDays: [dueDay], start: midnight(monday), end: midnight(addDays(monday, 7)) };
}

/** The period that is open at `now` or, for a monthly sankalp between two, the next to open. */
export function currentPeriod(schedule: Schedule, now: number, calendar: PracticeCalendar): Period {
  if (schedule.cadence !== 'monthly') {
    const today = dateAt(now, calendar.place.tz);
    return periodOf(schedule.cadence === 'daily' ? today : isoWeekKey(today), schedule.weekday, calendar);
  }
  const series = seriesOf(schedule);
  const lunation = lunationFrom(series, now - LONGEST_MONTHLY_PERIOD_MS);
  const period = monthlyPeriod(keyOfLunation(series, lunation), calendar);
  return now < period.end ? period : monthlyPeriod(keyOfLunation(series, lunation + 1), calendar);
}

/** Whether the period that `currentPeriod` gave for `now` takes counts. */
export function isOpen(schedule: Schedule, period: Period, now: number): boolean {
  return schedule.cadence !== 'monthly' || isWithin(now, period);
}
