// Folds, pleats and sashes.
import { type Point, trace } from '../draw/curves';
import { band, beads, gilt } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, dot, form, line, shape } from '../draw/marks';
import { around } from '../draw/patterns';
import { at, fade } from '../draw/placement';
import { across, flank, type Radii, tube, winding } from '../draw/tubes';
import { GOLD_LIGHT, type Material, RUBY } from '../palette';

/** The small gold flower woven into silk. */
export const BUTI = around(4, 2.3, dot(0, 0, 1.4, GOLD_LIGHT));

/** A fold of silk: a dark crease with a soft shadow and a highlight. */
export const fold = (d: string, cloth: Material): string =>
  join(
    fade(0.45, brush(d, 7, cloth[1])),
    fade(0.55, brush(d, 1.6, cloth[2])),
    fade(0.22, at(0, -3.5, brush(d, 2.6, '#fff3d0'))),
  );

/** The fan of pleats that falls from the waist; hung from the origin. */
export function pleats(cloth: Material, length: number, spread: number): string {
  const pleat = [
    shape(`M-3,0 L-9,${length} C-4,${length + 5} 4,${length + 5} 9,${length} L3,0 Z`, cloth[0], cloth[2]),
    shape(`M-3,0 L-9,${length} L-3,${length + 2} Z`, cloth[1]),
    gilt(
      `M-8,${length - 12} L-9,${length} C-4,${length + 5} 4,${length + 5} 9,${length} L8,${length - 12} C4,${length - 9} -4,${length - 9} -8,${length - 12} Z`,
      0.8,
    ),
    dot(0, length - 3, 2.2, RUBY),
  ];
  return join(
    [3, -3, 2, -2, 1, -1, 0].map((k) =>
      at(0, 0, pleat, { turn: (k * spread) / 3, size: 1 - Math.abs(k) * 0.025 }),
    ),
  );
}

/** A stole or sash along a spine, edged with gold. With `hem` it ends square, in a fringed border. */
export function sash(spine: string, radii: Radii, cloth: Material, { hem = false } = {}): string {
  const edge = (k: number): Point[] => flank(spine, radii, k);
  const end = across(spine, radii, 1, 2);
  return join(
    form([hem ? [...edge(1), ...edge(-1).reverse()] : tube(spine, radii)], cloth, 7),
    fade(
      0.55,
      (
        [
          [-0.7, 0],
          [-0.2, 0.5],
          [0.3, 0.8],
        ] as const
      ).map(([from, to]) => brush(winding(spine, radii, [0.05, from], [1, to - 0.4]), 2, cloth[2])),
    ),
    [-0.9, 0.9].map((k) => line(trace(edge(k).filter((_, i) => i % 4 === 0)), GOLD_LIGHT, 2.2)),
    hem && at(0, 8, beads(end, 3.6, GOLD_LIGHT)) + band(end, 9, RUBY),
  );
}
