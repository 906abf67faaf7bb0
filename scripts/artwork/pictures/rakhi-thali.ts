// The Raksha Bandhan plate: a rakhi, a lamp, kumkum, rice and sweets.
import { sym } from '../kit/draw/curves';
import { picture, radial } from '../kit/draw/definitions';
import { gem, gilt, leafGem, rosette } from '../kit/draw/goldwork';
import { join, times } from '../kit/draw/lists';
import { brush, dot, glow } from '../kit/draw/marks';
import { around } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { BUTI } from '../kit/figure/cloth';
import { FLOWER } from '../kit/figure/jewels';
import { CLOTH, EMERALD, GOLD_LINE, GROUND, IVORY } from '../kit/palette';
import { toran } from '../kit/setting/festive';
import { lotusSeat } from '../kit/setting/seats';
import { shrine } from '../kit/setting/shrine';
import { diya } from '../kit/things/flames';
import { lotusPetal, PINK } from '../kit/things/lotus';
import { ladduBowl, mauli, POWDER, powderBowl } from '../kit/things/puja';

const plate = (): string =>
  join(
    around(44, 214, gilt(sym('M0,-20 C12,-20 17,-8 16,2 L0,2'))),
    dot(0, 0, 218, radial([0.8, '#a86f0c'], [0.9, '#fdeba0'], [1, '#c8900f']), GOLD_LINE, 1.5),
    around(22, 203, gem(0, 0, 5.4)),
    at(0, 0, around(22, 203, gem(0, 0, 4, EMERALD)), { turn: 180 / 22 }),
    dot(0, 0, 186, radial([0.3, '#1b9472'], [0.85, '#0a5548'], [1, '#052e28']), GOLD_LINE, 1.5),
    around(110, 184, dot(0, 0, 3.6, IVORY, GOLD_LINE, 0.6)),
    fade(0.5, around(30, 166, BUTI)),
  );

const tassel = (): string =>
  join(
    times(9, (i, t) =>
      brush(`M0,0 C${t * 16 - 8},20 ${t * 30 - 15},40 ${t * 40 - 20},72`, 6, i % 2 ? '#fbcf45' : '#e8402c'),
    ),
    gem(0, 2, 7),
  );

function rakhi(): string {
  const cord = 'M60,0 C100,26 130,-34 170,-22 C214,-6 190,100 196,176';
  return join(
    both(mauli(cord, 15), at(110, 0, rosette(16)), at(196, 176, tassel())),
    glow(0, 8, 116, 116, '#02140f', 0.9),
    around(16, 52, lotusPetal(15, 44, ['#d81c3c', '#f8604c', '#ffc8a0', '#6d0c1a'])),
    at(0, 0, around(16, 40, leafGem(10, 38)), { turn: 180 / 16 }),
    dot(0, 0, 50, CLOTH.rose[0], GOLD_LINE),
    around(24, 47, dot(0, 0, 5.4, IVORY, GOLD_LINE, 0.7)),
    around(10, 16, leafGem(8, 25)),
    gem(0, 0, 14, EMERALD),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.night, toran()),
    lotusSeat(660, PINK, 0.94),
    at(0, 440, [
      plate(),
      at(0, -112, diya(), { size: 1.05 }),
      both(at(104, -104, FLOWER.marigold, { size: 2.2 }), at(132, -74, FLOWER.jasmine, { size: 1.5 })),
      at(0, -4, rakhi(), { size: 1.06 }),
      at(-108, 128, powderBowl(POWDER.kumkum), { size: 0.86 }),
      at(108, 128, powderBowl(POWDER.rice), { size: 0.86 }),
      at(0, 192, ladduBowl(), { size: 0.94 }),
    ]),
  );
