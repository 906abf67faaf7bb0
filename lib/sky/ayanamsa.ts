import { type AstroTime, e_tilt as earthTilt } from 'astronomy-engine';
import { modulo } from './angles';
import { DAYS_PER_CENTURY } from './time-scale';

const LAHIRI_AT_J2000 = 23.857092;

/** Degrees from the mean equinox to the start of Mesha: Lahiri's value carried by IAU 2006 precession. */
export function meanAyanamsa(time: AstroTime): number {
  const centuries = time.tt / DAYS_PER_CENTURY;
  return LAHIRI_AT_J2000 + ((5028.796195 + 1.1054348 * centuries) * centuries) / 3600;
}

/** Sidereal degrees, 0-360, for a longitude measured from the true equinox of date. */
export function toSidereal(longitude: number, time: AstroTime): number {
  return modulo(longitude - earthTilt(time).dpsi / 3600 - meanAyanamsa(time), 360);
}
