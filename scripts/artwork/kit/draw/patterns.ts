// Repeating a motif along a path, round a circle or over an area.
import { sample } from './curves';
import { stamp } from './definitions';
import { join, type Markup, round, times } from './lists';
import { at, type Placement } from './placement';
import { contains, inset, outline, type Part } from './polygons';

/** Repeats a motif along a path, turned to follow it. motif is markup or (index, t) => markup. */
export const along = (
  d: string,
  spacing: number,
  motif: Markup | ((index: number, t: number) => Markup),
  { turn = 0, size = 1 }: Placement = {},
): string =>
  join(
    sample(d, spacing).map((p, i) =>
      at(p.x, p.y, typeof motif === 'function' ? motif(i, p.t) : stamp(motif), {
        turn: p.heading + turn,
        size,
      }),
    ),
  );

/** Repeats a motif, drawn pointing up, round a circle. */
export const around = (count: number, radius: number, motif: Markup): string =>
  join(
    times(
      count,
      (i) => `<g transform="rotate(${round((360 * i) / count)}) translate(0 ${-radius})">${stamp(motif)}</g>`,
    ),
  );

/** Fills a part with a half-drop pattern, keeping clear of its edge. */
export function scatter(part: Part, spacing: number, motif: Markup, margin = 6): string {
  const area = inset(outline(part), margin);
  const out: string[] = [];
  for (let row = -Math.ceil(400 / spacing); row * spacing * 0.8 < 1000; row++)
    for (let x = -300 + Math.abs(row % 2) * spacing * 0.5; x < 300; x += spacing)
      if (contains(area, [x, row * spacing * 0.8])) out.push(at(x, row * spacing * 0.8, stamp(motif)));
  return join(out);
}
