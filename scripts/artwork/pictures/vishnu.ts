// Vishnu under the seven hoods of Shesha: discus and conch above, lotus and mace below.
import { cobraHood, coil, snakeBody } from '../kit/animals/snake';
import { vishnuForm } from '../kit/deities/vishnu';
import { picture } from '../kit/draw/definitions';
import { join } from '../kit/draw/lists';
import { at } from '../kit/draw/placement';
import { arm } from '../kit/figure/arms';
import { kirita, kundalas } from '../kit/figure/crowns';
import { face, type Features } from '../kit/figure/face';
import { grip } from '../kit/figure/grips';
import { hairline } from '../kit/figure/hair';
import { holdingHand } from '../kit/figure/hands';
import { FLOWER } from '../kit/figure/jewels';
import { standAt } from '../kit/figure/posture';
import { urdhvaPundra } from '../kit/figure/tilaks';
import { CLOTH, GROUND, RUBY, SKIN } from '../kit/palette';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lotus, PINK } from '../kit/things/lotus';
import { mace } from '../kit/things/weapons';

const skin = SKIN.blue;

function figure(): string {
  const right = arm(
    [
      [-78, 388],
      [-112, 512],
      [-172, 520],
    ],
    grip(skin, at(0, -6, lotus(), { size: 1.15 }), { turn: -72, lean: -20 }),
    { girth: 0.94 },
  );
  const left = arm(
    [
      [78, 388],
      [122, 490],
      [156, 584],
    ],
    { art: holdingHand(skin, at(0, -20, mace(214, 1.15))), turn: 180, heading: 168, flip: true },
    { girth: 0.94 },
  );
  const features: Features = {
    jaw: 2,
    chin: 1,
    eyes: { open: 0.92, kohl: 6, size: 1.03 },
    mouth: { width: 1.04 },
    lips: '#cf4660',
    blush: '#c79ad8',
  };
  const head = [face(skin, features), hairline(), urdhvaPundra(), kundalas(RUBY), kirita()];
  const { jasmine, marigold, rose } = FLOWER;
  return join(
    vishnuForm({ right, left, head, trim: CLOTH.red, flowers: [jasmine, jasmine, marigold, rose, marigold] }),

    right.fore,
    left.fore,
  );
}

const hoods = (): string =>
  at(
    0,
    240,
    [-57, 57, -38, 38, -19, 19, 0].map((turn) => at(0, 0, at(0, -68, cobraHood(), { size: 1.42 }), { turn })),
  );

function coils(): string {
  return join(
    snakeBody('M-170,716 C-236,716 -204,660 -226,624', [14, 11, 7, 2]),
    coil(128, 664),
    coil(160, 694),
    coil(190, 724),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.red),
    coils(),
    hoods(),
    halo(0, 228, 72, ['#c62828', '#6d0f14']),
    lotusSeat(700, PINK, 0.52),
    standAt(0, 708, 0.7, figure()),
  );
