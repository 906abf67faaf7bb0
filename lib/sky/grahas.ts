import { Body, Ecliptic, EclipticGeoMoon, GeoVector, HelioVector, SunPosition } from 'astronomy-engine';
import { HOUR_MS } from '@/lib/time';
import { modulo, turnedNear } from './angles';
import { meanAyanamsa, toSidereal } from './ayanamsa';
import { astroTime, DAYS_PER_CENTURY } from './time-scale';

/** In the order of the weekdays, then the nodes. */
const GRAHAS = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn', 'rahu', 'ketu'] as const;
export type Graha = (typeof GRAHAS)[number];

/** Outward from the Sun. */
export const PLANETS = [
  'mercury',
  'venus',
  'earth',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
] as const;
export type Planet = (typeof PLANETS)[number];

export const RASHIS = [
  'mesha',
  'vrishabha',
  'mithuna',
  'karka',
  'simha',
  'kanya',
  'tula',
  'vrishchika',
  'dhanu',
  'makara',
  'kumbha',
  'meena',
] as const;
export type Rashi = (typeof RASHIS)[number];
export const RASHI_DEGREES = 30;

const BODIES: Record<Planet, Body> = {
  mercury: Body.Mercury,
  venus: Body.Venus,
  earth: Body.Earth,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
  uranus: Body.Uranus,
  neptune: Body.Neptune,
};

export interface GrahaPosition {
  graha: Graha;
  /** Sidereal degrees, 0-360. */
  longitude: number;
  rashi: Rashi;
  /** Whole degrees and arcminutes into the rashi, cut rather than rounded so that 30° never shows. */
  degrees: number;
  arcminutes: number;
  retrograde: boolean;
}

/** Apparent sidereal degrees, straight from the full theory. Rahu is the mean node. */
export function grahaLongitude(graha: Graha, ms: number): number {
  const time = astroTime(ms);
  if (graha === 'sun') return toSidereal(SunPosition(time).elon, time);
  if (graha === 'moon') return toSidereal(EclipticGeoMoon(time).lon, time);
  if (graha === 'rahu' || graha === 'ketu') {
    const centuries = time.tt / DAYS_PER_CENTURY;
    const node = 125.0445479 + (-1934.1362891 + 0.0020754 * centuries) * centuries;
    return modulo(node - meanAyanamsa(time) + (graha === 'ketu' ? 180 : 0), 360);
  }
  return toSidereal(Ecliptic(GeoVector(BODIES[graha], time, true)).elon, time);
}

function isRetrograde(graha: Graha, ms: number): boolean {
  if (graha === 'sun' || graha === 'moon') return false;
  const before = grahaLongitude(graha, ms - HOUR_MS);
  return turnedNear(grahaLongitude(graha, ms + HOUR_MS), before) < before;
}

export function grahaPositions(ms: number): GrahaPosition[] {
  return GRAHAS.map((graha) => {
    const longitude = grahaLongitude(graha, ms);
    return {
      graha,
      longitude,
      rashi: RASHIS[Math.floor(longitude / RASHI_DEGREES)]!,
      degrees: Math.floor(longitude % RASHI_DEGREES),
      arcminutes: Math.floor((longitude % 1) * 60),
      retrograde: isRetrograde(graha, ms),
    };
  });
}

/** Where a planet stands as seen from the Sun, in sidereal degrees. */
export function heliocentricLongitude(planet: Planet, ms: number): number {
  const time = astroTime(ms);
  return toSidereal(Ecliptic(HelioVector(BODIES[planet], time)).elon, time);
}
