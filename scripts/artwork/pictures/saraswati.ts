// Saraswati on a white lotus: rosary and book above, the veena below, and her swan.
import { swan } from '../kit/animals/birds';
import { picture } from '../kit/draw/definitions';
import { beads, leafGem } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { dot } from '../kit/draw/marks';
import { around } from '../kit/draw/patterns';
import { at } from '../kit/draw/placement';
import { arm, rearArm } from '../kit/figure/arms';
import { crossing, femaleBody, sleeved } from '../kit/figure/bodies';
import { crown, earrings } from '../kit/figure/crowns';
import { pallu, veil } from '../kit/figure/dress';
import { face, type Features } from '../kit/figure/face';
import { hairline, longHair } from '../kit/figure/hair';
import { cuppedHand, pinchingHand, playingHand } from '../kit/figure/hands';
import { belt, collar, loop } from '../kit/figure/jewels';
import { easyLegs } from '../kit/figure/legs';
import { onNeck } from '../kit/figure/posture';
import { bindi } from '../kit/figure/tilaks';
import { CLOTH, GOLD, GROUND, SKIN } from '../kit/palette';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { book } from '../kit/things/book';
import { veena } from '../kit/things/instruments';
import { WHITE } from '../kit/things/lotus';

const skin = SKIN.fair;
const sari = CLOTH.white;
const style = sleeved(CLOTH.yellow);

const rosary = (): string =>
  beads('M0,-22 C-14,0 -16,56 4,58 C26,56 22,-4 0,-22', 5.4, '#eef8ff', '#55658a') +
  at(4, 60, leafGem(5, 18), { turn: 180 });

function figure(): string {
  const right = arm(
    [
      [-70, 388],
      [-146, 470],
      [-118, 526],
    ],
    { art: playingHand(skin), turn: 122, heading: 140, flip: true },
    style,
  );
  const left = arm(
    [
      [70, 388],
      [104, 510],
      [134, 490],
    ],
    { art: playingHand(skin), turn: -8, heading: 20 },
    style,
  );
  const features: Features = {
    jaw: -1.5,
    chin: 1.5,
    eyes: { open: 0.84, kohl: 5, brow: { weight: 2, lift: 1.5 } },
    nose: { width: 0.9, drop: 0.5 },
    mouth: { width: 0.94, fullness: 0.92 },
    lips: '#dc5660',
    blush: '#f48a80',
  };
  const motif = around(4, 2.3, dot(0, 0, 1.4, GOLD));
  return join(
    veil(sari),
    onNeck(longHair(), 3),
    rearArm(
      skin,
      [
        [-66, 388],
        [-142, 392],
        [-176, 312],
      ],
      { art: pinchingHand(skin, at(2, -2, rosary(), { turn: -22 })), turn: -8 },
      style,
    ),
    rearArm(
      skin,
      [
        [66, 388],
        [136, 384],
        [156, 300],
      ],
      { art: cuppedHand(skin, book()), turn: 0, heading: 40 },
      style,
    ),
    femaleBody(skin, [right, left], CLOTH.yellow),
    easyLegs(skin, sari, { motif }),
    pallu(sari, motif),
    belt(62, 528),
    collar(),
    beads(loop(46, 362, 440), 5),
    beads(loop(54, 364, 466), 5.6),
    at(-104, 562, veena(338), { turn: -27 }),
    crossing(skin, right),
    left.fore,
    onNeck([face(skin, features), hairline(), bindi(), earrings(), crown(3)], 3),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.teal),
    halo(0, 228, 108, ['#2a5cb8', '#101f5c']),
    lotusSeat(655, WHITE),
    figure(),
    at(162, 748, swan(), { size: 0.98 }),
  );
