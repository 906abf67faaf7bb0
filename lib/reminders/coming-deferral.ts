import {
  currentPeriod,
  minutesOfTime,
  periodOf,
  stepKey,
  type PracticeCalendar,
  type Schedule,
} from '@/lib/sankalp';
import type { CivilDate } from '@/lib/time';
import { fireTime } from './deferral';

export interface Deferral {
  date: CivilDate;
  fireAt: number;
}

/**
 * The next reminder at `time` that Rahu Kaal moves: within a week for a daily sankalp, since each weekday has
 * its own Rahu Kaal, and otherwise the very next one. Null while a form's schedule is incomplete.
 */
export function comingDeferral(
  schedule: Schedule,
  time: string,
  now: number,
  calendar: PracticeCalendar,
): Deferral | null {
  const { cadence, weekday, tithi, paksha } = schedule;
  if (cadence === 'weekly' ? weekday === null : cadence === 'monthly' && !(tithi && paksha)) return null;

  let left = cadence === 'daily' ? 7 : 1;
  for (
    let period = currentPeriod(schedule, now, calendar);
    ;
    period = periodOf(stepKey(period.key, 1), weekday, calendar)
  ) {
    for (const date of period.dueDays) {
      const { fireAt, deferredFromRahuKaal } = fireTime(date, minutesOfTime(time), calendar.place);
      if (fireAt <= now) continue;
      if (deferredFromRahuKaal) return { date, fireAt };
      if (--left === 0) return null;
    }
  }
}
