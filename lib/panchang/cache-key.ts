import type { Place } from '@/lib/sky';
import type { CivilDate } from '@/lib/time';

/** Raise this whenever a change to the calculation alters a result, so that stored days are dropped. */
export const CALCULATION_VERSION = 1;

export function dayCacheKey({ lat, lon, tz }: Place, date: CivilDate): string {
  return `${date}|${lat}|${lon}|${tz}|${CALCULATION_VERSION}`;
}
