import { foldText, plainText, SHORTEST_SOUND_PREFIX } from '@/lib/search';
import { areaAt, cityAt, type Cities } from './cities';
import { needleFor, visitRows, type NameIndex } from './name-index';
import type { City } from './types';

/** Longer input names no city; the cap bounds the work for pasted text. */
const MOST_WORDS = 10;

interface Lookup {
  index: NameIndex;
  needle: string;
  whole: boolean;
  /** Words after the name, each of which must begin a name of the state or the country. */
  qualifiers: string[];
}

/** Every way to read the words as a name and then a state or country, the longest name first. */
function readings(index: NameIndex, keys: string[], words: string[], shortestPrefix: number): Lookup[] {
  const lookups: Lookup[] = [];
  for (let length = words.length; length > 0; length--) {
    const name = keys.slice(0, length).join('');
    const qualifiers = words.slice(length).map((word) => needleFor(word, false));
    lookups.push({ index, needle: needleFor(name, true), whole: true, qualifiers });
    if (name.length >= shortestPrefix) {
      lookups.push({ index, needle: needleFor(name, false), whole: false, qualifiers });
    }
  }
  return lookups;
}

/** From the closest kind of match to the loosest. */
function lookupsFor(cities: Cities, typed: string): Lookup[] {
  const plain = plainText(typed);
  const words = plain.split(' ');
  if (plain === '' || words.length > MOST_WORDS) return [];
  // Maps write the flapped da as "d" in some towns (Vijayawada) and as "r" in others (Barmer).
  const sounds = new Set([foldText(typed), foldText(typed.normalize('NFD').replace(/ड\u093c/g, 'र'))]);
  return [
    ...readings(cities.spellings, words, words, 1),
    ...[...sounds].flatMap((sound) =>
      readings(cities.sounds, sound.split(' '), words, SHORTEST_SOUND_PREFIX),
    ),
  ];
}

function rowsFor(cities: Cities, lookups: Lookup[], limit: number): number[] {
  const rows = new Set<number>();
  for (const { index, needle, qualifiers } of lookups) {
    if (rows.size >= limit) break;
    visitRows(index, needle, (row) => {
      const { terms } = areaAt(cities, row);
      if (qualifiers.every((qualifier) => terms.includes(qualifier))) rows.add(row);
      return rows.size < limit;
    });
  }
  return [...rows];
}

/** The largest cities of the state or country whose whole name or abbreviation has been typed. */
function rowsInArea({ data }: Cities, typed: string, limit: number): number[] {
  const needle = needleFor(plainText(typed), true);
  const named = data.areas.map(({ terms }) => terms.includes(needle));
  if (!named.includes(true)) return [];
  const rows: number[] = [];
  for (let row = 0; row < data.area.length && rows.length < limit; row++) {
    if (named[data.area[row]!]) rows.push(row);
  }
  return rows;
}

/**
 * Cities for what has been typed so far, in either script, by a present or a former name, with an optional state
 * or country ("Edison NJ", "Aurangabad, Bihar"). The best match comes first, then the most populous. A state or
 * country alone gives its largest cities.
 */
export function searchCities(cities: Cities, typed: string, limit = 30): City[] {
  const lookups = lookupsFor(cities, typed);
  // A name spelled out in full is not the start of a sound-alike: "Kashi" would bring Xi'an.
  const spelledOut = rowsFor(cities, lookups.slice(0, 1), 1).length > 0;
  const byName = lookups.filter(
    ({ index, qualifiers }) => index === cities.spellings && qualifiers.length === 0,
  );
  const looser = lookups.filter(
    (lookup) => !byName.includes(lookup) && (lookup.whole || !spelledOut || lookup.index !== cities.sounds),
  );
  const rows = new Set([
    ...rowsFor(cities, byName, limit),
    ...rowsInArea(cities, typed, limit),
    ...rowsFor(cities, looser, limit),
  ]);
  return [...rows].slice(0, limit).map((row) => cityAt(cities, row));
}

/** The city that a complete name means, for callers that cannot offer a choice. Half a name finds nothing. */
export function findCity(cities: Cities, name: string): City | null {
  const wholeNames = lookupsFor(cities, name).filter((lookup) => lookup.whole);
  const [row] = rowsFor(cities, wholeNames, 1);
  return row === undefined ? null : cityAt(cities, row);
}
