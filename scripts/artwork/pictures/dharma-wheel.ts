// The eight-spoked wheel of dharma under the Bodhi tree, between the deer of Sarnath.
import { antelope } from '../kit/animals/antelope';
import { sym } from '../kit/draw/curves';
import { picture, radial, stamp, vertical } from '../kit/draw/definitions';
import { band, gem, gilt, GILT, leafGem, petal, rosette } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { brush, dot, glow, shape } from '../kit/draw/marks';
import { along, around } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { turned } from '../kit/draw/solids';
import { CLOTH, EMERALD, GOLD_LIGHT, GOLD_LINE, GROUND, IVORY } from '../kit/palette';
import { floor } from '../kit/setting/festive';
import { LEAF } from '../kit/setting/landscape';
import { lotusSeat } from '../kit/setting/seats';
import { shrine } from '../kit/setting/shrine';
import { BARK } from '../kit/setting/trees';
import { lotusBloom, lotusPetal, WHITE } from '../kit/things/lotus';

const bodhiLeaf = (): string =>
  stamp(
    shape(
      sym('M0,-50 C1,-34 20,-30 19,-15 C18,-3 6,-2 0,-7'),
      vertical([0, '#98d878'], [1, LEAF[1]]),
      LEAF[2],
      0.8,
    ),
    brush('M0,2 L0,-42', 1.4, '#d4f4bc'),
    fade(0.6, both(brush('M0,-10 L14,-15', 1, '#d4f4bc'), brush('M0,-18 L11,-25', 1, '#d4f4bc'))),
  );

const bodhiBoughs = (): string =>
  both(
    [
      'M250,250 C236,226 222,214 206,216',
      'M216,150 C196,140 176,146 160,160',
      'M150,96 C120,92 80,96 44,112',
    ].map(
      (d) =>
        brush(d, 5, BARK[1]) +
        along(d, 17, (i) => at(0, 0, bodhiLeaf(), { turn: i % 2 ? 64 : 4, size: 0.92 })),
    ),
  );

const spoke = (): string =>
  join(
    turned(sym('M0,-112 L15,-112 C4,-98 6,-88 12,-76 C26,-56 20,-42 9,-28 C5,-18 8,-8 14,0 L0,0')),
    at(0, -36, leafGem(8, 38)),
    band('M-9,-92 L9,-92', 5),
  );

const wheel = (): string =>
  join(
    glow(0, 0, 250, 250, GOLD_LIGHT, 0.6),
    dot(0, 0, 150, radial([0.3, '#d8402c'], [1, '#6d0f14'])),
    around(8, 36, spoke()),
    around(8, 176, [
      [-58, 58].map((turn) => at(0, 0, gilt(petal(8, 24)), { turn })),
      leafGem(13, 38, EMERALD),
    ]),
    dot(
      0,
      0,
      180,
      radial([0.78, GOLD_LINE, 0], [0.785, GOLD_LINE], [0.8, '#c8900f'], [0.89, '#fdeba0'], [1, '#b57a0e']),
      GOLD_LINE,
      1.5,
    ),
    around(32, 161, gem(0, 0, 5.4)),
    around(120, 176, dot(0, 0, 2.8, IVORY, GOLD_LINE, 0.5)),
    around(100, 146, dot(0, 0, 2.8, IVORY, GOLD_LINE, 0.5)),
    dot(0, 0, 46, GILT, GOLD_LINE, 1.5),
    around(12, 18, lotusPetal(8, 25)),
    rosette(21, EMERALD),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.night, [floor(680, CLOTH.green), bodhiBoughs()]),
    turned(sym('M0,540 L26,540 C14,580 44,590 40,612 C30,640 20,670 62,700 L0,700')),
    lotusSeat(704, WHITE, 0.46),
    at(0, 368, wheel()),
    at(0, 622, lotusBloom(), { size: 1.35 }),
    both(at(-156, 748, antelope(), { size: 0.78 })),
  );
