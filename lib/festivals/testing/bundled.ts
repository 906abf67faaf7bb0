import rules from '@/content/festivals/rules.json';
import type { Place } from '@/lib/sky';
import type { CivilDate } from '@/lib/time';
import { occurrencesOf } from '../evaluate';
import type { FestivalOccurrence } from '../occurrence';
import type { Festival } from '../schema';

export const FESTIVALS = rules as Festival[];

export const PLACES = {
  auckland: { lat: -36.8485, lon: 174.7633, tz: 'Pacific/Auckland' },
  chennai: { lat: 13.0827, lon: 80.2707, tz: 'Asia/Kolkata' },
  delhi: { lat: 28.6139, lon: 77.209, tz: 'Asia/Kolkata' },
  tromso: { lat: 69.6492, lon: 18.9553, tz: 'Europe/Oslo' },
  london: { lat: 51.5074, lon: -0.1278, tz: 'Europe/London' },
  newYork: { lat: 40.7128, lon: -74.006, tz: 'America/New_York' },
  honolulu: { lat: 21.3069, lon: -157.8583, tz: 'Pacific/Honolulu' },
} satisfies Record<string, Place>;

export function festival(id: string): Festival {
  const row = FESTIVALS.find((candidate) => candidate.id === id);
  if (!row) throw new Error(`No bundled festival is called ${id}`);
  return row;
}

export function between(
  id: string,
  place: Place,
  from: CivilDate,
  to: CivilDate = from,
): FestivalOccurrence[] {
  return occurrencesOf(festival(id), FESTIVALS, place, from, to);
}

export function datesIn(id: string, place: Place, year: number): CivilDate[] {
  return between(id, place, `${year}-01-01`, `${year}-12-31`).map(({ date }) => date);
}
