// Lakshmi: four arms, two lotuses, abhaya, and coins flowing from the giving hand.
import { picture } from '../kit/draw/definitions';
import { join, type Markup } from '../kit/draw/lists';
import { dot } from '../kit/draw/marks';
import { at } from '../kit/draw/placement';
import { arm, rearArm } from '../kit/figure/arms';
import { femaleBody, sleeved } from '../kit/figure/bodies';
import { crown, earrings } from '../kit/figure/crowns';
import { pallu, veil } from '../kit/figure/dress';
import { face } from '../kit/figure/face';
import { hairline, longHair } from '../kit/figure/hair';
import { openHand, pinchingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, necklace } from '../kit/figure/jewels';
import { crossedLegs } from '../kit/figure/legs';
import { bindi } from '../kit/figure/tilaks';
import { CLOTH, GOLD, GROUND, IVORY, SKIN } from '../kit/palette';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lotus } from '../kit/things/lotus';
import { coin, kalasha, pot } from '../kit/things/offerings';

function figure(): string {
  const skin = SKIN.golden;
  const sari = CLOTH.red;
  const head = (...parts: Markup[]): string => at(0, 266, parts, { size: 1.06 });
  const slender = sleeved(CLOTH.green);
  const bloom = pinchingHand(skin, lotus());
  const right = arm(
    [
      [-70, 388],
      [-104, 508],
      [-152, 472],
    ],
    { art: openHand(skin), turn: -10, heading: -22 },
    slender,
  );
  const left = arm(
    [
      [70, 388],
      [108, 484],
      [178, 514],
    ],
    { art: openHand(skin), turn: 152, flip: true },
    slender,
  );

  const { jasmine, rose } = FLOWER;
  return join(
    veil(CLOTH.rose),
    head(longHair()),
    rearArm(
      skin,
      [
        [-66, 388],
        [-142, 396],
        [-182, 322],
      ],
      { art: bloom, turn: -12 },
      slender,
    ),
    rearArm(
      skin,
      [
        [66, 388],
        [142, 396],
        [182, 322],
      ],
      { art: bloom, turn: 12, flip: true },
      slender,
    ),
    femaleBody(skin, [right, left], CLOTH.green),
    crossedLegs(skin, sari),
    pallu(sari),
    belt(62, 528),
    collar(),
    necklace(432),
    garland(
      'M-52,364 C-74,420 -78,490 -58,544 C-40,588 40,588 58,544 C78,490 74,420 52,364',
      [jasmine, jasmine, jasmine, rose],
      0.86,
    ),
    right.fore,
    left.fore,
    (
      [
        [208, 578],
        [217, 593],
        [207, 606],
        [220, 620],
        [211, 636],
        [222, 651],
        [213, 666],
        [202, 687],
        [228, 687],
        [221, 680],
        [209, 680],
        [215, 688],
      ] as const
    ).map(([x, y]) => at(x, y, coin())),
    at(215, 748, pot()),
    at(-215, 748, kalasha()),
    head(face(skin), hairline(), bindi(), dot(10.5, 27, 1.7, IVORY, GOLD), earrings(), crown()),
  );
}

export const draw = (): string =>
  picture(shrine(GROUND.teal), halo(0, 232, 112, ['#e8562c', '#8f1219']), lotusSeat(655), figure());
