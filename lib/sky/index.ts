export { modulo, RADIANS_PER_DEGREE, turnedNear } from './angles';
export { boundedCache, clearCalculationCaches } from './cache';
export {
  type Graha,
  grahaLongitude,
  type GrahaPosition,
  grahaPositions,
  GRAHAS,
  heliocentricLongitude,
  type Planet,
  PLANETS,
  type Rashi,
  RASHI_DEGREES,
  RASHIS,
} from './grahas';
export { type HorizonCrossing, horizonCrossings, isAboveHorizon, nextRise, nextSet } from './horizon';
export {
  type Angle,
  angleAt,
  crossing,
  ELONGATION,
  LONGITUDE_SUM,
  meanAngleAt,
  meanCrossing,
  MOON_LONGITUDE,
  SUN_LONGITUDE,
} from './longitudes';
export type { Place } from './place';
export type { Luminary } from './samples';
export { astroTime } from './time-scale';
