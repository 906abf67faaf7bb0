export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The remainder with the sign of the divisor, unlike `%`. */
export function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** `degrees` plus the whole turns that bring it nearest to `guide`. */
export function turnedNear(degrees: number, guide: number): number {
  return degrees + 360 * Math.round((guide - degrees) / 360);
}
