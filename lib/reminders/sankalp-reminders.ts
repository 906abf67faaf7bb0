import {
  currentPeriod,
  minutesOfTime,
  periodOf,
  sessionProgress,
  stepKey,
  type Counts,
  type PracticeCalendar,
  type Sankalp,
} from '@/lib/sankalp';
import { addDays, dateAt, type CivilDate } from '@/lib/time';
import { fireTime } from './deferral';
import type { SankalpReminder } from './occurrence';

/** The reminders still to ring up to the day `until`, soonest first, leaving out sessions already met. */
export function* sankalpReminders(
  sankalp: Sankalp,
  counts: Counts,
  { now, until }: { now: number; until: CivilDate },
  calendar: PracticeCalendar,
): Generator<SankalpReminder> {
  if (sankalp.status !== 'active' || sankalp.deletedAt !== null) return;
  if (!sankalp.sessions.some((session) => session.remind)) return;

  let period = currentPeriod(sankalp, now, calendar);
  for (; period.dueDays[0] <= until; period = periodOf(stepKey(period.key, 1), sankalp.weekday, calendar)) {
    const progress = sessionProgress(sankalp, counts, period);
    for (const day of period.dueDays) {
      for (const [index, session] of sankalp.sessions.entries()) {
        if (!session.remind || progress[index]?.met || day > until) continue;
        const time = fireTime(day, minutesOfTime(session.reminderTime), calendar.place);
        if (time.fireAt > now)
          yield { kind: 'sankalp', id: `sankalp:${session.id}:${day}`, ...time, sankalp, session };
      }
    }
  }
}

export interface NextReminder {
  sessionId: string;
  /** Null while nothing is to ring: the reminder is off, or the sankalp is not active. */
  nextFireAt: number | null;
  deferredFromRahuKaal: boolean;
}

/** Long enough to pass over a monthly period that is already met. */
const LOOK_AHEAD_DAYS = 100;

/** The next reminder of each session, in the order of the sessions. */
export function nextReminders(
  sankalp: Sankalp,
  counts: Counts,
  now: number,
  calendar: PracticeCalendar,
): NextReminder[] {
  const until = addDays(dateAt(now, calendar.place.tz), LOOK_AHEAD_DAYS);
  return sankalp.sessions.map(({ id: sessionId, remind }) => {
    for (const { session, fireAt, deferredFromRahuKaal } of remind
      ? sankalpReminders(sankalp, counts, { now, until }, calendar)
      : []) {
      if (session.id === sessionId) return { sessionId, nextFireAt: fireAt, deferredFromRahuKaal };
    }
    return { sessionId, nextFireAt: null, deferredFromRahuKaal: false };
  });
}
