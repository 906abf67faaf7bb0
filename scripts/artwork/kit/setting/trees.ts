// The banyan's crown and bark.
import { sym } from '../draw/curves';
import { stamp, vertical } from '../draw/definitions';
import { join, lerp, times } from '../draw/lists';
import { brush, dot, form, shape } from '../draw/marks';
import { at } from '../draw/placement';
import { tube } from '../draw/tubes';
import { CLOTH, type Material } from '../palette';

export const BARK: Material = ['#c09468', '#6e4426', '#30180a'];

const FOLIAGE: Material[] = [
  ['#2c8c58', '#0a4a34', '#04241a'],
  ['#4cb068', '#14704c', '#06301f'],
  ['#98d878', '#2c9a58', '#0a4028'],
];

/** A cluster of oval leaves with red figs, lit from above. */
const cluster = (): string =>
  stamp(
    dot(0, 0, 36, '#04241a'),
    FOLIAGE.map(([light, shadow, lineColour], tier) =>
      times(7 - tier * 2, (_, t) =>
        at(
          (2 * t - 1) * (20 - tier * 6),
          8 - tier * 19,
          [
            shape(sym('M0,-36 C14,-30 16,-5 0,0'), vertical([0, light], [1, shadow]), lineColour, 0.8),
            brush('M0,-1 L0,-32', 1.3, '#d4f4bc'),
          ],
          { turn: 180 - (2 * t - 1) * (84 - tier * 12) },
        ),
      ),
    ),
    [-4, 4].map((x) => dot(x, -30, 4, '#e8442c', CLOTH.red[2], 0.6)),
  );

/** Clusters in rows, each given by its height, half-width and count. The lowest row goes first. */
export const canopy = (rows: readonly (readonly [y: number, w: number, count: number])[]): string =>
  join(
    rows.map(([y, w, count]) =>
      times(count, (i, t) =>
        at(lerp(-w, w, t), y + (2 * t - 1) ** 2 * w * 0.13 + Math.sin(i * 2.4 + y) * 5, cluster(), {
          turn: (1 - 2 * t) * 34 + Math.sin(i * 3.7 + y) * 16,
        }),
      ),
    ),
  );

/** A root that hangs from a bough. */
export function aerialRoot(x: number, top: number, bottom: number, girth = 3): string {
  const spine = `M${x},${top} C${x + 10},${lerp(top, bottom, 0.35)} ${x - 10},${lerp(top, bottom, 0.65)} ${x + 2},${bottom}`;
  return form(
    [tube(spine, [girth * 1.3, girth, girth * 0.8, girth > 4 ? girth * 1.3 : 0.8])],
    BARK,
    girth,
    0.8,
  );
}
