import { type AstroTime, MakeTime, SetDeltaTFunction } from 'astronomy-engine';
import { DAY_MS } from '@/lib/time';

/** Noon UTC on 1 January 2000, from which astronomy counts its days. */
export const J2000_MS = Date.UTC(2000, 0, 1, 12);
export const DAYS_PER_CENTURY = 36_525;

const TABLE_FIRST_YEAR = 1900;
const TABLE_STEP_YEARS = 5;
/** Terrestrial Time minus Universal Time in seconds, 1900-2100, from the Swiss Ephemeris 2.10.03. */
const DELTA_T = [
  -1.99, 4.91, 11.13, 17.47, 21.61, 23.78, 24.42, 24.16, 24.42, 27.05, 28.93, 31.07, 33.15, 35.73, 40.18,
  45.48, 50.54, 54.34, 56.86, 60.79, 63.83, 64.69, 66.07, 67.64, 69.36, 69, 69.28, 70.51, 71.8, 73.16, 74.58,
  76.07, 77.64, 79.29, 81.01, 82.81, 84.7, 86.68, 88.76, 90.92, 93.18,
];

function deltaTSeconds(daysSinceJ2000: number): number {
  const position = (2000 + daysSinceJ2000 / 365.25 - TABLE_FIRST_YEAR) / TABLE_STEP_YEARS;
  const row = Math.min(Math.max(Math.floor(position), 0), DELTA_T.length - 2);
  const before = DELTA_T[row]!;
  return before + (DELTA_T[row + 1]! - before) * (position - row);
}

// The library's own forecast is almost two minutes off by 2100, and every limb would end that far off.
SetDeltaTFunction(deltaTSeconds);

/** An instant for astronomy-engine. Make them here, so that the table above is in force. */
export function astroTime(ms: number): AstroTime {
  return MakeTime((ms - J2000_MS) / DAY_MS);
}
