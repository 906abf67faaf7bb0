// What is laid before a shrine. Each stands on the origin.
import { sym } from '../draw/curves';
import { horizontal, radial, stamp } from '../draw/definitions';
import { join, type Markup, nth, times } from '../draw/lists';
import { brush, dot, line, shape } from '../draw/marks';
import { along, around, scatter } from '../draw/patterns';
import { at, both, fade } from '../draw/placement';
import { globe, turned } from '../draw/solids';
import { FLOWER } from '../figure/jewels';
import { CLOTH, IVORY, type Material, RUBY } from '../palette';
import { LEAF } from '../setting/landscape';
import { bowl } from './vessels';

const LADDU: Material = ['#ffc83c', '#e07808', '#84400a'];

/** Rows of one item, piled to a point. */
const pile = (rows: number, spacing: number, item: (index: number) => Markup): string =>
  join(
    times(rows, (row) =>
      times(row + 1, (i) =>
        at((i - row / 2) * spacing, (row + 1 - rows) * spacing * 0.78 - 4, item(row + i)),
      ),
    ),
  );

const laddu = (): string =>
  stamp(
    dot(0, 0, 15, radial([0.3, LADDU[0]], [1, LADDU[1]]), LADDU[2]),
    fade(0.6, around(9, 10, dot(0, 0, 1.3, LADDU[2])), around(5, 5, dot(0, 0, 1.4, IVORY))),
  );

export const ladduBowl = (): string => bowl(pile(3, 28, laddu));

export const flowerBowl = (): string =>
  bowl(pile(4, 20, (i) => at(0, 0, nth([FLOWER.rose, FLOWER.marigold, FLOWER.jasmine], i), { size: 1.35 })));

export const POWDER = {
  kumkum: ['#f8483c', '#b01018', '#5c060c'],
  turmeric: ['#ffdc3c', '#e8a008', '#84500a'],
  rice: CLOTH.ivory,
  gulal: ['#ff7ab4', '#d01c70', '#6c0a38'],
} satisfies Record<string, Material>;

/** The spot of turmeric and kumkum put on whatever is worshipped. */
export const pujaMark = (x: number, y: number, r = 10): string =>
  dot(x, y, r, POWDER.turmeric[0]) + dot(x, y, r * 0.6, RUBY);

export function powderBowl(powder: Material): string {
  const heap = sym('M0,-42 C12,-42 24,-14 45,0 L30,12 L0,12');
  return bowl([turned(heap, powder), fade(0.35, scatter(heap, 6, dot(0, 0, 0.8, powder[2]), 2))]);
}

/** A long, drooping mango leaf, 200 from stalk to tip, curving towards +x. */
export function mangoLeaf(): string {
  const rib = 'M0,0 C-6,-70 0,-140 26,-196';
  return stamp(
    shape(
      'M0,0 C-44,-50 -36,-140 28,-202 C24,-160 52,-70 0,0 Z',
      horizontal([0, '#7ad080'], [0.45, '#2c9a58'], [1, '#0c5c3c']),
      LEAF[2],
      1.5,
    ),
    fade(
      0.5,
      along('M-2,-26 C-4,-70 0,-120 10,-152', 16, (_, t) =>
        [-1, 1].map((side) => brush(`M0,0 L16,${side * (13 + 9 * Math.sin(t * 3))}`, 1.4, '#d4f4bc')),
      ),
    ),
    brush(rib, 3.4, '#d4f4bc'),
  );
}

/** A husked coconut with its tuft up, 200 tall, marked with turmeric and kumkum. */
export const coconut = (): string =>
  join(
    globe(sym('M0,-204 C14,-186 20,-168 36,-152 C84,-108 80,-20 36,0 L0,0'), [
      '#d49858',
      '#7e4218',
      '#3a1a08',
    ]),
    fade(
      0.45,
      both(
        times(8, (i) =>
          brush(`M${i * 0.8},-198 C${i * 3},-150 ${4 + i * 13},-120 ${3 + i * 7},-14`, 1.8, '#3a1a08'),
        ),
      ),
    ),
    pujaMark(0, -84, 18),
    at(0, -84, around(12, 25, dot(0, 0, 2.4, IVORY))),
  );

/** Red and yellow thread, twisted together. */
export const mauli = (d: string, width = 5): string =>
  line(d, CLOTH.red[2], width + 1.6) +
  line(d, '#e0302a', width) +
  along(
    d,
    width * 2.2,
    line(`M${-width * 0.3},${-width * 0.3} L${width * 0.3},${width * 0.3}`, '#ffd84a', width * 0.45),
  );
