// Outlines as lists of points.
import { distance, type Point, sample } from './curves';
import { lerp, nth, round } from './lists';

/** A closed path, or the points of one. */
export type Part = string | Point[];

/** Douglas-Peucker: drops the points the eye cannot see. */
function simplify(points: Point[], tolerance: number): Point[] {
  if (points.length < 3) return points;
  const [a, b] = [nth(points, 0), nth(points, -1)];
  const span = distance(a, b);
  const away = points.map((p) =>
    span < 1e-3
      ? distance(p, a)
      : Math.abs((b[0] - a[0]) * (a[1] - p[1]) - (a[0] - p[0]) * (b[1] - a[1])) / span,
  );
  const worst = Math.max(...away);
  if (!(worst > tolerance)) return [a, b];
  const i = away.indexOf(worst);
  return [
    ...simplify(points.slice(0, i + 1), tolerance).slice(0, -1),
    ...simplify(points.slice(i), tolerance),
  ];
}

/** Closed path data for a list of points. */
export function polygon(points: Point[], tolerance = 0.1): string {
  if (points.length < 3) return '';
  return `M${simplify(points, tolerance)
    .map((p) => p.map(round).join(','))
    .join(' L')}Z`;
}

export const outline = (part: Part): Point[] =>
  typeof part === 'string'
    ? sample(part, 1.5)
        .slice(0, -1)
        .map((p) => [p.x, p.y])
    : part;

export function contains(points: Point[], [x, y]: Point): boolean {
  let inside = false;
  let b = points.at(-1);
  for (const a of points) {
    if (b && a[1] > y !== b[1] > y && x < lerp(a[0], b[0], (y - a[1]) / (b[1] - a[1]))) inside = !inside;
    b = a;
  }
  return inside;
}

/** The outline moved inwards, without the points that would cross over. */
export function inset(points: Point[], by: number): Point[] {
  const area = points.reduce(
    (sum, p, i) => sum + p[0] * nth(points, i + 1)[1] - p[1] * nth(points, i + 1)[0],
    0,
  );
  return points
    .map(([x, y], i): Point => {
      const [before, after] = [nth(points, i - 1), nth(points, i + 1)];
      const k = (Math.sign(area) * by) / (distance(before, after) || 1);
      return [x - (after[1] - before[1]) * k, y + (after[0] - before[0]) * k];
    })
    .filter((p) => contains(points, p) && points.every((q) => distance(p, q) > by * 0.96));
}
