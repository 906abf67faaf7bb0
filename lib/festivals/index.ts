export type { Basis, FestivalOccurrence, Period, Reason } from './occurrence';
export { festivalSchema } from './schema';
export type { Bilingual, Festival, FestivalDescription, Rule } from './schema';
export { BREAK_RULES, TRADITIONS } from './terms';
export type { BreakRule, Tradition } from './terms';
