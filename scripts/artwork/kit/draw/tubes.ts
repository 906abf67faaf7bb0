// Limbs, fingers, trunks and snakes: a spine, with radii spread evenly along it.
import { offset, type PathPoint, type Point, pointAt, sample, trace } from './curves';
import { lerp, nth, times } from './lists';

export type Radii = readonly number[];

/** Smoothly interpolates the radii at t (Catmull-Rom). */
function profile(radii: Radii, t: number): number {
  const s = t * (radii.length - 1);
  const i = Math.min(Math.floor(s), radii.length - 2);
  const u = s - i;
  const [b, c] = [nth(radii, i), nth(radii, i + 1)];
  const a = radii[i - 1] ?? 2 * b - c;
  const d = radii[i + 2] ?? 2 * c - b;
  return b + 0.5 * u * (c - a + u * (2 * a - 5 * b + 4 * c - d + u * (3 * (b - c) + d - a)));
}

/** One side of a tube; k runs from -1 to 1 across it. */
export const flank = (spine: string, radii: Radii, k: number): Point[] =>
  sample(spine, 2).map((p) => offset(p, k * profile(radii, p.t)));

/** The outline of a tube with round ends. */
export function tube(spine: string, radii: Radii): Point[] {
  const points = sample(spine, 2);
  const cap = (end: 0 | -1, from: number): Point[] =>
    times(15, (_, t): Point => {
      const [p, r] = [nth(points, end), nth(radii, end)];
      const angle = ((p.heading + from - 180 * t) * Math.PI) / 180;
      return [p.x + r * Math.cos(angle), p.y + r * Math.sin(angle)];
    }).slice(1, -1);
  return [...flank(spine, radii, 1), ...cap(-1, 90), ...flank(spine, radii, -1).reverse(), ...cap(0, -90)];
}

/** How far a point lies beyond p, in the direction of the path. */
export const beyond = (p: PathPoint, [x, y]: Point): number => (x - p.x) * p.ny - (y - p.y) * p.nx;

/** A curve across a tube at t, for bangles, hems, folds and stripes. */
export function across(spine: string, radii: Radii, t: number, bow = 4): string {
  const p = pointAt(sample(spine, 1), t);
  const r = profile(radii, t);
  const point = (k: number, ahead: number): string => {
    const [x, y] = offset(p, k * r);
    return `${(x + p.ny * ahead).toFixed(1)},${(y - p.nx * ahead).toFixed(1)}`;
  };
  return `M${point(-1, 0)} C${point(-0.4, bow)} ${point(0.4, bow)} ${point(1, 0)}`;
}

/** A line that winds along a tube, from (t0, side k0) to (t1, side k1); sides run -1..1. */
export function winding(spine: string, radii: Radii, [t0, k0]: Point, [t1, k1]: Point): string {
  const s = sample(spine, 0.1);
  return trace(
    times(24, (_, u) => {
      const p = pointAt(s, lerp(t0, t1, u));
      return offset(p, lerp(k0, k1, u ** 1.7) * profile(radii, p.t));
    }),
  );
}
