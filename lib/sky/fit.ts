import { boundedCache } from './cache';
import { type Luminary, type Position, sampleAt } from './samples';

/** Coefficients of a polynomial in the fraction of a step, lowest power first. */
export type Quintic = readonly [number, number, number, number, number, number];

/** The Sun and Moon between two neighbouring samples. */
export type Fit = Record<Luminary, Position<Quintic>>;

const fits = boundedCache<number, Fit>(4096);

export function evaluate(c: Quintic, x: number): number {
  return c[0] + x * (c[1] + x * (c[2] + x * (c[3] + x * (c[4] + x * c[5]))));
}

/** The polynomial through values at -2, -1, 0, 1, 2 and 3: Stirling's formula, multiplied out. */
function quinticThrough(a: number, b: number, c: number, d: number, e: number, f: number): Quintic {
  const first = (d - b) / 2;
  const second = d - c - (c - b);
  const third = (e - a) / 2 - 2 * first;
  const fourth = e - c - (c - a) - 4 * second;
  const fifth = f - a - 5 * (e - b) + 10 * (d - c);
  return [
    c,
    first - third / 6 + fifth / 30,
    second / 2 - fourth / 24,
    third / 6 - fifth / 24,
    fourth / 24,
    fifth / 120,
  ];
}

function computeFit(step: number): Fit {
  const around = [-2, -1, 0, 1, 2, 3].map((offset) => sampleAt(step + offset));
  const fitBody = (body: Luminary): Position<Quintic> => {
    const a = around[0]![body];
    const b = around[1]![body];
    const c = around[2]![body];
    const d = around[3]![body];
    const e = around[4]![body];
    const f = around[5]![body];
    return {
      longitude: quinticThrough(a.longitude, b.longitude, c.longitude, d.longitude, e.longitude, f.longitude),
      x: quinticThrough(a.x, b.x, c.x, d.x, e.x, f.x),
      y: quinticThrough(a.y, b.y, c.y, d.y, e.y, f.y),
      z: quinticThrough(a.z, b.z, c.z, d.z, e.z, f.z),
    };
  };
  return { sun: fitBody('sun'), moon: fitBody('moon') };
}

/**
 * Polynomials from sample `step` to the next. Each passes through the six nearest samples and serves only
 * the middle gap, so neighbours join without a jump and a further step costs one new sample.
 */
export function fitAt(step: number): Fit {
  return fits.get(step) ?? fits.keep(step, computeFit(step));
}
