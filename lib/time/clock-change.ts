import { HOUR_MS, type Interval, MINUTE_MS } from './units';
import { offsetMinutes } from './zone';

export interface ClockChange {
  /** The first instant on the new time. */
  at: number;
  /** Negative when the clocks go back. */
  minutes: number;
}

/** The change of the zone's clocks within a span of a few days, if there is one. */
export function clockChangeIn({ start, end }: Interval, tz: string): ClockChange | null {
  const before = offsetMinutes(start, tz);
  const minutes = offsetMinutes(end, tz) - before;
  if (minutes === 0) return null;
  let [low, high] = [Math.floor(start / MINUTE_MS), Math.floor(end / MINUTE_MS)];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (offsetMinutes(middle * MINUTE_MS, tz) === before) low = middle;
    else high = middle;
  }
  return { at: high * MINUTE_MS, minutes };
}

/** For a clock time that comes twice because the clocks go back, which of the two `ms` is. */
export function repeatOf(ms: number, tz: string): 'first' | 'second' | null {
  const change = clockChangeIn({ start: ms - 2 * HOUR_MS, end: ms + 2 * HOUR_MS }, tz);
  if (!change || change.minutes > 0) return null;
  const repeated = -change.minutes * MINUTE_MS;
  if (ms < change.at - repeated || ms >= change.at + repeated) return null;
  return ms < change.at ? 'first' : 'second';
}
