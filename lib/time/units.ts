export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** A stretch of time in epoch ms: `start` is inside it and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

export function isWithin(ms: number, { start, end }: Interval): boolean {
  return ms >= start && ms < end;
}
