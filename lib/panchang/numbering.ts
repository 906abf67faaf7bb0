export type Paksha = 'shukla' | 'krishna';

const TITHIS_PER_PAKSHA = 15;
const MOVABLE_KARANAS = 7;

export function pakshaOf(tithi: number): Paksha {
  return tithi <= TITHIS_PER_PAKSHA ? 'shukla' : 'krishna';
}

/** A tithi's place in its fortnight, 1-15. */
export function pakshaTithiOf(tithi: number): number {
  return ((tithi - 1) % TITHIS_PER_PAKSHA) + 1;
}

/** The tithi, 1-30, at this place in a fortnight. */
export function tithiOf(paksha: Paksha, pakshaTithi: number): number {
  return paksha === 'shukla' ? pakshaTithi : pakshaTithi + TITHIS_PER_PAKSHA;
}

/**
 * Which of the eleven names a karana (1-60) bears: 1-7 are Bava to Vishti, which repeat eight times,
 * then 8 Shakuni, 9 Chatushpada, 10 Naga and 11 Kimstughna, which opens the month.
 */
export function karanaNameNumber(karana: number): number {
  if (karana === 1) return 11;
  return karana >= 58 ? karana - 50 : ((karana - 2) % MOVABLE_KARANAS) + 1;
}
