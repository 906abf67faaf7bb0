import { limbSpanAt } from '@/lib/panchang';
import type { Place } from '@/lib/sky';
import { addDays, type CivilDate, type Interval } from '@/lib/time';
import { chooseDay, sunrisesIn } from './choose-day';
import type { ChosenDay } from './occurrence';
import type { Tradition } from './terms';
import { dayOf, windowOn } from './windows';

const dwadashiAfter = (ekadashi: Interval): Interval => limbSpanAt('tithi', ekadashi.end);

export function chooseEkadashi(place: Place, ekadashi: Interval, tradition: Tradition): ChosenDay {
  const plain = chooseDay(place, ekadashi, { by: 'sunrise', both: 'second' });
  const dwadashiSunrises = sunrisesIn(place, dwadashiAfter(ekadashi)).length;

  if (tradition === 'smarta') {
    // The fast must be broken in Dwadashi, so a Dwadashi that sees no sunrise brings it forward.
    const holdsOneSunrise = plain.reason === null;
    return holdsOneSunrise && dwadashiSunrises === 0
      ? { date: addDays(plain.date, -1), reason: 'short_dwadashi' }
      : plain;
  }
  const later = addDays(plain.date, 1);
  if (ekadashi.start > windowOn(place, plain.date, 'arunodaya').start)
    return { date: later, reason: 'dashami_at_dawn' };
  return dwadashiSunrises > 1 ? { date: later, reason: 'long_dwadashi' } : plain;
}

/** When to break the fast kept on `fastDate`: next morning, but never in Hari Vasara, Dwadashi's first quarter. */
export function paranaWindow(place: Place, ekadashi: Interval, fastDate: CivilDate): Interval {
  const date = addDays(fastDate, 1);
  const dwadashi = dwadashiAfter(ekadashi);
  const hariVasaraEnd = Math.round(dwadashi.start + (dwadashi.end - dwadashi.start) / 4);
  const pratah = windowOn(place, date, 'pratah');
  const window = hariVasaraEnd < pratah.end ? pratah : windowOn(place, date, 'aparahna');
  const start = Math.max(window.start, hariVasaraEnd);

  // On a short winter day Hari Vasara can outlast aparahna, and even the daylight.
  const end = [window.end, dayOf(place, date).end].find((limit) => limit > start) ?? dwadashi.end;
  return { start, end: dwadashi.end > start ? Math.min(end, dwadashi.end) : end };
}
