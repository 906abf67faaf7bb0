// Reading paths. They use absolute M, L, C and Z only, with one command to a segment and one subpath.
import { lerp, nth, times } from './lists';

export type Point = readonly [x: number, y: number];
type Cubic = readonly [Point, Point, Point, Point];

/** A point on a path, with its unit normal, heading in degrees and t in 0..1. */
export interface PathPoint {
  x: number;
  y: number;
  nx: number;
  ny: number;
  heading: number;
  t: number;
}

export const distance = (a: Point, b: Point): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

function segments(d: string): Cubic[] {
  const cubics: Cubic[] = [];
  let pen: Point = [0, 0];
  for (const [, command, args = ''] of d.matchAll(/([MLC])([^MLCZ]*)/g)) {
    const values = args
      .trim()
      .split(/[\s,]+/)
      .map(Number);
    const points = times(values.length / 2, (i): Point => [nth(values, 2 * i), nth(values, 2 * i + 1)]);
    const end = nth(points, -1);
    if (command === 'L') cubics.push([pen, pen, end, end]);
    if (command === 'C') cubics.push([pen, nth(points, 0), nth(points, 1), end]);
    pen = end;
  }
  return cubics;
}

function pointOn([a, b, c, d]: Cubic, t: number): Point {
  const axis = (k: 0 | 1): number =>
    (1 - t) ** 3 * a[k] + 3 * (1 - t) ** 2 * t * b[k] + 3 * (1 - t) * t * t * c[k] + t ** 3 * d[k];
  return [axis(0), axis(1)];
}

/** Closes the right half of a shape (drawn from axis to axis) with its mirror image. */
export const sym = (d: string): string =>
  d +
  segments(d)
    .reverse()
    .map(([a, b, c]) => `C${-c[0]},${c[1]} ${-b[0]},${b[1]} ${-a[0]},${a[1]}`)
    .join('') +
  'Z';

/** Evenly spaced points on a path. */
export function sample(d: string, spacing = 3): PathPoint[] {
  const dense = segments(d).flatMap((cubic) => times(40, (_, t) => pointOn(cubic, t)));
  if (d.endsWith('Z')) dense.push(nth(dense, 0));
  const points = dense.filter((p, i) => !i || distance(p, nth(dense, i - 1)) > 1e-6);
  let total = 0;
  const run = points.map((p, i) => (total += i && distance(p, nth(points, i - 1))));
  let j = 1;
  return times(Math.max(2, Math.round(total / spacing) + 1), (_, t) => {
    while (j < points.length - 1 && nth(run, j) < t * total) j++;
    const [a, b] = [nth(points, j - 1), nth(points, j)];
    const length = distance(a, b);
    const u = (t * total - nth(run, j - 1)) / length;
    const [dx, dy] = [(b[0] - a[0]) / length, (b[1] - a[1]) / length];
    const heading = (Math.atan2(dy, dx) * 180) / Math.PI;
    return { x: lerp(a[0], b[0], u), y: lerp(a[1], b[1], u), nx: -dy, ny: dx, heading, t };
  });
}

/** Of the sampled points, the one nearest to t. */
export const pointAt = (points: PathPoint[], t: number): PathPoint =>
  nth(points, Math.round(Math.min(1, t) * (points.length - 1)));

export const offset = (p: PathPoint, by: number): Point => [p.x + p.nx * by, p.y + p.ny * by];

export const trace = (points: Point[]): string =>
  'M' + points.map((p) => p.map((v) => v.toFixed(2))).join(' L');
