import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import {
  angleAt,
  astroTime,
  boundedCache,
  grahaLongitude,
  horizonCrossings,
  MOON_LONGITUDE,
  turnedNear,
} from './index';

describe('the fitted Sun and Moon', () => {
  it("keep within 1.5″ of astronomy-engine's lunar theory from 1900 to 2100", () => {
    for (let ms = Date.UTC(1900, 0, 1); ms < Date.UTC(2101, 0, 1); ms += 877 * HOUR_MS) {
      const fitted = angleAt(MOON_LONGITUDE, ms);
      expect(Math.abs(turnedNear(grahaLongitude('moon', ms), fitted) - fitted) * 3600).toBeLessThan(1.5);
    }
  });

  it.each([0, 45, 67.86, 78.2, -85])(
    "miss no sunrise that astronomy-engine's own search finds at %s°",
    (lat) => {
      const [from, until] = [Date.UTC(2025, 0, 1), Date.UTC(2026, 0, 1)];
      const expected: number[] = [];
      for (let ms = from; ;) {
        const rise = SearchRiseSet(
          Body.Sun,
          new Observer(lat, 20, 0),
          +1,
          astroTime(ms),
          (until - ms) / DAY_MS,
        );
        if (!rise) break;
        expected.push(rise.date.getTime());
        ms = rise.date.getTime() + HOUR_MS;
      }
      const rises = horizonCrossings('sun', { lat, lon: 20, tz: 'UTC' }, from, until).filter(
        ({ rising }) => rising,
      );
      expect(rises).toHaveLength(expected.length);
      expect(Math.max(...rises.map(({ at }, index) => Math.abs(at - expected[index]!)))).toBeLessThan(5000);
    },
  );
});

describe('a bounded cache', () => {
  it('forgets old results rather than growing', () => {
    const cache = boundedCache<number, string>(2);
    ['a', 'b', 'c'].forEach((value, key) => cache.keep(key, value));
    expect([cache.get(0), cache.get(2)]).toEqual([undefined, 'c']);
  });
});
