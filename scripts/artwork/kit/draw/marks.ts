// Flat shapes, brush strokes and softly modelled bodies.
import { offset, type PathPoint, sample } from './curves';
import { radial } from './definitions';
import { join, lerp, round, times } from './lists';
import { inset, outline, type Part, polygon } from './polygons';
import { type Material, PEN } from '../palette';

const mix = (a: string, b: string, t: number): string =>
  '#' +
  [1, 3, 5]
    .map((i) =>
      Math.round(lerp(parseInt(a.slice(i, i + 2), 16), parseInt(b.slice(i, i + 2), 16), t))
        .toString(16)
        .padStart(2, '0'),
    )
    .join('');

const edge = (stroke: string | undefined, width: number): string =>
  stroke ? ` stroke="${stroke}" stroke-width="${round(width)}"` : '';

export const shape = (d: string, fill: string, stroke?: string, width = 1.1): string =>
  `<path d="${d}" fill="${fill}"${edge(stroke, width)}/>`;

export const line = (d: string, colour: string, width = 1): string => shape(d, 'none', colour, width);

export const dot = (x: number, y: number, r: number, fill: string, stroke?: string, width = 0.9): string =>
  `<circle cx="${round(x)}" cy="${round(y)}" r="${round(r)}" fill="${fill}"${edge(stroke, width)}/>`;

export const oval = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
  stroke?: string,
  width = 1,
): string =>
  `<ellipse cx="${round(x)}" cy="${round(y)}" rx="${round(rx)}" ry="${round(ry)}" fill="${fill}"${edge(stroke, width)}/>`;

/** A soft patch of colour: blush, shadow or light, with no filter. */
export const glow = (x: number, y: number, rx: number, ry: number, colour: string, alpha: number): string =>
  oval(x, y, rx, ry, radial([0, colour, alpha], [0.5, colour, +(alpha * 0.55).toFixed(2)], [1, colour, 0]));

/** A brush stroke that swells and tapers to points. Use it for every line on a face or cloth. */
export function brush(d: string, width: number, colour: string): string {
  const s = sample(d, 1);
  const half = (p: PathPoint): number => (width / 2) * Math.abs(Math.sin(Math.PI * p.t)) ** 0.7;
  return shape(
    polygon([...s.map((p) => offset(p, half(p))), ...s.reverse().map((p) => offset(p, -half(p)))], 0.07),
    colour,
  );
}

/**
 * Paints parts (closed paths or tubes) as ONE rounded body: a single outline, dark at the
 * edge and light within. Parts passed together fuse, so elbows and necks show no seam.
 */
export function form(
  parts: Part[],
  [light, shadow, lineColour]: Material,
  depth = 13,
  weight = PEN.weight,
): string {
  const shapes = parts.map(outline);
  const edges = shapes.map((s) => polygon(s));
  const steps = Math.min(PEN.steps, Math.ceil(depth / 1.3));
  return join(
    shape(edges.join(''), lineColour, lineColour, weight * 2),
    edges.map((d) => shape(d, steps ? shadow : light)),
    times(steps, (i) => {
      const t = (i + 1) / steps;
      return shapes
        .map((s) => polygon(inset(s, depth * t ** 1.35), 0.35))
        .map((d) => d && shape(d, mix(shadow, light, t)));
    }),
  );
}
