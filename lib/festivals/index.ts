export { byDate, festivalOccurrences, occurrencesOf, ownKey } from './evaluate';
export {
  differentDateInIndia,
  isKeptBy,
  isMonthly,
  type Observance,
  observancesFor,
  occurrenceNear,
  reckonedBy,
  withoutTwins,
} from './listing';
export type { Basis, FestivalOccurrence, Reason } from './occurrence';
export type { Rule, WindowChoice } from './rule';
export { type Bilingual, type Festival, type FestivalDescription, festivalSchema } from './schema';
export { NAKSHATRAS, numberOf, type Tradition, WEEKDAYS } from './terms';
