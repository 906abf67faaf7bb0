// The banyan of Vat Savitri, with thread wound round its trunk.
import { sym } from '../kit/draw/curves';
import { picture, vertical } from '../kit/draw/definitions';
import { band, leafGem } from '../kit/draw/goldwork';
import { join, times } from '../kit/draw/lists';
import { brush, form, glow, line, oval } from '../kit/draw/marks';
import { along } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { girdle, turned } from '../kit/draw/solids';
import { tube, winding } from '../kit/draw/tubes';
import { garland, loop } from '../kit/figure/jewels';
import { CLOTH, EMERALD, GOLD_LINE, GROUND, IVORY, RUBY } from '../kit/palette';
import { MARIGOLDS } from '../kit/setting/festive';
import { shrine } from '../kit/setting/shrine';
import { aerialRoot, BARK, canopy } from '../kit/setting/trees';
import { diya } from '../kit/things/flames';
import { flowerBowl, mauli, pujaMark } from '../kit/things/puja';

const BOUGHS = [
  ['M96,664 C30,640 34,540 40,470 C46,400 120,380 200,330', [9, 24, 25, 20, 14, 9]],
  ['M44,670 C14,620 16,520 20,450 C24,380 70,340 96,280', [10, 24, 25, 20, 15, 11]],
] as const;

const trunk = (): string =>
  join(
    both(
      BOUGHS.map(([spine, radii]) => [
        form([tube(spine, radii)], BARK, 16, 1.2),
        fade(
          0.5,
          times(5, (i) =>
            brush(winding(spine, radii, [i * 0.15, i % 2 ? 0.5 : -0.5], [0.35 + i * 0.15, 0]), 2, BARK[2]),
          ),
        ),
      ]),
    ),
    form([tube('M0,668 C-8,560 8,440 0,300', [13, 22, 21, 17, 13])], BARK, 14, 1.2),
  );

const threads = (): string =>
  join(
    times(7, (i) =>
      at(0, 540 + i * 8, i % 3 === 1 ? line(girdle(62, 0), IVORY, 5) : mauli(girdle(62, 0), 5.4)),
    ),
    pujaMark(0, 488, 15),
    garland(loop(62, 452, 528), MARIGOLDS, 1.1),
  );

const platform = (): string =>
  join(
    turned(sym('M0,664 L214,664 L214,730 C140,750 60,748 0,748'), CLOTH.ivory),
    oval(0, 664, 214, 26, vertical([0, '#3c200c'], [1, '#8a5428']), GOLD_LINE),
    along(girdle(200, 722, 26), 25, (i) => leafGem(11, 36, i % 2 ? RUBY : EMERALD)),
    band(girdle(213, 668, 30), 9, RUBY),
    band(girdle(213, 724, 26), 7),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.red, glow(0, 500, 250, 210, '#fbb040', 0.8)),
    platform(),
    both(
      aerialRoot(176, 340, 662, 7),
      (
        [
          [96, 520],
          [120, 580],
          [146, 500],
          [202, 560],
          [224, 490],
        ] as const
      ).map(([x, bottom]) => aerialRoot(x, 340, bottom)),
    ),
    trunk(),
    canopy([
      [326, 190, 7],
      [280, 186, 8],
      [236, 168, 7],
      [192, 132, 6],
      [158, 84, 4],
      [138, 26, 2],
    ]),
    threads(),
    both(at(132, 682, diya(), { size: 0.8 })),
    at(0, 694, flowerBowl(), { size: 0.7 }),
  );
