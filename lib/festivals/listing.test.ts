import { describe, expect, it } from 'vitest';
import { differentDateInIndia, observancesFor, type Tradition, withoutTwins } from '.';
import { FESTIVALS, PLACES } from './testing/bundled';

const { delhi, newYork } = PLACES;
const on = (date: string, tradition: Tradition = 'smarta') =>
  observancesFor(FESTIVALS, tradition, delhi, date, date);
const ids = (observances: ReturnType<typeof on>): string[] => observances.map(({ festival }) => festival.id);

describe('listing', () => {
  it('hides a monthly twin only in the list', () => {
    expect(ids(on('2023-11-01'))).toEqual(['karva-chauth', 'sankashti-chaturthi']);
    expect(ids(withoutTwins(on('2023-11-01')))).toEqual(['karva-chauth']);
  });

  it('keeps the Purnima fast beside a festival that is not one', () => {
    expect(ids(withoutTwins(on('2025-07-10')))).toEqual(['guru-purnima', 'purnima-vrat']);
  });

  it('moves a named Ekadashi with the tradition', () => {
    expect(ids(on('2025-06-06'))).toEqual(['nirjala-ekadashi', 'ekadashi']);
    expect(ids(on('2025-06-06', 'vaishnava'))).toEqual([]);
    expect(ids(on('2025-06-07', 'vaishnava'))).toEqual(['nirjala-ekadashi', 'ekadashi-vaishnava']);
  });

  it("gives India's date only when it differs", () => {
    const [abroad] = observancesFor(FESTIVALS, 'smarta', newYork, '2023-10-31', '2023-10-31');
    expect(differentDateInIndia(abroad!, FESTIVALS)).toBe('2023-11-01');
    expect(differentDateInIndia(on('2023-11-01')[0]!, FESTIVALS)).toBeNull();
  });
});
