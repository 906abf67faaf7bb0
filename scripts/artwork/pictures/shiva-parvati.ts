// Shiva and Parvati on Kailasa, she on his left, with Nandi lying before them.
import { nandi } from '../kit/animals/nandi';
import { consort } from '../kit/deities/consort';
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
import { join } from '../kit/draw/lists';
import { scatter } from '../kit/draw/patterns';
import { at, both, fade, stretch } from '../kit/draw/placement';
import { arm } from '../kit/figure/arms';
import { crossing, maleBody, sleeved } from '../kit/figure/bodies';
import { BUTI } from '../kit/figure/cloth';
import { crown } from '../kit/figure/crowns';
import type { Features } from '../kit/figure/face';
import { grip } from '../kit/figure/grips';
import { openHand } from '../kit/figure/hands';
import { crossedLegs } from '../kit/figure/legs';
import { onNeck, seatAt } from '../kit/figure/posture';
import { CLOTH, GROUND, SKIN } from '../kit/palette';
import { kailasa } from '../kit/setting/scenery';
import { dais } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lotus } from '../kit/things/lotus';
import { lamp } from '../kit/things/offerings';
import { trident } from '../kit/things/weapons';

function shiva(): string {
  const skin = SKIN.ash;
  const right = arm(
    [
      [-78, 388],
      [-104, 514],
      [-144, 482],
    ],
    { art: openHand(skin), turn: -6, heading: -22 },
    ASCETIC,
  );
  const left = arm(
    [
      [78, 388],
      [96, 514],
      [122, 478],
    ],
    grip(skin, at(0, -176, trident(290), { size: 1.05 }), { turn: 14, flip: true }),
    ASCETIC,
  );
  return join(
    onNeck(shivaHair(), 3),
    maleBody(skin, [right, left]),
    blueThroat(),
    left.fore,
    stretch(0.88, 1, crossedLegs(skin, CLOTH.tiger, tigerSkin())),
    shivaOrnaments(),
    right.fore,
    onNeck([at(0, -16, ganga(), { size: 0.86 }), shivaHead({ open: 0.8, kohl: 3 })], 3),
  );
}

function parvati(): string {
  const skin = SKIN.golden;
  const style = sleeved(CLOTH.red);
  const right = arm(
    [
      [-70, 388],
      [-100, 504],
      [-42, 520],
    ],
    grip(skin, at(0, -4, lotus()), { turn: 96, flip: true, lean: -8 }),
    style,
  );
  const left = arm(
    [
      [70, 388],
      [112, 484],
      [146, 540],
    ],
    { art: openHand(skin), turn: 164, flip: true },
    style,
  );
  const features: Features = {
    cheek: 2.5,
    chin: -2,
    eyes: { slant: 3, kohl: 6, brow: { arch: 1.5, weight: 2.2 } },
    nose: { width: 0.92, drop: -1 },
    mouth: { width: 0.9, fullness: 1.12, smile: 0.8 },
  };
  const legs = stretch(0.9, 1, crossedLegs(skin, CLOTH.green, { pleatCloth: CLOTH.red }));
  return join(
    consort({
      skin,
      sari: CLOTH.green,
      bodice: CLOTH.red,
      veilCloth: CLOTH.red,
      arms: [right, left],
      legs,
      features,
      tilt: -5,
      headdress: crown(3),
    }),
    crossing(skin, right),
  );
}

const throne = (): string =>
  join(dais(566, 610), both(scatter('M0,648 L250,648 L250,748 L0,748 Z', 22, fade(0.5, BUTI), 4)));

export const draw = (): string =>
  picture(
    shrine(GROUND.night, [kailasa(), throne()]),
    halo(-96, 246, 84, ['#f08a1c', '#a8340c']),
    halo(118, 286, 76, ['#d8352c', '#7a0f16']),

    seatAt(118, 590, 0.72, parvati()),
    seatAt(-96, 590, 0.8, shiva()),
    at(-8, 748, nandi(), { size: 0.66 }),
    both(at(190, 748, lamp())),
  );
