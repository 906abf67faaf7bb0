// Tulsi in flower in her planter, draped in red, with a lamp in its niche.
import { sample } from '../kit/draw/curves';
import { picture, stamp, vertical } from '../kit/draw/definitions';
import { band, gem, gilt, petal } from '../kit/draw/goldwork';
import { join, nth, times } from '../kit/draw/lists';
import { brush, line, shape } from '../kit/draw/marks';
import { along, around } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { girdle, slab, turned } from '../kit/draw/solids';
import { sash } from '../kit/figure/cloth';
import { FLOWER, garland } from '../kit/figure/jewels';
import { CLOTH, EMERALD, GROUND, RUBY } from '../kit/palette';
import { floor, MARIGOLDS, rangoli, stars } from '../kit/setting/festive';
import { LEAF } from '../kit/setting/landscape';
import { shrine } from '../kit/setting/shrine';
import { diya } from '../kit/things/flames';
import { lotusPetal, WHITE } from '../kit/things/lotus';
import { CLAY } from '../kit/things/vessels';

const STEM = '#6a3458';

/** The purple flower spike. */
const manjari = (): string =>
  stamp(
    line('M0,0 L0,-46', STEM, 2),
    times(7, (i, t) =>
      at(
        0,
        -8 - i * 6,
        [-62, 62, 0].map((turn) =>
          at(0, 0, shape(petal(2.6, 9), turn ? '#c484d8' : '#f0d0f4', STEM, 0.5), { turn }),
        ),
        {
          size: 1.15 - t * 0.55,
        },
      ),
    ),
  );

const tulsiLeaf = (light: string): string =>
  stamp(
    shape(petal(10, 30), vertical([0.2, light], [1, '#248c4c']), LEAF[2], 0.8),
    brush('M0,0 L0,-26', 1.3, STEM),
    fade(0.5, both(brush('M0,-6 L7,-13', 0.9, LEAF[2]), brush('M0,-13 L5,-19', 0.9, LEAF[2]))),
  );

/** A stem with leaves in opposite pairs, which rises from the soil to its tip at (x, y). */
function branch(x: number, y: number, light: string): string {
  const spine = `M0,0 C${x * 0.1},${y * 0.4} ${x * 0.75},${y * 0.55} ${x},${y}`;
  const tip = nth(sample(spine), -1);
  return join(
    line(spine, STEM, 3.4),
    at(x, y, manjari(), { turn: tip.heading + 84, size: 1.25 }),
    along(
      spine,
      29,
      (_, t) =>
        t > 0.25 && [34, 146].map((turn) => at(0, 0, tulsiLeaf(light), { turn, size: 1.55 - t * 0.6 })),
    ),
  );
}

const plant = (): string =>
  join(
    both(branch(172, -96, '#3ca060'), branch(168, -188, '#3ca060'), branch(98, -272, '#3ca060')),
    branch(0, -316, '#6cc878'),
    both(branch(126, -138, '#6cc878'), branch(54, -250, '#6cc878'), branch(70, -150, '#b4e88c')),
    branch(0, -200, '#b4e88c'),
  );

const ledge = (w: number, top: number, bottom: number): string =>
  turned(slab(w, top, bottom), CLAY) + band(`M${-w},${top} L${w},${top}`, 7, EMERALD);

const planter = (): string =>
  join(
    turned(slab(98, 520, 700), CLOTH.ivory),
    both(
      at(
        76,
        0,
        [580, 620, 660].map((y) =>
          at(0, y, [around(8, 4, shape(petal(3.4, 12), RUBY, CLOTH.red[2], 0.6)), gem(0, 0, 3, EMERALD)]),
        ),
      ),
    ),
    at(0, 680, [
      shape(petal(48, 124), '#4a0a10'),
      band(petal(48, 124), 8, RUBY),
      at(0, -10, diya(), { size: 0.8 }),
    ]),
    ledge(118, 688, 714),
    ledge(146, 714, 748),
    along('M-132,745 L132,745', 22, lotusPetal(10, 26, WHITE)),
    both(at(106, 494, gilt('M-22,0 C-18,-18 6,-16 22,-42 C28,-24 24,-10 18,0 Z'))),
    ledge(112, 514, 532),
    ledge(128, 490, 514),
    along('M-114,494 L114,494', 19, lotusPetal(8, 20, WHITE), { turn: 180 }),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.night, [floor(660, CLOTH.rose), stars(), , rangoli(704)]),
    at(0, 490, plant()),
    both(
      sash('M6,484 C70,484 140,470 146,530 C150,580 156,600 162,630', [8, 14, 16, 20], CLOTH.red, {
        hem: true,
      }),
    ),
    planter(),
    garland(girdle(76, 474, 6), MARIGOLDS, 1.1),
    both(
      garland('M0,526 C20,560 90,562 110,524', [FLOWER.marigold], 0.85),
      at(198, 744, diya(), { size: 0.9 }),
    ),
  );
