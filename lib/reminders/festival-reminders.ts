import type { FestivalOccurrence } from '@/lib/festivals';
import type { Place } from '@/lib/sky';
import { addDays } from '@/lib/time';
import { fireTime } from './deferral';
import type { FestivalReminder } from './occurrence';

export const EVENING_MINUTES = 18 * 60;

/** 6:00 PM the evening before, and the moment that the fast breaks, which Rahu Kaal never moves. */
export function festivalReminders(occurrence: FestivalOccurrence, place: Place): FestivalReminder[] {
  const { festivalId, date, fastEnd } = occurrence;
  const eve = fireTime(addDays(date, -1), EVENING_MINUTES, place);
  const reminders: FestivalReminder[] = [
    { kind: 'festival_eve', id: `eve:${festivalId}:${date}`, ...eve, occurrence },
  ];
  if (fastEnd !== null) {
    const id = `break:${festivalId}:${date}`;
    reminders.push({ kind: 'fast_break', id, fireAt: fastEnd, deferredFromRahuKaal: false, occurrence });
  }
  return reminders;
}
