// Placing heads on bodies, and bodies in the shrine.
import type { Markup } from '../draw/lists';
import { at } from '../draw/placement';

/** Face coordinates, set on the neck. */
export const onNeck = (parts: Markup, turn = 0): string => at(0, 267, parts, { size: 1.08, turn });

const SOLES = 930;
const SEAT = 655;
const KNEES = 700;

/** A standing figure, with its soles at (x, y). */
export const standAt = (x: number, y: number, size: number, figure: Markup): string =>
  at(x, y - SOLES * size, figure, { size });

/** A seated figure, with its seat at (x, y). */
export const seatAt = (x: number, y: number, size: number, figure: Markup): string =>
  at(x, y - SEAT * size, figure, { size });

/** A kneeling figure, with its knees at (x, y). */
export const kneelAt = (x: number, y: number, size: number, figure: Markup): string =>
  at(x, y - KNEES * size, figure, { size });
