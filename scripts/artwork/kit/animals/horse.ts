// The white horses of the sun.
import { sample, sym } from '../draw/curves';
import { stamp, vertical } from '../draw/definitions';
import { band, beads, gem, gilt, leafGem, petal } from '../draw/goldwork';
import { join, nth } from '../draw/lists';
import { brush, form, glow, line, shape } from '../draw/marks';
import { along } from '../draw/patterns';
import { at, both } from '../draw/placement';
import { type Radii, tube } from '../draw/tubes';
import { eye } from '../figure/eye';
import { GOLD_LIGHT, type Material, RUBY } from '../palette';

const COAT: Material = ['#fffdf8', '#d4c4b0', '#665038'];
const MANE: Material = ['#f6c458', '#c07818', '#64340c'];

const tress = (): string =>
  shape('M-6,2 C-10,-10 -2,-16 -8,-27 C6,-22 9,-8 6,2 Z', vertical([0, MANE[0]], [1, MANE[1]]), MANE[2], 0.8);
const plume = (): string => leafGem(6, 24);

function limb(spine: string, radii: Radii): string {
  const end = nth(sample(spine), -1);
  return (
    form([tube(spine, radii)], COAT, 6, 1) +
    at(end.x, end.y, gilt('M-1,-6 L10,-8 L10,7 L-1,6 Z'), { turn: end.heading })
  );
}

/** A prancing horse, side on and facing +x. The origin is on the ground under its chest. */
export const horse = (): string =>
  stamp(
    limb('M-72,-74 C-60,-44 -92,-40 -80,-10', [20, 13, 6, 5]),
    limb('M6,-70 C10,-46 8,-30 10,-10', [14, 8, 6, 4.6, 5.4]),
    along('M-22,-104 C-14,-136 0,-166 26,-170', 8, tress(), { turn: -14 }),
    form(
      [
        'M-92,-84 C-88,-110 -52,-102 -26,-104 C-16,-136 0,-168 26,-168 C40,-168 48,-154 54,-142 C58,-134 66,-124 66,-117 C64,-108 54,-107 49,-113 C42,-120 32,-122 27,-132 C22,-116 36,-100 32,-80 C28,-58 4,-54 -20,-54 C-50,-52 -96,-52 -92,-84 Z',
      ],
      COAT,
      11,
      1.1,
    ),
    limb('M18,-76 C36,-80 62,-84 56,-66 C54,-58 50,-52 46,-46', [12, 8, 6, 4.6, 5]),
    at(22, -163, form([petal(4.4, 19)], COAT, 2, 0.8), { turn: -8 }),
    at(32, -166, plume(), { turn: 14 }),
    at(30, -152, eye(COAT, { brow: false, open: 1.5 }), { size: 0.3, turn: 22 }),
    brush('M59,-124 C62,-123 63,-120 62,-118', 2, COAT[2]),
    brush('M50,-119 L58,-110', 1.2, COAT[2]),
    line('M25,-163 C26,-148 34,-134 47,-124 M44,-117 L57,-134', RUBY, 2.6),
    gem(48, -124, 2),
    shape('M-62,-103 L-30,-103 L-26,-68 C-38,-62 -52,-62 -64,-68 Z', RUBY, GOLD_LIGHT, 2.4),
    band('M-16,-118 C-8,-100 12,-92 32,-94', 6, RUBY),
    beads('M-18,-108 C-8,-90 12,-84 31,-86', 3, GOLD_LIGHT),
  );

/** The same horse, coming straight towards the viewer. */
export const leadHorse = (): string =>
  join(
    both(
      limb('M15,-66 C17,-46 13,-30 14,-10', [13, 8, 6, 4.6, 5.4]),
      along('M10,-150 C18,-136 18,-120 22,-102', 8, tress(), { turn: 40, size: 0.7 }),
    ),
    form([sym('M0,-150 C16,-146 16,-116 24,-98 C36,-74 28,-52 0,-50')], COAT, 11, 1.1),
    band('M-25,-94 C-12,-74 12,-74 25,-94', 6, RUBY),
    at(0, -76, leafGem(6, 18), { turn: 180 }),
    glow(0, -104, 17, 16, COAT[2], 0.4),
    both(at(10, -158, form([petal(4.6, 20)], COAT, 2, 0.8), { turn: 16 })),
    form([sym('M0,-164 C12,-164 18,-154 17,-142 C15,-130 10,-122 10,-114 C13,-102 6,-99 0,-99')], COAT, 6, 1),
    both(
      at(4, -143, eye(COAT, { brow: false, open: 1.5 }), { size: 0.27, turn: -18 }),
      brush('M3,-105 C4,-109 6,-111 8,-110', 2.2, COAT[2]),
    ),
    line('M-10,-120 C-4,-117 4,-117 10,-120 M-15,-154 C-6,-150 6,-150 15,-154', RUBY, 2.6),
    at(0, -156, plume()),
    gem(0, -152, 2.4),
  );
