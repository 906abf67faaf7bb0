// The swan, the peacock and the rooster. Each faces +x and stands on the origin.
import { sym } from '../draw/curves';
import { stamp, vertical } from '../draw/definitions';
import { band, gilt, leafGem, petal } from '../draw/goldwork';
import { join, lerp, times } from '../draw/lists';
import { brush, dot, form, line, oval, shape } from '../draw/marks';
import { scatter } from '../draw/patterns';
import { at, fade } from '../draw/placement';
import { tube } from '../draw/tubes';
import { CLOTH, EMERALD, GOLD_LIGHT, GOLD_LINE, INK, IVORY, type Material, RUBY } from '../palette';

const birdEye = (x: number, y: number): string =>
  brush(`M${x - 9},${y + 1} L${x + 7},${y}`, 2, INK) +
  dot(x, y, 2.4, INK) +
  dot(x + 0.7, y - 0.7, 0.7, IVORY);

/** A folded wing of three rows of feathers, pointing towards -x from its shoulder at the origin. */
const wing = (plumage: Material): string =>
  join(
    [92, 68, 42].map((length) =>
      times(5, (i) => at(0, 0, form([petal(9, length - i * 5)], plumage, 5, 0.6), { turn: -62 - i * 11 })),
    ),
  );

export function swan(): string {
  const plumage = CLOTH.white;
  return join(
    shape('M62,-132 L88,-116 C78,-114 66,-116 58,-120 Z', '#f0701c', '#8a3408'),
    form(
      [
        'M-84,-58 C-60,-46 -30,-62 10,-56 C50,-60 66,-30 48,-8 C30,2 -30,2 -52,-10 C-70,-22 -78,-40 -84,-58 Z',
        tube('M36,-30 C66,-56 10,-90 24,-124 C30,-140 50,-138 58,-127', [20, 13, 9.5, 8.5, 10.5, 7]),
      ],
      plumage,
      9,
      1.5,
    ),
    at(26, -32, wing(['#ffffff', '#f3d88c', '#8a5a1c'])),
    birdEye(50, -132),
    band('M24,-68 C30,-66 40,-70 44,-76', 5, RUBY),
  );
}

const PEACOCK: Material = ['#2a86dc', '#12348c', '#081848'];

/** Without its train: add peacockFan() or peacockTrain() behind it. */
export const peacock = (): string =>
  join(
    [-14, 10].map((x) => band(`M${x},-62 L${x - 5},-34 L${x},-4 M${x - 5},-3 L${x + 13},-3`, 4.6)),
    [-26, -8, 10].map((turn) =>
      at(44, -208, line('M0,0 L0,-18', GOLD_LIGHT, 1.2) + at(0, -16, leafGem(3.6, 12, PEACOCK[0])), { turn }),
    ),
    gilt('M58,-204 C66,-203 74,-198 78,-192 C70,-194 62,-193 56,-193 Z', 0.8),
    form(
      [
        'M-80,-86 C-50,-116 0,-122 30,-112 C62,-100 56,-60 14,-54 C-20,-50 -56,-62 -80,-86 Z',
        tube('M26,-92 C62,-120 22,-160 34,-192 C38,-202 48,-203 55,-199', [27, 19, 11.5, 9, 10.5, 7]),
      ],
      PEACOCK,
      10,
      1.1,
    ),
    fade(
      0.6,
      scatter('M16,-120 L48,-134 L58,-96 L40,-62 L14,-66 Z', 9, line('M-3,0 C-2,4 2,4 3,0', '#7fe0e0', 1), 3),
    ),
    at(16, -90, wing(['#d8a858', '#8a5420', '#3a1c0c'])),
    oval(47, -200, 8, 4, IVORY),
    birdEye(48, -200),
    band('M25,-152 C32,-148 42,-149 48,-154', 5, RUBY),
  );

const plume = (): string =>
  stamp(
    shape(petal(21, 74), vertical([0, '#46b878'], [1, '#0a5548']), '#052e28', 0.8),
    (
      [
        [13, 36, -26, '#e0ac28'],
        [9.5, 26, -29, '#19b5b0'],
        [5.6, 14, -32, '#14287a'],
      ] as const
    ).map(([w, h, y, colour]) => at(0, y, shape(petal(w, h), colour))),
  );

/** The train raised in a fan about the origin, 230 units in radius. */
export const peacockFan = (): string =>
  join(
    shape(sym('M0,-190 C110,-190 190,-110 190,0 C190,40 176,76 158,96 L0,20'), '#073c34'),
    (
      [
        [156, 21],
        [108, 16],
        [60, 11],
      ] as const
    ).map(([radius, count]) =>
      times(count, (_, t) => at(0, 0, at(0, -radius, plume()), { turn: lerp(-122, 122, t) })),
    ),
  );

/** The train folded, hanging down from the origin. */
export const peacockTrain = (): string =>
  join(
    (
      [
        [90, [-7, 7]],
        [56, [-13, 13, 0]],
        [22, [-12, 12]],
        [-8, [0]],
      ] as const
    ).map(([reach, turns]) =>
      turns.map((turn) => at(0, 0, at(0, -reach, plume(), { size: 0.8 }), { turn: 180 + turn })),
    ),
  );

/** A small emblem for a banner. */
export const rooster = (): string =>
  join(
    times(4, (i) =>
      brush(
        `M-8,-22 C${-14 - i},${-48 + i * 5} ${-32 + i},${-46 + i * 7} ${-28 + i * 2},${-24 + i * 4}`,
        4.4,
        i % 2 ? EMERALD : CLOTH.blue[1],
      ),
    ),
    line('M-2,-12 L-3,0 L2,0 M5,-12 L6,0 L11,0', GOLD_LINE, 1.6),
    [8, 12, 16].map((x) => dot(x, -46, 3, RUBY)),
    oval(17, -34, 2, 3.6, RUBY),
    shape('M17,-42 L24,-39 L17,-37 Z', GOLD_LINE),
    form(
      ['M-14,-26 C-6,-22 4,-24 6,-36 C6,-46 18,-47 18,-38 C16,-32 22,-24 16,-16 C8,-6 -12,-10 -14,-26 Z'],
      CLOTH.red,
      4,
      0.7,
    ),
    brush('M-7,-21 C0,-13 8,-15 10,-23', 1.6, GOLD_LIGHT),
    dot(14, -40, 1.1, INK),
  );
