import { keyedBy, meaningsOf, searchItems } from '@/lib/search';
import { countryName } from './country-name';
import { distanceKm } from './distance';
import type { PlaceName, Position } from './types';

/** What a pilgrim may type for each circuit. Char Dham covers the four of India and the four of Uttarakhand. */
const GROUP_TERMS = {
  jyotirlinga: ['12 Jyotirlinga', 'द्वादश ज्योतिर्लिंग', 'बारह ज्योतिर्लिंग'],
  'char-dham': ['Char Dham', 'चार धाम'],
  'shakti-peetha': ['Shakti Peetha', 'शक्ति पीठ'],
};

export type TempleGroup = keyof typeof GROUP_TERMS;

export interface Temple extends Position {
  id: string;
  name: Required<PlaceName>;
  town: Required<PlaceName>;
  region: Required<PlaceName> | null;
  /** ISO 3166-1 alpha-2. */
  country: string;
  groups: TempleGroup[];
  /** For search only: the deity, popular names, the town's former names, the metropolis that a suburb belongs to. */
  otherNames: string[];
}

export interface NearbyTemple extends Temple {
  /** In a straight line. */
  distanceKm: number;
}

const keyOf = keyedBy<Temple>(({ name, town, region, country, groups, otherNames }) => [
  ...[name, town, region, countryName(country)].flatMap((part) => (part ? [part.en, part.hi] : [])),
  ...groups.flatMap((group) => GROUP_TERMS[group]),
  ...otherNames,
]);

/** Does the slow part of a first search, ahead of the first letter. */
export function prepareTempleSearch(temples: readonly Temple[]): void {
  temples.forEach(keyOf);
}

/**
 * The temples that match what is typed, by name, town, state, country or circuit, in either script: the best
 * match first, then the nearest. With nothing typed, every temple from the nearest.
 */
export function findTemples(temples: readonly Temple[], from: Position, typed = ''): NearbyTemple[] {
  const byDistance = temples
    .map((temple) => ({ temple, km: distanceKm(from, temple) }))
    .sort((a, b) => a.km - b.km);
  const found = meaningsOf(typed).flatMap((words) =>
    searchItems(byDistance, words, ({ temple }) => keyOf(temple)),
  );
  return [...new Set(found)].map(({ temple, km }) => ({ ...temple, distanceKm: km }));
}

/** A link that the system opens in its maps app. It names the temple, since our pin may be some way off its gate. */
export function directionsUrl({ name, town, region, country }: Temple, maps: 'apple' | 'google'): string {
  const parts = new Set([name.en, town.en, region?.en ?? town.en, countryName(country).en]);
  const destination = encodeURIComponent([...parts].join(', '));
  return maps === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
