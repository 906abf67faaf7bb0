// Lamps, pots, sweets and coins.
import { sym } from '../draw/curves';
import { stamp, vertical } from '../draw/definitions';
import { band, gilt, GILT, petal } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, dot, form, glow, line, shape } from '../draw/marks';
import { at } from '../draw/placement';
import { GOLD_LINE, METAL, RUBY } from '../palette';

/** A lit brass lamp standing on the origin. */
export const lamp = (): string =>
  join(
    glow(0, -58, 34, 40, '#ffd36b', 0.6),
    at(0, -42, shape(petal(7, 32), vertical([0, '#f59e0b'], [0.6, '#ffe9a0'], [1, '#ffffff']))),
    gilt(
      sym('M0,-42 L22,-44 C20,-34 10,-31 4,-30 C3,-26 8,-24 8,-21 C8,-18 3,-16 4,-12 C6,-6 16,-6 17,0 L0,0'),
    ),
  );

export const modak = (): string =>
  stamp(
    shape(petal(10, 24), vertical([0, '#fffaf0'], [1, '#f3cf7c']), '#8a5a1c', 0.9),
    [-5, 0, 5].map((x) => brush(`M0,-22 C${x * 0.4},-15 ${x * 1.5},-10 ${x},-1`, 0.9, '#b98a3c')),
  );

export const modakBowl = (): string =>
  join(
    (
      [
        [0, -32],
        [-10, -22],
        [10, -22],
        [-20, -11],
        [20, -11],
        [0, -10],
      ] as const
    ).map(([x, y]) => at(x, y, modak())),
    gilt(sym('M0,-15 L35,-15 C32,0 18,6 0,6')),
    band('M-34,-15 L34,-15', 4.5, RUBY),
  );

export const coin = (): string =>
  stamp(dot(0, 0, 6.4, GILT, GOLD_LINE, 0.8), dot(0, 0, 3.8, 'none', '#a86f0c', 0.8));

/** A brass pot standing on the origin; its mouth is at y = -56. */
export const pot = (): string =>
  join(
    form([sym('M0,-56 L23,-56 C22,-51 15,-50 15,-45 C38,-38 38,-12 15,-5 L19,0 L0,0')], METAL, 12, 1),
    band('M-30,-28 C-14,-22 14,-22 30,-28', 6, RUBY),
    band('M-22,-56 L22,-56', 4),
  );

export const kalasha = (): string =>
  join(
    [-70, 70, -42, 42].map((turn) =>
      at(0, -54, shape(petal(8, 38), '#2f9a5c', '#0a4028') + line('M0,0 L0,-30', '#0a4028', 0.7), { turn }),
    ),
    at(0, -52, shape(petal(15, 42), vertical([0, '#b87a3c'], [1, '#6d3a16']), '#34160a')),
    pot(),
  );
