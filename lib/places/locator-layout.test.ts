import { describe, expect, it } from 'vitest';
import temples from '@/content/temples.json';
import { findTemples, layOutLocator, regionAround, suggestedCities } from '.';
import { cities } from './testing/bundled-cities';

const SIZE = { width: 286, height: 280, pin: 44 };

describe('layOutLocator', () => {
  it('draws north up and east to the right, against rings of round distances', () => {
    // A degree along the equator or a meridian is 111.2 km.
    const items = [
      { lat: 50 / 111.2, lon: 0 },
      { lat: 0, lon: 249.9 / 111.2 },
    ];
    const { rings, pins } = layOutLocator({ lat: 0, lon: 0 }, items, SIZE);
    expect(rings.map(({ km }) => km)).toEqual([10, 50, 250]);
    expect(pins[0].spot).toEqual({ x: 0, y: expect.closeTo(-rings[1].radius, 0) });
    expect(pins[1].spot).toEqual({ x: expect.closeTo(rings[2].radius, 0), y: expect.closeTo(0) });
  });

  it.each(['', 'jyotirlinga', 'delhi'])('keeps pins apart and inside a small drawing for %j', (typed) => {
    for (const city of suggestedCities(cities)) {
      const items = findTemples(temples, city, typed).slice(0, 8);
      const pins = layOutLocator(city, items, SIZE).pins.map(({ pin }) => pin);
      expect(pins).toHaveLength(items.length);
      pins.forEach(({ x, y }, at) => {
        expect(Math.abs(x) <= 121 && Math.abs(y) <= 118).toBe(true);
        for (const other of pins.slice(0, at)) {
          expect(Math.max(Math.abs(other.x - x), Math.abs(other.y - y))).toBeGreaterThanOrEqual(44);
        }
      });
    }
  });
});

describe('regionAround', () => {
  it('goes the short way across the date line', () => {
    const { longitudeDelta } = regionAround({ lat: -17, lon: -179 }, [{ lat: -17, lon: 177 }]);
    expect(longitudeDelta).toBeGreaterThan(8);
    expect(longitudeDelta).toBeLessThan(16);
  });

  it('never runs past a pole, nor shrinks to a point', () => {
    expect(regionAround({ lat: 68, lon: 20 }, [{ lat: -37, lon: 175 }]).latitudeDelta).toBe(44);
    expect(regionAround({ lat: 68, lon: 20 }, []).latitudeDelta).toBeGreaterThan(0);
  });
});
