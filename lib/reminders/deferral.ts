import { rahuKaal } from '@/lib/panchang';
import type { Place } from '@/lib/sky';
import { addDays, instantAt, isWithin, MINUTE_MS, type CivilDate } from '@/lib/time';

export interface FireTime {
  fireAt: number;
  deferredFromRahuKaal: boolean;
}

/** Far north, a summer Sunday's Rahu Kaal ends with a sunset after midnight, though never after this. */
const LATEST_SUNSET_MINUTES = 4 * 60;

/** When a reminder set for this wall-clock time rings: a minute after Rahu Kaal, if it falls inside. */
export function fireTime(date: CivilDate, minutes: number, place: Place): FireTime {
  const chosen = instantAt(date, minutes, place.tz);
  for (const day of minutes < LATEST_SUNSET_MINUTES ? [addDays(date, -1), date] : [date]) {
    const window = rahuKaal(place, day);
    if (window && isWithin(chosen, window))
      return { fireAt: window.end + MINUTE_MS, deferredFromRahuKaal: true };
  }
  return { fireAt: chosen, deferredFromRahuKaal: false };
}
