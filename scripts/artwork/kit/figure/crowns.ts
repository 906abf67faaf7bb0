// What is worn on the head and ears, in face coordinates.
import { sym } from '../draw/curves';
import { stamp } from '../draw/definitions';
import { band, beads, gem, gilt, leafGem, petal, rosette } from '../draw/goldwork';
import { join, times } from '../draw/lists';
import { brush, dot, form, line, shape } from '../draw/marks';
import { along } from '../draw/patterns';
import { at, both } from '../draw/placement';
import { EMERALD, GOLD_LIGHT, GOLD_LINE, IVORY, METAL, RUBY } from '../palette';

/** The jewelled band across the brow, on which every crown stands. */
export const diadem = (): string =>
  join(
    both(
      at(
        54,
        -38,
        [82, 52, 22].map((turn) => at(0, 0, leafGem(8, 30, EMERALD), { turn })),
      ),
    ),
    along('M-47,-46 C-30,-61 30,-61 47,-46', 14, leafGem(7.5, 22)),
    band('M-54,-35 C-36,-58 36,-58 54,-35', 10, RUBY),
    beads('M-48,-31 C-30,-49 30,-49 48,-31', 3),
    at(0, -52, [leafGem(15, 46, EMERALD), at(0, -8, rosette(10))]),
    both(at(55, -35, rosette(9, EMERALD))),
  );

/** The tall, smooth crown of Vishnu and of kings. */
export const kirita = (stone = RUBY): string =>
  join(
    at(0, -160, [leafGem(7, 22, stone), gem(0, 0, 5)]),
    form([sym('M0,-158 C16,-158 30,-152 33,-138 C38,-110 46,-80 49,-48 L0,-48')], METAL, 16, 1),
    along('M-33,-84 C-16,-92 16,-92 33,-84', 13, leafGem(6, 22, stone)),
    band('M-42,-80 C-20,-89 20,-89 42,-80', 6, EMERALD),
    along('M-24,-126 C-12,-131 12,-131 24,-126', 12, leafGem(5.4, 19, EMERALD)),
    band('M-35,-121 C-16,-129 16,-129 35,-121', 6, stone),
    beads('M-36,-113 C-16,-121 16,-121 37,-113', 3.2),
    diadem(),
  );

/** A domed crown, for Hanuman and young princes. */
export const domedCrown = (): string =>
  join(
    at(0, -128, [leafGem(7, 24), gem(0, 0, 5, EMERALD)]),
    form([sym('M0,-126 C30,-124 58,-98 48,-48 L0,-48')], METAL, 16, 1),
    both(beads('M3,-122 C20,-112 28,-92 26,-70', 3.4, RUBY), beads('M10,-122 C36,-110 46,-88 42,-64', 3.4)),
    diadem(),
  );

/** Tiered crown. Four tiers as a rule, fewer for a low crown that carries a feather. */
export function crown(tiers = 4): string {
  const tier = (i: number): string => {
    const w = 47 - i * 9.5;
    const y = -72 - i * 21;
    const seat = `M${-w + 2},${y} C${-w / 2},${y - 8} ${w / 2},${y - 8} ${w - 2},${y}`;
    return join(
      form(
        [
          sym(
            `M0,${y - 30} C${w * 0.5},${y - 30} ${w - 3},${y - 27} ${w},${y - 12} C${w + 1},${y - 4} ${w - 2},${y + 4} ${w - 4},${y + 8} L0,${y + 8}`,
          ),
        ],
        METAL,
        9,
        1,
      ),
      along(`M${-w + 9},${y - 3} C${-w / 2},${y - 9} ${w / 2},${y - 9} ${w - 9},${y - 3}`, 12, (k) =>
        stamp(leafGem(5.4, 17, (k + i) % 2 ? RUBY : EMERALD)),
      ),
      beads(seat, 3.6),
    );
  };

  return join(
    at(0, -78 - tiers * 21, [leafGem(7, 22), gem(0, 0, 4)]),
    times(tiers, (i) => tier(tiers - 1 - i)),
    diadem(),
  );
}

export const earrings = (): string =>
  both(
    at(55, 27, [
      line('M0,0 L0,16', GOLD_LINE, 2),
      rosette(7.5),
      gilt(sym('M0,10 C7,10 11,17 12,25 L0,26')),
      gem(0, 19, 2.4, EMERALD),
      beads('M-10,29 C-4,31 4,31 12,29', 3.4),
    ]),
  );

/** An ascetic's plain kundalas (face coordinates). */
export const hoops = (): string =>
  both(dot(54, 40, 11, 'none', GOLD_LINE, 6), dot(54, 40, 11, 'none', GOLD_LIGHT, 4), gem(54, 52, 2.6));

/** A peacock feather growing up from the origin. */
export const peacockFeather = (): string =>
  join(
    both(
      times(17, (i, t) =>
        brush(
          `M0,${-8 - i * 3} C${8 + 6 * t},${-14 - i * 3.4} ${18 + 8 * Math.sin(t * 3) - 10 * t * t},${-22 - i * 3.6} ${20 + 10 * Math.sin(t * 3) - 18 * t * t},${-32 - i * 3.7}`,
          2.6,
          i % 2 ? '#2fa56c' : '#0f7a62',
        ),
      ),
    ),
    line('M0,0 L0,-40', IVORY, 1.4),
    (
      [
        [17, 48, -32, '#d9a520'],
        [12.5, 34, -36, '#19b5b0'],
        [7.5, 19, -41, '#14287a'],
      ] as const
    ).map(([w, h, y, colour]) => at(0, y, shape(petal(w, h), colour))),
  );

/** A prince's round kundalas. */
export const kundalas = (stone = EMERALD): string =>
  both(at(56, 38, [at(0, 8, leafGem(4.5, 14), { turn: 180 }), rosette(11, stone), gem(-1, -14, 2.6)]));
