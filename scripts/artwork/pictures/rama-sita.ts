// Rama with his bow, Sita on his left, Lakshmana on his right, and Hanuman kneeling.
import { consort } from '../kit/deities/consort';
import { hanumanHead, hanumanMane, tail } from '../kit/deities/hanuman';
import { picture } from '../kit/draw/definitions';
import { band } from '../kit/draw/goldwork';
import { join, type Markup } from '../kit/draw/lists';
import { form } from '../kit/draw/marks';
import { at } from '../kit/draw/placement';
import { tube } from '../kit/draw/tubes';
import { arm, type Arm } from '../kit/figure/arms';
import { maleBody, sleeved } from '../kit/figure/bodies';
import { crown, domedCrown, kirita, kundalas } from '../kit/figure/crowns';
import { longGarland, sacredThread, standingDhoti, standingSari, waistcloth } from '../kit/figure/dress';
import { face, type Features } from '../kit/figure/face';
import { grip, prayingArms } from '../kit/figure/grips';
import { curls, hairline } from '../kit/figure/hair';
import { openHand, pinchingHand, playingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, necklace } from '../kit/figure/jewels';
import { kneelingLegs } from '../kit/figure/legs';
import { kneelAt, onNeck, standAt } from '../kit/figure/posture';
import { urdhvaPundra } from '../kit/figure/tilaks';
import { CLOTH, EMERALD, GROUND, type Material, RUBY, SKIN } from '../kit/palette';
import { dais } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lotus } from '../kit/things/lotus';
import { arrow, bow } from '../kit/things/weapons';

const { jasmine, marigold, rose } = FLOWER;

const quiver = (): string =>
  at(
    -66,
    400,
    [
      [-11, 11, 0].map((x) => at(x, x ? -116 : -126, arrow(70), { turn: 180 })),
      form([tube('M0,-52 L0,60', [17, 15])], CLOTH.rose, 8),
      band('M-18,-64 L18,-64', 9, EMERALD),
    ],
    { turn: -24 },
  );

function archer(skin: Material, dhoti: Material, trim: Material, arms: Arm[], head: Markup): string {
  return join(
    quiver(),
    onNeck(curls()),
    maleBody(skin, arms),
    sacredThread(skin),
    standingDhoti(skin, dhoti, trim),
    belt(61, 528),
    collar(),
    necklace(428),
    longGarland([jasmine, jasmine, rose, marigold, rose]),
    arms.map((side) => side.fore),
    onNeck(head),
  );
}

function rama(): string {
  const skin = SKIN.blue;
  const right = arm(
    [
      [-78, 388],
      [-96, 512],
      [-124, 474],
    ],
    { art: openHand(skin), turn: -6, heading: -18 },
    { girth: 0.94 },
  );
  const left = arm(
    [
      [78, 388],
      [102, 486],
      [122, 556],
    ],
    grip(skin, bow(330, 1.4), { turn: 172, flip: true }),
    { girth: 0.94 },
  );
  const features: Features = {
    jaw: 3.5,
    chin: 2,
    eyes: { size: 1.03, kohl: 3, brow: { weight: 3.1, arch: -1 } },
    nose: { drop: 1 },
    lips: '#c4506a',
    blush: '#c79ad8',
  };
  return archer(
    skin,
    CLOTH.yellow,
    CLOTH.red,
    [right, left],
    [face(skin, features), hairline(), urdhvaPundra(), kundalas(), kirita()],
  );
}

function lakshmana(): string {
  const skin = SKIN.golden;
  const right = arm(
    [
      [-78, 388],
      [-104, 486],
      [-114, 560],
    ],
    grip(skin, bow(290), { turn: -176 }),
    { girth: 0.9 },
  );
  const left = arm(
    [
      [78, 388],
      [96, 484],
      [90, 566],
    ],
    { art: playingHand(skin), turn: 184 },
    { girth: 0.9 },
  );
  const features: Features = {
    jaw: 5,
    chin: 1,
    blush: '#e8a070',
    nose: { width: 1.1 },
    eyes: { open: 1.08, kohl: 2, slant: 2, brow: { weight: 4, arch: -2 } },
    mouth: { fullness: 0.85, smile: -0.6 },
    lips: '#c8705c',
  };
  return archer(
    skin,
    CLOTH.blue,
    CLOTH.red,
    [right, left],
    [face(skin, features), hairline(), urdhvaPundra('#e0701c'), kundalas(RUBY), domedCrown()],
  );
}

function sita(): string {
  const skin = SKIN.golden;
  const style = sleeved(CLOTH.green);
  const right = arm(
    [
      [-70, 388],
      [-90, 490],
      [-92, 580],
    ],
    { art: playingHand(skin), turn: 176, flip: true },
    style,
  );
  const left = arm(
    [
      [70, 388],
      [88, 512],
      [112, 476],
    ],
    { art: pinchingHand(skin, lotus()), turn: 12, flip: true },
    style,
  );
  const features: Features = {
    jaw: -2,
    chin: -1,
    eyes: { open: 0.88, kohl: 5, brow: { weight: 2.1, lift: 1 } },
    nose: { width: 0.9 },
    mouth: { width: 0.88 },
  };
  return consort({
    skin,
    sari: CLOTH.red,
    bodice: CLOTH.green,
    veilCloth: CLOTH.rose,
    arms: [right, left],
    legs: standingSari(skin, CLOTH.red),
    features,
    tilt: -4,
    headdress: crown(3),
  });
}

/** On both knees, which rest at y = 700. */
function hanuman(): string {
  const skin = SKIN.sindoor;
  return join(
    tail('M-60,670 C-150,700 -260,700 -300,680 C-350,650 -310,610 -280,636'),
    onNeck(hanumanMane()),
    kneelingLegs(CLOTH.red),
    maleBody(skin, []),
    waistcloth(CLOTH.red, CLOTH.yellow, 130),
    belt(61, 528),
    collar(),
    prayingArms(skin, { girth: 1.1 }),
    at(0, 260, hanumanHead(), { size: 1.3, turn: 6 }),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.green, dais(684, 716)),
    halo(-154, 290, 58, ['#c62828', '#6d0f14']),
    halo(163, 306, 54, ['#c62828', '#6d0f14']),
    halo(0, 204, 88, ['#e8562c', '#8f1219']),
    standAt(-154, 698, 0.58, lakshmana()),
    standAt(163, 698, 0.565, sita()),
    standAt(0, 704, 0.71, rama()),
    kneelAt(-86, 748, 0.35, hanuman()),
  );
