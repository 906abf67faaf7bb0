// Shiva in meditation on Kailasa: trident and damaru above, abhaya and varada below.
import {
  ASCETIC,
  blueThroat,
  ganga,
  shivaHair,
  shivaHead,
  shivaOrnaments,
  tigerSkin,
} from '../kit/deities/shiva';
import { picture } from '../kit/draw/definitions';
import { join, type Markup } from '../kit/draw/lists';
import { at } from '../kit/draw/placement';
import { arm, rearArm } from '../kit/figure/arms';
import { maleBody } from '../kit/figure/bodies';
import { holdingHand, openHand } from '../kit/figure/hands';
import { crossedLegs } from '../kit/figure/legs';
import { tripundra } from '../kit/figure/tilaks';
import { CLOTH, GROUND, SKIN } from '../kit/palette';
import { kailasa } from '../kit/setting/scenery';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { damaru } from '../kit/things/instruments';
import { WHITE } from '../kit/things/lotus';
import { kalasha } from '../kit/things/offerings';
import { trident } from '../kit/things/weapons';

function figure(): string {
  const skin = SKIN.ash;

  const head = (...parts: Markup[]): string => at(0, 266, parts, { size: 1.06 });

  const right = arm(
    [
      [-78, 388],
      [-106, 514],
      [-148, 482],
    ],
    { art: openHand(skin), turn: -5, heading: -22 },
    ASCETIC,
  );
  const left = arm(
    [
      [78, 388],
      [122, 488],
      [158, 548],
    ],
    { art: openHand(skin), turn: 166, flip: true },
    ASCETIC,
  );
  return join(
    head(shivaHair()),
    rearArm(
      skin,
      [
        [-72, 388],
        [-142, 404],
        [-176, 358],
      ],
      { art: holdingHand(skin, at(0, -32, at(0, 32, trident(356)), { turn: 26 })), turn: -26 },
      ASCETIC,
    ),
    rearArm(
      skin,
      [
        [72, 388],
        [154, 398],
        [186, 328],
      ],
      { art: holdingHand(skin, damaru()), turn: 3, flip: true },
      ASCETIC,
    ),
    maleBody(skin, [right, left]),
    blueThroat(),
    // Three lines of sacred ash on each forward arm.
    (
      [
        [-88, 420, 12],
        [90, 416, -22],
      ] as const
    ).map(([x, y, turn]) => at(x, y, at(0, 32, tripundra(15)), { turn })),
    crossedLegs(skin, CLOTH.tiger, tigerSkin()),
    shivaOrnaments(),
    right.fore,
    left.fore,
    head(ganga(), shivaHead({ meditating: true })),
    at(214, 748, kalasha()),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.night, kailasa()),
    halo(0, 226, 120, ['#f08a1c', '#a8340c']),
    lotusSeat(655, WHITE),
    figure(),
  );
