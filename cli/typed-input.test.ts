import { afterEach, describe, expect, it, vi } from 'vitest';
import { readPlace } from './place';
import { readDate, readDates, readInstant, readYears } from './typed-dates';
import { readZone } from './typed-zone';

const INDIA = 'Asia/Kolkata';

afterEach(() => vi.useRealTimers());

describe('dates, years and instants', () => {
  it("takes today from the place's clock", () => {
    vi.setSystemTime('2025-12-31T20:00Z');
    expect([readDates([], INDIA), readDates(['Tomorrow'], 'UTC')]).toEqual([['2026-01-01'], ['2026-01-01']]);
    expect(readYears([], INDIA)).toEqual([2026]);
  });

  it('offers both readings of an ambiguous date', () => {
    expect(() => readDate('3/4/2025', INDIA)).toThrow('write 2025-04-03 or 2025-03-04');
  });

  it('reads years in either script, within the supported range', () => {
    expect(readYears(['2025', '२०२६'], INDIA)).toEqual([2025, 2026]);
    expect(() => readYears(['25'], INDIA)).toThrow('outside the supported years');
  });

  it.each(['2025-03-14T13:00:00Z', '2025-03-14T09:00-04:00', '2025-03-14 18:30', '14 March 2025, 6:30 pm'])(
    'reads the instant %s',
    (typed) => expect(readInstant(typed, INDIA)).toBe(Date.parse('2025-03-14T13:00Z')),
  );

  it('refuses an impossible time', () => {
    expect(() => readInstant('2025-03-14 13:00 PM', INDIA)).toThrow('no clock shows');
  });
});

describe('zones and places', () => {
  it.each([
    ['IST', INDIA],
    ['america/new york', 'America/New_York'],
    ['London', 'Europe/London'],
    ['Fiji', 'Pacific/Fiji'],
  ])('reads %s as %s', (typed, zone) => expect(readZone(typed)).toBe(zone));

  it.each(['EST', 'BST', '+05:30', 'GMT-5'])('refuses %s, which hides daylight saving', (typed) => {
    expect(() => readZone(typed)).toThrow('does not say when the clocks change');
  });

  it('reads compass letters', async () => {
    expect(await readPlace({ lat: '33.9° S', lon: '74W', tz: 'utc' })).toMatchObject({
      lat: -33.9,
      lon: -74,
    });
  });

  it.each([
    [{}, 'give a place'],
    [{ city: 'Pune', tz: INDIA }, 'give either'],
    [{ lat: '', lon: '0', tz: INDIA }, 'is not a latitude'],
    [{ lat: '0', lon: '181', tz: INDIA }, 'is not a longitude'],
    [{ lat: '0', lon: '0', tz: 'Asia/Kashi' }, 'is not a time zone'],
  ])('refuses %j', (options, message) => expect(readPlace(options)).rejects.toThrow(message));
});
