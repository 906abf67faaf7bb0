import { EclipticGeoMoon, e_tilt as earthTilt, KM_PER_AU, SunPosition } from 'astronomy-engine';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { RADIANS_PER_DEGREE, turnedNear } from './angles';
import { toSidereal } from './ayanamsa';
import { boundedCache } from './cache';
import { astroTime, J2000_MS } from './time-scale';

/** The lunar theory is nearly all the cost of a panchang, so it runs only this often. */
export const SAMPLE_STEP_MS = 30 * HOUR_MS;

export type Luminary = 'sun' | 'moon';

/** Mean sidereal longitudes: degrees at J2000, and degrees a day. The true ones stay within 9° of them. */
const MEAN_MOTION = {
  sun: { atEpoch: 256.6094, perDay: 0.98560912 },
  moon: { atEpoch: 194.4594, perDay: 13.17635815 },
};

export function meanLongitude(body: Luminary, ms: number): number {
  return MEAN_MOTION[body].atEpoch + (MEAN_MOTION[body].perDay * (ms - J2000_MS)) / DAY_MS;
}

export interface Position<Value = number> {
  /** Sidereal degrees, counted on through every turn so that they only ever grow. */
  longitude: Value;
  /** Kilometres from the Earth's centre: x to the mean equinox of date, z to the true pole. */
  x: Value;
  y: Value;
  z: Value;
}

export type Sample = Record<Luminary, Position>;

const samples = boundedCache<number, Sample>(4096);

function computeSample(ms: number): Sample {
  const time = astroTime(ms);
  const sun = SunPosition(time);
  const moon = EclipticGeoMoon(time);
  const tilt = earthTilt(time);
  const toSiderealShift = toSidereal(0, time);
  const cosTilt = Math.cos(tilt.tobl * RADIANS_PER_DEGREE);
  const sinTilt = Math.sin(tilt.tobl * RADIANS_PER_DEGREE);
  // Turning by the equation of the equinoxes here lets risings use mean sidereal time, which is linear.
  const equinoxShift = (tilt.dpsi / 3600) * RADIANS_PER_DEGREE * cosTilt;

  const position = (body: Luminary, lon: number, lat: number, au: number): Position => {
    const inPlane = au * KM_PER_AU * Math.cos(lat * RADIANS_PER_DEGREE);
    const abovePlane = au * KM_PER_AU * Math.sin(lat * RADIANS_PER_DEGREE);
    const across = inPlane * Math.sin(lon * RADIANS_PER_DEGREE);
    const x = inPlane * Math.cos(lon * RADIANS_PER_DEGREE);
    const y = across * cosTilt - abovePlane * sinTilt;
    return {
      longitude: turnedNear(lon + toSiderealShift, meanLongitude(body, ms)),
      x: x + y * equinoxShift,
      y: y - x * equinoxShift,
      z: across * sinTilt + abovePlane * cosTilt,
    };
  };
  return {
    sun: position('sun', sun.elon, sun.elat, sun.vec.Length()),
    moon: position('moon', moon.lon, moon.lat, moon.dist),
  };
}

/** The apparent Sun and Moon at `step * SAMPLE_STEP_MS`. */
export function sampleAt(step: number): Sample {
  return samples.get(step) ?? samples.keep(step, computeSample(step * SAMPLE_STEP_MS));
}
