// An artisan's tools set out for Vishvakarma's worship, before a golden cog. Each is drawn pointing up.
import { sym } from '../kit/draw/curves';
import { horizontal, picture, radial } from '../kit/draw/definitions';
import { band, gem, gilt } from '../kit/draw/goldwork';
import { join, round, times } from '../kit/draw/lists';
import { brush, dot, form, glow, line, shape } from '../kit/draw/marks';
import { around } from '../kit/draw/patterns';
import { at, fade } from '../kit/draw/placement';
import { girdle, slab, turned } from '../kit/draw/solids';
import { garland, loop } from '../kit/figure/jewels';
import { CLOTH, EMERALD, GOLD_LIGHT, GOLD_LINE, GROUND, type Material, RUBY } from '../kit/palette';
import { altar, MARIGOLDS } from '../kit/setting/festive';
import { shrine } from '../kit/setting/shrine';
import { diya } from '../kit/things/flames';
import { lotusBloom } from '../kit/things/lotus';
import { ladduBowl, mauli, pujaMark } from '../kit/things/puja';
import { STEEL } from '../kit/things/weapons';

const WOOD: Material = ['#e09848', '#8a4414', '#401a06'];
const IRON: Material = ['#b4c4d8', '#4c6078', '#1c2838'];

const handle = (length: number, w = 12): string =>
  turned(sym(`M0,${-length} L${w},${-length} L${w + 2},-10 C${w},0 4,0 0,0`), WOOD) +
  band(girdle(w, -length), 10, RUBY);

const hammer = (): string =>
  join(
    handle(300),
    form(
      [
        'M-66,-356 L-44,-356 L-38,-348 L20,-352 C50,-350 68,-336 80,-308 C58,-322 40,-320 22,-304 L-38,-308 L-44,-300 L-66,-300 Z',
      ],
      STEEL,
      14,
      1.4,
    ),
    line('M-44,-354 L-44,-302', STEEL[2], 1.2),
    pujaMark(0, -328),
    [-250, -243, -236].map((y) => mauli(girdle(13, y))),
  );

const spanner = (): string =>
  join(
    form(
      [
        'M-13,0 L-15,-236 C-52,-252 -52,-306 -19,-322 L-17,-284 L0,-274 L17,-284 L19,-322 C52,-306 52,-252 15,-236 L13,0 Z',
      ],
      STEEL,
      12,
      1.4,
    ),
    brush('M0,-60 L0,-226', 6, STEEL[1]),
    pujaMark(0, -254),
  );

const chisel = (): string =>
  join(
    turned(sym('M0,-316 L19,-316 L17,-236 L7,-218 L7,-190 L0,-190'), STEEL),
    shape(slab(18, -315, -298), '#ffffff', STEEL[1]),
    handle(196, 15),
    pujaMark(0, -266),
  );

const saw = (): string =>
  join(
    shape(
      `M-22,-100 L-12,-290 L18,-290 ${join(times(16, (i) => `L${round(30 + i * 1.3)},${-286 + i * 12} L${round(20 + i * 1.3)},${-278 + i * 12} `))}Z`,
      horizontal([0, STEEL[1]], [0.6, STEEL[0]]),
      STEEL[2],
      1.5,
    ),
    handle(110, 20),
    pujaMark(4, -230),
  );

const setSquare = (): string =>
  join(
    form(['M-16,0 L-16,-276 L76,-276 L76,-246 L16,-246 L16,0 Z'], CLOTH.ivory, 7, 1.2),
    times(22, (i) => line(`M-13,${-256 + i * 9} L${i % 4 ? -6 : 2},${-256 + i * 9}`, GOLD_LINE, 1.3)),
  );

const cog = (): string =>
  join(
    glow(0, 0, 250, 250, GOLD_LIGHT, 0.5),
    around(20, 176, gilt(sym('M0,-30 L12,-30 L18,0 L0,0'), 1.4)),
    dot(0, 0, 182, radial([0.8, '#b57a0e'], [0.9, '#fdeba0'], [1, '#c8900f']), GOLD_LINE, 1.5),
    around(40, 167, gem(0, 0, 4.4, EMERALD)),
    dot(0, 0, 152, radial([0.3, '#d8402c'], [1, '#6d0f14']), GOLD_LINE, 1.5),
    fade(0.4, around(60, 60, brush('M0,0 L0,-88', 2.4, GOLD_LIGHT))),
  );

const anvil = (): string =>
  join(
    form(
      [
        'M-150,-122 L118,-128 L118,-98 C70,-94 48,-80 48,-56 C48,-34 76,-26 92,-20 L92,0 L-84,0 L-84,-20 C-66,-26 -42,-34 -42,-56 C-42,-90 -110,-80 -150,-122 Z',
      ],
      IRON,
      20,
      1.5,
    ),
    brush('M-130,-118 L114,-122', 5, '#f4f8fc'),
    garland(loop(70, -124, -34), MARIGOLDS, 1.25),
    pujaMark(2, -88, 15),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.teal),
    at(0, 330, cog()),
    at(-14, 566, saw(), { turn: -44, flip: true, size: 1.04 }),
    at(0, 566, setSquare(), { turn: 38 }),
    at(-14, 556, spanner(), { turn: -23, size: 1.08 }),
    at(14, 556, chisel(), { turn: 22, size: 1.08 }),
    at(0, 556, hammer(), { size: 1.12 }),
    altar(664, 226, CLOTH.red),
    at(0, 534, lotusBloom(), { size: 1.5 }),
    at(0, 656, anvil()),
    at(-172, 658, diya(), { size: 0.9 }),
    at(172, 658, ladduBowl(), { size: 0.9 }),
  );
