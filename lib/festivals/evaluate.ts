import { pakshaOf } from '@/lib/panchang';
import { type Place, RASHIS } from '@/lib/sky';
import { addDays, type CivilDate, DAY_MS, type Interval, utcMidnight } from '@/lib/time';
import { tithiPlacements } from './lunar';
import type { Basis, FestivalOccurrence, Placement } from './occurrence';
import type { Rule } from './rule';
import type { Bilingual, Festival } from './schema';
import { ingressPlacements, nakshatraPlacements } from './solar';
import { MASAS } from './terms';
import { timesOf } from './times';

/** Covers the zone, the true Moon's lead or lag, a tithi's length and every move of one day. */
const REACH_MS = 5 * DAY_MS;

function placementsOf(
  rule: Rule,
  all: readonly Festival[],
  place: Place,
  from: CivilDate,
  to: CivilDate,
): Placement[] {
  const reach: Interval = { start: utcMidnight(from) - REACH_MS, end: utcMidnight(to) + REACH_MS };
  switch (rule.type) {
    case 'tithi':
      return tithiPlacements(rule, place, reach);
    case 'nakshatra':
      return nakshatraPlacements(rule, place, reach);
    case 'ingress':
      return ingressPlacements(rule, place, reach);
    case 'relative': {
      const anchor = all.find(({ id }) => id === rule.festival)?.rule;
      // One step only, so that two rows which name each other cannot loop.
      if (!anchor || anchor.type === 'relative') return [];
      return placementsOf(anchor, all, place, addDays(from, -rule.days), addDays(to, -rule.days)).map(
        ({ date, basis }) => ({ date: addDays(date, rule.days), basis, reason: null }),
      );
    }
  }
}

/** An occurrence's key in `ownNames` and `ownMeanings`. */
export function ownKey(basis: Basis): string {
  if (basis.type !== 'tithi') return RASHIS[basis.rashi - 1]!;
  return `${basis.adhika ? 'adhika' : MASAS[basis.masa - 1]}-${pakshaOf(basis.tithi)}`;
}

function ownNameOf({ ownNames }: Festival, all: readonly Festival[], basis: Basis): Bilingual | null {
  const names = typeof ownNames === 'string' ? all.find(({ id }) => id === ownNames)?.ownNames : ownNames;
  return names && typeof names !== 'string' ? (names[ownKey(basis)] ?? null) : null;
}

/** One observance's dates from `from` to `to`, both included. `all` holds the rows that it may refer to. */
export function occurrencesOf(
  festival: Festival,
  all: readonly Festival[],
  place: Place,
  from: CivilDate,
  to: CivilDate,
): FestivalOccurrence[] {
  return placementsOf(festival.rule, all, place, from, to)
    .filter(({ date }) => date >= from && date <= to)
    .map((placement) => ({
      festivalId: festival.id,
      ownName: ownNameOf(festival, all, placement.basis),
      ...placement,
      ...timesOf(festival, place, placement),
    }));
}

export function byDate(a: { date: CivilDate }, b: { date: CivilDate }): number {
  return a.date < b.date ? -1 : Number(a.date > b.date);
}

/** Every observance of every tradition from `from` to `to`, both included: by date, then in the rows' order. */
export function festivalOccurrences(
  festivals: readonly Festival[],
  place: Place,
  from: CivilDate,
  to: CivilDate,
): FestivalOccurrence[] {
  return festivals.flatMap((festival) => occurrencesOf(festival, festivals, place, from, to)).sort(byDate);
}
