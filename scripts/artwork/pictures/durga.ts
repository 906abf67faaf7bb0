// Durga on her lion. Right hands: discus, sword, trident, abhaya. Left hands: conch, mace, bow, lotus.
import { lionBody, lionHead } from '../kit/animals/lion';
import type { Point } from '../kit/draw/curves';
import { picture } from '../kit/draw/definitions';
import { join } from '../kit/draw/lists';
import { dot } from '../kit/draw/marks';
import { at } from '../kit/draw/placement';
import { arm, type ArmStyle, rearArm } from '../kit/figure/arms';
import { femaleBody, sleeved } from '../kit/figure/bodies';
import { crown, earrings } from '../kit/figure/crowns';
import { pallu } from '../kit/figure/dress';
import { face, type Features } from '../kit/figure/face';
import { grip } from '../kit/figure/grips';
import { hairline, longHair } from '../kit/figure/hair';
import { openHand, pinchingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, necklace, noseRing } from '../kit/figure/jewels';
import { easyLegs } from '../kit/figure/legs';
import { onNeck, seatAt } from '../kit/figure/posture';
import { thirdEye } from '../kit/figure/tilaks';
import { CLOTH, GROUND, RUBY, SKIN } from '../kit/palette';
import { halo, shrine } from '../kit/setting/shrine';
import { conch } from '../kit/things/instruments';
import { lotus } from '../kit/things/lotus';
import { bow, discus, mace, sword, trident } from '../kit/things/weapons';

const skin = SKIN.golden;
const style: ArmStyle = { ...sleeved(CLOTH.green), girth: 0.8 };

/** The three rear arms of one side, from the top down. */
function rearArms(side: 1 | -1, [top, middle, low]: [string, string, string]): string {
  const reach = (elbow: Point, wrist: Point, held: string, turn: number, lean: number): string =>
    rearArm(
      skin,
      [
        [side * 62, 392],
        [side * elbow[0], elbow[1]],
        [side * wrist[0], wrist[1]],
      ],
      grip(skin, held, { turn: side * turn, lean: side * lean, flip: side > 0 }),
      style,
    );
  return join(
    reach([130, 346], [146, 268], top, 8, 6),
    reach([154, 388], [204, 342], middle, 24, 6),
    reach([154, 434], [240, 440], low, 84, 0),
  );
}

function figure(): string {
  const right = arm(
    [
      [-70, 388],
      [-94, 512],
      [-148, 532],
    ],
    { art: openHand(skin), turn: -16, heading: -62 },
    style,
  );
  const left = arm(
    [
      [70, 388],
      [96, 510],
      [152, 548],
    ],
    { art: pinchingHand(skin, at(0, 0, lotus(), { size: 0.85 })), turn: 30, heading: 80, flip: true },
    style,
  );
  const features: Features = {
    jaw: -1,
    cheek: 2,
    eyes: { open: 1.12, kohl: 7, slant: 3, brow: { arch: 2.5, weight: 2.9 } },
    mouth: { width: 0.92, fullness: 1.1 },
    lips: '#c62828',
  };
  const { marigold, rose } = FLOWER;
  return join(
    onNeck(longHair()),
    rearArms(-1, [discus(), sword(), at(0, -30, trident(170), { size: 0.95 })]),
    rearArms(1, [conch(), mace(132, 0.8), bow(140)]),
    femaleBody(skin, [right, left], CLOTH.green),
    easyLegs(skin, CLOTH.red),
    pallu(CLOTH.red),
    belt(62, 528),
    collar(),
    necklace(432),
    garland(
      'M-52,364 C-72,420 -74,490 -56,550 C-38,600 38,600 56,550 C74,490 72,420 52,364',
      [marigold, marigold, marigold, rose],
      0.9,
    ),
    right.fore,
    left.fore,
    onNeck([
      face(skin, features),
      hairline(),
      at(0, -3, thirdEye(), { size: 0.72 }),
      dot(0, -10, 2.4, RUBY),
      noseRing(),
      earrings(),
      at(0, -3, crown()),
    ]),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.night),
    halo(0, 206, 80, ['#d8352c', '#7a0f16']),
    at(0, 748, lionBody()),
    seatAt(0, 540, 0.78, figure()),
    at(158, 584, lionHead(), { size: 0.98, turn: 4 }),
  );
