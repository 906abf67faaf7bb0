export { chooseEkadashi } from './ekadashi';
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
export type { Rule, SunriseChoice, TithiRule, WindowChoice } from './rule';
export { type Bilingual, type Festival, type FestivalDescription, festivalSchema } from './schema';
export {
  BREAK_RULES,
  type BreakRule,
  NAKSHATRAS,
  numberOf,
  type Tradition,
  TRADITIONS,
  WEEKDAYS,
  type WindowName,
} from './terms';
export { windowChoiceOf } from './times';
