// Kartikeya before his peacock: abhaya with the vel at that shoulder, and the left hand on his hip.
import { peacock, peacockFan, rooster } from '../kit/animals/birds';
import { picture, vertical } from '../kit/draw/definitions';
import { band, leafGem } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { dot, shape } from '../kit/draw/marks';
import { at } from '../kit/draw/placement';
import { arm } from '../kit/figure/arms';
import { crossing, maleBody } from '../kit/figure/bodies';
import { BUTI } from '../kit/figure/cloth';
import { crown, kundalas } from '../kit/figure/crowns';
import { longGarland, sacredThread, standingDhoti } from '../kit/figure/dress';
import { face, type Features } from '../kit/figure/face';
import { curls, hairline } from '../kit/figure/hair';
import { openHand, playingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, necklace } from '../kit/figure/jewels';
import { onNeck, standAt } from '../kit/figure/posture';
import { tripundra } from '../kit/figure/tilaks';
import { CLOTH, GOLD_LINE, GROUND, RUBY, SKIN } from '../kit/palette';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { PINK } from '../kit/things/lotus';
import { vel } from '../kit/things/weapons';

const skin = SKIN.rosy;

function figure(): string {
  const right = arm(
    [
      [-78, 388],
      [-108, 512],
      [-160, 478],
    ],
    { art: openHand(skin), turn: -10, heading: -28 },
    { girth: 0.9 },
  );
  const left = arm(
    [
      [78, 388],
      [146, 480],
      [104, 538],
    ],
    { art: playingHand(skin), turn: -128, heading: -140 },
    { girth: 0.9 },
  );
  const features: Features = {
    cheek: 3,
    jaw: 1,
    chin: -4,
    eyes: { open: 1.12, size: 1.04, kohl: 2.5, brow: { weight: 3 } },
    nose: { width: 0.95, drop: -2 },
    mouth: { width: 0.95, smile: 1.6 },
    lips: '#d4504c',
  };
  const { jasmine, marigold } = FLOWER;
  return join(
    onNeck(curls()),
    maleBody(skin, [right, left]),
    sacredThread(skin),
    standingDhoti(skin, CLOTH.red, CLOTH.yellow, { motif: BUTI }),
    belt(61, 528),
    collar(),
    necklace(428),
    longGarland([jasmine, jasmine, jasmine, marigold]),
    at(-84, 926, vel(630), { turn: -6.6 }),
    crossing(skin, right),
    left.fore,
    onNeck([
      face(skin, features),
      at(0, -4, hairline()),
      at(0, 5, tripundra(24)),
      dot(0, -27, 3.6, RUBY),
      kundalas(),
      at(0, -4, crown()),
    ]),
  );
}

const banner = (): string =>
  join(
    band('M130,660 L130,176', 4.5),
    at(130, 178, leafGem(6, 20)),
    shape(
      'M133,188 C160,180 186,200 214,196 L200,232 L226,266 C190,274 164,254 133,262 Z',
      vertical([0, '#fff0b8'], [1, '#f6c458']),
      GOLD_LINE,
    ),
    at(170, 252, rooster(), { size: 1.1 }),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.red),
    at(0, 540, peacockFan()),
    halo(0, 198, 80, ['#0f6a6c', '#062426']),
    banner(),
    at(128, 748, peacock(), { size: 1.36 }),
    lotusSeat(698, PINK, 0.54),
    standAt(0, 706, 0.735, figure()),
  );
