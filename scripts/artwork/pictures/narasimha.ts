// Narasimha at peace before the split pillar: discus and conch above, abhaya and varada below. Prahlada prays.
import { LION_COAT, lionHead } from '../kit/animals/lion';
import { discusAndConch } from '../kit/deities/vishnu';
import { picture } from '../kit/draw/definitions';
import { band, leafGem } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { brush, form, line } from '../kit/draw/marks';
import { along } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { arm } from '../kit/figure/arms';
import { maleBody } from '../kit/figure/bodies';
import { sash } from '../kit/figure/cloth';
import { diadem, kirita, kundalas } from '../kit/figure/crowns';
import { sacredThread, waistcloth } from '../kit/figure/dress';
import { face, type Features } from '../kit/figure/face';
import { prayingArms } from '../kit/figure/grips';
import { curls, hairline } from '../kit/figure/hair';
import { openHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, loop, necklace } from '../kit/figure/jewels';
import { easyLegs, kneelingLegs } from '../kit/figure/legs';
import { kneelAt, seatAt } from '../kit/figure/posture';
import { urdhvaPundra } from '../kit/figure/tilaks';
import { CLOTH, EMERALD, GOLD_LIGHT, GROUND, type Material, RUBY, SKIN } from '../kit/palette';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { PINK } from '../kit/things/lotus';

const skin = LION_COAT;
const CRACK =
  'M0,0 L6,-120 L-12,-170 L10,-196 L-10,-250 L12,-290 L-12,-330 L12,-372 L-8,-396 L14,-440 L-12,-462 L12,-496 L-10,-526 L10,-552 L-4,-580';
const STONE: Material = ['#c8584c', '#6d1c1c', '#34080a'];

/** One half of the pillar, with its broken edge towards the centre line. */
const halfPillar = (): string =>
  at(
    128,
    748,
    [
      form([`${CRACK} L74,-580 L74,-556 L56,-536 L56,-50 L74,-30 L74,0 Z`], STONE, 16),
      line(CRACK, GOLD_LIGHT, 3),
      fade(
        0.5,
        [26, 42].map((x) => brush(`M${x},-60 L${x},-520`, 3, STONE[2])),
      ),
      band('M6,-574 L72,-574', 10, EMERALD),
      along('M8,-528 L48,-528', 13, leafGem(6, 22), { turn: 180 }),
      [-532, -250, -56].map((y) => band(`M2,${y} L55,${y}`, 10, RUBY)),
    ],
    { turn: 0.6 },
  );

function figure(): string {
  const right = arm(
    [
      [-78, 388],
      [-110, 520],
      [-152, 496],
    ],
    { art: openHand(skin), turn: -6, heading: -26 },
    { girth: 1.08, handSize: 1.15 },
  );
  const left = arm(
    [
      [78, 388],
      [120, 470],
      [156, 514],
    ],
    { art: openHand(skin), turn: 162, flip: true },
    { girth: 1.08, handSize: 1.15 },
  );
  return join(
    discusAndConch(skin),
    maleBody(skin, [right, left]),
    sacredThread(skin),
    easyLegs(skin, CLOTH.yellow, { pleatCloth: CLOTH.red }),
    sash('M-58,534 C-30,556 30,556 58,534', [11, 15, 11], CLOTH.red),
    belt(58, 524),
    necklace(446),
    garland(loop(62, 366, 590), [FLOWER.jasmine, FLOWER.jasmine, FLOWER.rose, FLOWER.rose], 1.1),
    right.fore,
    left.fore,
    at(0, 256, lionHead(at(0, 0, urdhvaPundra('#ffffff'), { size: 0.7 })), { size: 1.42 }),
    at(0, 246, kirita(), { size: 1.04 }),
  );
}

function prahlada(): string {
  const features: Features = {
    cheek: 4,
    chin: -5,
    eyes: { size: 1.08, open: 1.1 },
    nose: { width: 0.88, drop: -2 },
    mouth: { width: 0.86, smile: 1 },
  };
  return join(
    at(0, 250, curls(), { size: 1.4 }),
    kneelingLegs(CLOTH.green),
    maleBody(SKIN.fair, []),
    waistcloth(CLOTH.green, CLOTH.red, 130),
    collar(),
    prayingArms(SKIN.fair, { girth: 0.9 }),
    at(0, 250, [face(SKIN.fair, features), hairline(), urdhvaPundra('#e0701c'), kundalas(), diadem()], {
      size: 1.5,
      turn: -6,
    }),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.night, both(halfPillar())),
    halo(0, 256, 118, ['#1a9a94', '#07383b']),
    lotusSeat(655, PINK, 0.96),
    seatAt(0, 655, 0.91, figure()),
    kneelAt(204, 748, 0.29, prahlada()),
  );
