// The purna kalasha: a full pot, crowned with mango leaves and a coconut.
import { picture } from '../kit/draw/definitions';
import { band, rosette } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { at, both } from '../kit/draw/placement';
import { BRASS, girdle } from '../kit/draw/solids';
import { garland } from '../kit/figure/jewels';
import { GROUND, RUBY } from '../kit/palette';
import { MARIGOLDS, toran } from '../kit/setting/festive';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { diya } from '../kit/things/flames';
import { PINK } from '../kit/things/lotus';
import { coconut, mangoLeaf, mauli } from '../kit/things/puja';
import { jewelledUrn } from '../kit/things/vessels';

const leaves = (turns: number[], size: number): string =>
  both(turns.map((turn) => at(34, -254, mangoLeaf(), { turn, size })));

const fullPot = (): string =>
  join(
    leaves([12, 36], 0.96),
    jewelledUrn(BRASS),
    leaves([60, 84], 0.84),
    at(0, -250, coconut()),
    both(at(30, -254, mangoLeaf(), { turn: 104, size: 0.52 })),
    band(girdle(85, -259, 16), 10, RUBY),
    [-236, -229, -222].map((y) => mauli(girdle(58, y, 12))),
    garland('M-66,-208 C-128,-170 -96,-62 0,-62 C96,-62 128,-170 66,-208', MARIGOLDS, 1.45),
    at(0, -116, rosette(22)),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.red, toran()),
    halo(0, 296, 136, ['#1a9a94', '#07383b']),
    lotusSeat(660, PINK, 0.94),
    at(0, 662, fullPot(), { size: 1.04 }),
    both(at(204, 748, diya(), { size: 0.84 })),
  );
