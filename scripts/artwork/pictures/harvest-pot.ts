// The Pongal pot, boiling over on its hearth between sugarcanes, under the sun.
import { sample } from '../kit/draw/curves';
import { picture, vertical } from '../kit/draw/definitions';
import { band, dotted, petal } from '../kit/draw/goldwork';
import { join, nth, times } from '../kit/draw/lists';
import { brush, dot, form, line, shape } from '../kit/draw/marks';
import { along, around } from '../kit/draw/patterns';
import { at, both } from '../kit/draw/placement';
import { girdle, slab } from '../kit/draw/solids';
import { across, tube } from '../kit/draw/tubes';
import { FLOWER, garland } from '../kit/figure/jewels';
import { CLOTH, GROUND, IVORY, type Material, RUBY } from '../kit/palette';
import { floor, rangoli } from '../kit/setting/festive';
import { LEAF } from '../kit/setting/landscape';
import { halo, shrine } from '../kit/setting/shrine';
import { BARK } from '../kit/setting/trees';
import { wickFlame } from '../kit/things/flames';
import { flowerBowl, mangoLeaf, POWDER, powderBowl } from '../kit/things/puja';
import { CLAY, urn } from '../kit/things/vessels';

const CANE: Material = ['#a8548c', '#4c1840', '#22081e'];
const BLADES = [
  'M2,14 C0,-40 44,-56 56,16',
  'M0,10 C-6,-60 20,-92 50,-46',
  'M0,10 C-14,-50 -24,-90 -6,-118',
  'M0,10 C-20,-60 -44,-104 -84,-112',
  'M0,14 C-20,-40 -52,-78 -80,-52',
];
const FROTH: Material = ['#ffffff', '#ecd8b0', '#9a8660'];

function sugarcane(spine: string): string {
  const radii = [12, 11, 9];
  const { x, y } = nth(sample(spine), -1);
  const blade = (d: string): string =>
    brush(d, 13, LEAF[2]) + brush(d, 10.5, LEAF[0]) + brush(d, 2, '#d4f4bc');
  return join(
    form([tube(spine, radii)], CANE, 9, 1),
    times(12, (_, t) => line(across(spine, radii, 0.04 + t * 0.92, -3), '#f0d8a8', 3)),
    at(x, y, BLADES.map(blade)),
  );
}

const paintedPot = (): string =>
  join(
    urn(CLAY, FROTH[0]),
    line(girdle(143, -122), CLOTH.green[1], 30),
    along(girdle(132, -119), 29, [around(8, 4, shape(petal(2.4, 9), IVORY)), dot(0, 0, 3.4, RUBY)]),
    band(girdle(146, -140), 4),
    band(girdle(149, -104), 4),
    along(girdle(134, -92, 30), 22, shape(petal(9, 28), '#fbcf45', CLAY[2], 0.8), { turn: 180 }),
    dotted(girdle(130, -158), 5, IVORY, 12),
    both([70, 100].map((turn) => at(54, -216, mangoLeaf(), { turn, size: 0.5 }))),
    garland(girdle(66, -210, 22), [FLOWER.marigold], 1.15),
  );

const froth = (): string =>
  join(
    form(
      [
        'M-78,-260 C-88,-278 -70,-292 -56,-288 C-48,-306 -28,-306 -20,-302 C-6,-318 22,-314 30,-302 C46,-306 60,-298 60,-288 C78,-290 88,-272 76,-260 C66,-254 58,-254 56,-240 C54,-222 42,-224 42,-240 C40,-254 26,-254 24,-240 C22,-210 36,-190 32,-166 C28,-150 12,-152 12,-168 C12,-196 4,-214 2,-240 C0,-254 -30,-256 -32,-240 C-34,-220 -40,-212 -46,-192 C-52,-178 -66,-184 -60,-198 C-48,-220 -48,-232 -52,-246 C-58,-254 -70,-254 -78,-260 Z',
      ],
      FROTH,
      12,
      1,
    ),
    times(22, (i) =>
      dot(
        Math.cos(i * 2.4) * (10 + i * 2.5),
        -279 + Math.sin(i * 2.4) * (6 + i * 0.6),
        2.4 + (i % 3) * 1.6,
        '#ffffff',
        FROTH[1],
        1.3,
      ),
    ),
  );

const hearth = (): string =>
  join(
    shape(slab(90, 672, 746), vertical([0, '#8f1219'], [1, '#260e04'])),
    [-46, 46, -22, 22, 0].map((x) =>
      at(x, 736, wickFlame(), { size: 1.15 - Math.abs(x) / 200, flip: x < 0 }),
    ),
    both(
      form([tube('M10,734 L60,741', [5, 7])], BARK, 5, 1),
      [0, 1, 2].map((i) =>
        at(
          92 + i * 5,
          680 + i * 23,
          form([slab(30, 0, 21)], CLAY, 7, 1) + dotted('M-18,11 L22,11', 4, IVORY, 12),
        ),
      ),
    ),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.teal, [floor(650, CLOTH.rose), rangoli(702)]),
    halo(0, 244, 82, ['#ffe27a', '#f07818']),
    both(sugarcane('M226,736 C224,580 212,460 186,340'), sugarcane('M198,736 C196,540 178,360 134,222')),
    hearth(),
    at(0, 684, [paintedPot(), froth()], { size: 1.04 }),
    at(-186, 748, flowerBowl(), { size: 0.9 }),
    at(186, 748, powderBowl(POWDER.rice), { size: 0.9 }),
  );
