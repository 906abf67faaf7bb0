import { DAY_MS } from '@/lib/time';
import { boundedCache, type Cache } from './cache';
import { evaluate, fitAt } from './fit';
import { meanLongitude, SAMPLE_STEP_MS, sampleAt } from './samples';

/** A sum of the Sun's and Moon's sidereal longitudes that grows for ever: it is never reduced to 0-360. */
export interface Angle {
  readonly sun: number;
  readonly moon: number;
  readonly crossings: Cache<number, number>;
}

const angle = (sun: number, moon: number): Angle => ({ sun, moon, crossings: boundedCache(8192) });

export const SUN_LONGITUDE = angle(1, 0);
export const MOON_LONGITUDE = angle(0, 1);
export const ELONGATION = angle(-1, 1);
export const LONGITUDE_SUM = angle(1, 1);

const SECANT_PASSES = 3;

export function angleAt({ sun, moon }: Angle, ms: number): number {
  const step = Math.floor(ms / SAMPLE_STEP_MS);
  const fraction = (ms - step * SAMPLE_STEP_MS) / SAMPLE_STEP_MS;
  const fit = fitAt(step);
  return sun * evaluate(fit.sun.longitude, fraction) + moon * evaluate(fit.moon.longitude, fraction);
}

function sampledAngle({ sun, moon }: Angle, step: number): number {
  const sample = sampleAt(step);
  return sun * sample.sun.longitude + moon * sample.moon.longitude;
}

/** What the angle would be if it kept its mean speed. */
export function meanAngleAt({ sun, moon }: Angle, ms: number): number {
  return sun * meanLongitude('sun', ms) + moon * meanLongitude('moon', ms);
}

/** When the angle would reach `degrees` at its mean speed. */
export function meanCrossing(of: Angle, degrees: number): number {
  const atZero = meanAngleAt(of, 0);
  return ((degrees - atZero) / (meanAngleAt(of, DAY_MS) - atZero)) * DAY_MS;
}

function searchCrossing(of: Angle, degrees: number, near: number): number {
  let step = Math.floor(near / SAMPLE_STEP_MS);
  while (sampledAngle(of, step) > degrees) step -= 1;
  while (sampledAngle(of, step + 1) <= degrees) step += 1;

  let previous = step * SAMPLE_STEP_MS;
  let previousMiss = sampledAngle(of, step) - degrees;
  let ms = previous - (previousMiss * SAMPLE_STEP_MS) / (sampledAngle(of, step + 1) - degrees - previousMiss);
  for (let pass = 0; pass < SECANT_PASSES && Math.abs(ms - previous) >= 1; pass += 1) {
    const miss = angleAt(of, ms) - degrees;
    const next = ms - (miss * (ms - previous)) / (miss - previousMiss);
    previous = ms;
    previousMiss = miss;
    ms = next;
  }

  // Settle on the exact millisecond, so that a span's end and `angleAt` never disagree.
  ms = Math.ceil(ms);
  while (angleAt(of, ms) < degrees) ms += 1;
  while (angleAt(of, ms - 1) >= degrees) ms -= 1;
  return ms;
}

/** The first millisecond at which the angle is `degrees` or more. `near` only saves work. */
export function crossing(of: Angle, degrees: number, near?: number): number {
  return (
    of.crossings.get(degrees) ??
    of.crossings.keep(degrees, searchCrossing(of, degrees, near ?? meanCrossing(of, degrees)))
  );
}
