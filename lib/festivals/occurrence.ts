import type { CivilDate, Interval } from '@/lib/time';
import type { Bilingual } from './schema';

/** What happens in the sky. `tithi` is 1-30, `masa` amanta 1-12, `nakshatra` 1-27, `rashi` 1-12. An ingress has no length. */
export type Basis =
  | (Interval & { type: 'tithi'; tithi: number; masa: number; purnimantaMasa: number; adhika: boolean })
  | (Interval & { type: 'nakshatra'; nakshatra: number; rashi: number })
  | (Interval & { type: 'ingress'; rashi: number });

/** The tie-break or exception that settled the day. */
export type Reason =
  | 'two_sunrises'
  | 'no_sunrise'
  | 'ends_early'
  | 'both_days'
  | 'neither_day'
  | 'short_dwadashi'
  | 'dashami_at_dawn'
  | 'long_dwadashi'
  | 'bhadra'
  | 'nakshatra'
  | 'night_ingress';

export interface ChosenDay {
  date: CivilDate;
  /** Null when only one day qualified. */
  reason: Reason | null;
}

/** A rule's answer, before fast and puja times are added. */
export interface Placement extends ChosenDay {
  basis: Basis;
}

export interface FestivalOccurrence extends Placement {
  festivalId: string;
  /** This occurrence's own name, such as Kamada Ekadashi. */
  ownName: Bilingual | null;
  /** The part of this day that the rule looks at. An instant, such as sunset, has `start === end`. */
  decidingWindow: Interval | null;
  pujaWindow: Interval | null;
  /** When the rite may begin, if Bhadra runs into this day. */
  bhadraEnd: number | null;
  fastStart: number | null;
  /** Null also for a moonrise fast on a day with no moonrise. */
  fastEnd: number | null;
  /** The parana window runs from `fastEnd` to here. */
  paranaEnd: number | null;
  /** The Sun does not rise or set here, so 6:00 AM and 6:00 PM stand in. */
  nominalSun: boolean;
  /** The rule needs moonrise, and the Moon does not rise on this day. */
  noMoonrise: boolean;
}
