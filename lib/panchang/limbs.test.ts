import { describe, expect, it } from 'vitest';
import { clearCalculationCaches } from '@/lib/sky';
import { MINUTE_MS } from '@/lib/time';
import {
  ingresses,
  karanaNameNumber,
  limbAt,
  LIMBS,
  limbSpanAt,
  limbSpans,
  lunationAt,
  moonElongation,
  sunRashiAt,
  tithiSpan,
} from './index';

const YEAR = [Date.UTC(2025, 0, 1), Date.UTC(2026, 0, 1)] as const;

describe('limbs', () => {
  it.each(['nakshatra', 'yoga'] as const)('goes from the 27th %s to the 1st with no 28th between', (limb) => {
    const last = limbSpans(limb, ...YEAR).find(({ index }) => index === 27)!;
    expect([limbAt(limb, last.end - 1), limbAt(limb, last.end)]).toEqual([27, 1]);
  });

  it.each(LIMBS)('holds each %s from its first millisecond to its last', (limb) => {
    for (const { index, start, end } of limbSpans(limb, ...YEAR)) {
      expect([limbAt(limb, start), limbAt(limb, end - 1)]).toEqual([index, index]);
    }
  });

  it('gives one span however it is reached', () => {
    const at = Date.parse('2025-03-14T00:00Z');
    const byInstant = limbSpanAt('tithi', at);
    clearCalculationCaches();
    expect(tithiSpan(lunationAt(at), 15)).toEqual(byInstant);
  });

  it('names the fixed karanas around the new moon and repeats the other seven', () => {
    expect([1, 2, 8, 9, 57, 58, 59, 60].map(karanaNameNumber)).toEqual([11, 1, 7, 1, 7, 8, 9, 10]);
  });

  it('puts the Moon opposite the Sun at the lunar eclipse of 14 March 2025', () => {
    expect(moonElongation(Date.parse('2025-03-14T06:55Z'))).toBeCloseTo(180, 1);
  });
});

describe('ingresses', () => {
  it('lists twelve in a year, from Makara', () => {
    expect(ingresses(...YEAR).map(({ rashi }) => rashi)).toEqual([10, 11, 12, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('enters Makara within two minutes of the Swiss Ephemeris', () => {
    const { at } = ingresses(...YEAR)[0]!;
    expect(Math.abs(at - Date.parse('2025-01-14T03:25:42Z'))).toBeLessThan(2 * MINUTE_MS);
    expect([sunRashiAt(at - 1), sunRashiAt(at)]).toEqual([9, 10]);
  });
});
