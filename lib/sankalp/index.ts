export { countsOf, isMet, lifetimeTotal, type Counts, type Tally } from './counts';
export { MAX_GOAL, MAX_NAME_LENGTH } from './limits';
export { isPeriodKey, type PeriodKey } from './period-key';
export * from './schema';
export { streakOf, type Streak } from './streak';
