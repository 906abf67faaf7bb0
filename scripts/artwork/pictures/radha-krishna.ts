// Krishna with his flute, and Radha on his left with a lotus and a hand on his shoulder.
import { peacock, peacockTrain } from '../kit/animals/birds';
import { cow } from '../kit/animals/cow';
import { consort } from '../kit/deities/consort';
import { venugopala } from '../kit/deities/krishna';
import { picture } from '../kit/draw/definitions';
import type { Markup } from '../kit/draw/lists';
import { at } from '../kit/draw/placement';
import { arm } from '../kit/figure/arms';
import { sleeved } from '../kit/figure/bodies';
import { crown } from '../kit/figure/crowns';
import { standingSari, veil } from '../kit/figure/dress';
import type { Features } from '../kit/figure/face';
import { pinchingHand, playingHand } from '../kit/figure/hands';
import { standAt } from '../kit/figure/posture';
import { CLOTH, GROUND, SKIN } from '../kit/palette';
import { kadamba } from '../kit/setting/scenery';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lotus, PINK } from '../kit/things/lotus';

const skin = SKIN.golden;
const style = sleeved(CLOTH.red);
const resting = arm(
  [
    [-70, 388],
    [-104, 478],
    [-112, 404],
  ],
  { art: playingHand(skin), turn: -24, heading: -12, flip: true },
  style,
);

function radha(): string {
  const left = arm(
    [
      [70, 388],
      [98, 510],
      [142, 474],
    ],
    { art: pinchingHand(skin, lotus()), turn: 16, heading: 28, flip: true },
    style,
  );
  const features: Features = {
    jaw: -3,
    chin: -2,
    eyes: { size: 1.06, kohl: 6, slant: 2, brow: { weight: 2.1, arch: 2 } },
    nose: { width: 0.86, drop: -1 },
    mouth: { width: 0.86, fullness: 1.05, smile: 1 },
    lips: '#d83a50',
  };
  return consort({
    skin,
    sari: CLOTH.blue,
    bodice: CLOTH.red,
    arms: [resting, left],
    legs: standingSari(skin, CLOTH.blue),
    features,
    tilt: -7,
    headdress: crown(2),
  });
}

const besideKrishna = (figure: Markup): string => standAt(92, 700, 0.69, figure);

export const draw = (): string =>
  picture(
    shrine(GROUND.red, kadamba()),
    halo(-48, 204, 84, ['#0f6a6c', '#062426']),
    halo(92, 232, 72, ['#0f6a6c', '#062426']),
    at(-62, 748, cow(), { size: 0.76, flip: true }),
    at(26, 0, lotusSeat(696, PINK, 0.58)),
    besideKrishna(veil(CLOTH.yellow)),
    standAt(-50, 702, 0.725, venugopala(5)),
    besideKrishna(radha()),
    at(222, 694, peacockTrain(), { size: 0.36, turn: -4 }),
    at(196, 748, peacock(), { size: 0.58, flip: true }),
  );
