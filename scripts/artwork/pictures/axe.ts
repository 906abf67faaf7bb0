// Parashurama's axe, garlanded, on Mount Mahendra, with an ascetic's water pot.
import { horizontal, picture, vertical } from '../kit/draw/definitions';
import { band, gem, leafGem, rosette } from '../kit/draw/goldwork';
import { join, times } from '../kit/draw/lists';
import { form, line, shape } from '../kit/draw/marks';
import { at, both } from '../kit/draw/placement';
import { girdle, slab, turned } from '../kit/draw/solids';
import { sash } from '../kit/figure/cloth';
import { garland, loop } from '../kit/figure/jewels';
import { CLOTH, EMERALD, GOLD_LIGHT, GROUND, RUBY } from '../kit/palette';
import { floor, MARIGOLDS, toran } from '../kit/setting/festive';
import { hill } from '../kit/setting/landscape';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { diya } from '../kit/things/flames';
import { PINK } from '../kit/things/lotus';
import { kamandalu } from '../kit/things/vessels';
import { STEEL } from '../kit/things/weapons';

const BLADE = 'M10,-34 C60,-30 92,-58 100,-118 C196,-70 204,74 100,128 C94,66 60,34 10,36 Z';

const head = (): string =>
  join(
    form(['M-10,-26 C-40,-22 -56,-18 -92,2 C-56,20 -40,24 -10,28 Z'], STEEL, 12, 1.2),
    shape(BLADE, horizontal([0, '#5c7490'], [0.55, '#c4d4e4'], [0.8, STEEL[1]]), STEEL[2], 2),
    shape(
      'M100,-118 C196,-70 204,74 100,128 C170,60 166,-56 100,-118 Z',
      vertical([0, '#dce8f4'], [0.4, '#ffffff'], [1, '#b8c8dc']),
      STEEL[2],
    ),
    band('M98,-84 C142,-36 144,44 98,94', 7, RUBY),
    at(52, 2, [
      [50, 130, 90].map((turn) => at(0, 0, leafGem(12, turn === 90 ? 66 : 50, EMERALD), { turn })),
      rosette(17),
    ]),
    turned(slab(22, -46, 48)),
    [-44, 46].map((y) => band(girdle(24, y), 10, EMERALD)),
    gem(0, 2, 10),
    at(0, -62, leafGem(15, 58)),
    gem(0, -60, 8, EMERALD),
  );

const parashu = (): string =>
  join(
    turned(slab(13, 0, 350), ['#c0602c', '#6a2410', '#300e04']),
    [96, 170, 244, 336].map((y) => turned(slab(16, y - 12, y + 12)) + band(girdle(17, y - 1), 8, RUBY)),
    times(7, (i) => line(`M-12,${266 + i * 9} L12,${260 + i * 9}`, GOLD_LIGHT, 2.4)),
    sash('M-6,72 C-60,70 -70,110 -100,124 C-126,138 -140,160 -140,196', [6, 13, 16, 20], CLOTH.tiger, {
      hem: true,
    }),
    head(),
    garland(loop(30, 62, 200), MARIGOLDS, 1.2),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.green, [
      halo(0, 330, 168, ['#d8402c', '#6d0f14']),
      toran(),
      floor(670, CLOTH.green),
      both(at(168, 690, hill([1, 2, 3]), { size: 1.3 })),
    ]),
    lotusSeat(660, PINK, 0.94),
    at(-58, 310, parashu(), { turn: -9 }),
    garland(girdle(110, 648, 26), MARIGOLDS, 1.2),
    at(-196, 748, kamandalu(), { size: 1.05 }),
    at(200, 748, diya(), { size: 0.9 }),
  );
