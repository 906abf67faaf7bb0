import { minutesAt } from '@/lib/time';
import type { Sankalp, SankalpSession } from './schema';

/** "18:30" to minutes since midnight. */
export function minutesOfTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes since midnight to the stored "18:30", which is never shown. */
export function timeOfMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The morning session before the midpoint of the two session times, and the evening one from then on. */
export function sessionAt(sankalp: Sankalp, now: number, tz: string): SankalpSession {
  const [first, second] = sankalp.sessions as [SankalpSession, SankalpSession?];
  if (!second) return first;
  const midpoint = (minutesOfTime(first.reminderTime) + minutesOfTime(second.reminderTime)) / 2;
  return minutesAt(now, tz) < midpoint ? first : second;
}
