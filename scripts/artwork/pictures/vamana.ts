// Vamana, the boy student, with his umbrella and water pot. King Bali kneels and pours the water of his gift.
import { ASCETIC } from '../kit/deities/shiva';
import { sym } from '../kit/draw/curves';
import { picture } from '../kit/draw/definitions';
import { band, beads, gem, leafGem } from '../kit/draw/goldwork';
import { join, lerp, round, times } from '../kit/draw/lists';
import { brush, form, line, oval, shape } from '../kit/draw/marks';
import { at, both, fade, stretch } from '../kit/draw/placement';
import { BRASS, girdle, turned } from '../kit/draw/solids';
import { tube } from '../kit/draw/tubes';
import { arm } from '../kit/figure/arms';
import { crossing, maleBody } from '../kit/figure/bodies';
import { hoops, kirita, kundalas } from '../kit/figure/crowns';
import { bareLeg, sacredThread, stole, waistcloth } from '../kit/figure/dress';
import { face, type Features } from '../kit/figure/face';
import { frontFoot } from '../kit/figure/feet';
import { grip } from '../kit/figure/grips';
import { curls, hairline } from '../kit/figure/hair';
import { playingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, loop, necklace, rudraksha } from '../kit/figure/jewels';
import { kneelingLegs, leg } from '../kit/figure/legs';
import { kneelAt, onNeck } from '../kit/figure/posture';
import { urdhvaPundra } from '../kit/figure/tilaks';
import { CLOTH, GOLD_LIGHT, GROUND, type Material, RUBY, SKIN } from '../kit/palette';
import { floor } from '../kit/setting/festive';
import { halo, shrine } from '../kit/setting/shrine';
import { BARK } from '../kit/setting/trees';
import { hangingLamp } from '../kit/things/flames';
import { kalasha } from '../kit/things/offerings';
import { kamandalu } from '../kit/things/vessels';

const skin = SKIN.blue;
const PALM_LEAF: Material = ['#fbe098', '#c8903c', '#64380c'];
const SOLES = 862;

/** A palm-leaf umbrella whose shaft passes through a grip. */
const umbrella = (): string =>
  join(
    form([tube('M0,70 L0,-420', [4, 4])], BARK, 3, 1),
    at(
      0,
      -410,
      [
        oval(0, 0, 168, 20, PALM_LEAF[1], PALM_LEAF[2]),
        times(13, (_, t) =>
          line(
            `M0,-14 L${round(lerp(-150, 150, t))},${round(6 + 13 * Math.sin(t * Math.PI))}`,
            PALM_LEAF[2],
            1.2,
          ),
        ),
        line('M0,-10 L0,24', BARK[1], 8),
        at(0, -70, leafGem(8, 26)),
        turned(sym('M0,-74 C60,-70 136,-44 170,0 C110,-14 50,-16 0,-16'), PALM_LEAF),
        both(
          times(8, (i) =>
            brush(`M0,-73 C${i * 8},-66 ${i * 17},-46 ${6 + i * 21},${-15 + i * i * 0.2}`, 1.8, PALM_LEAF[2]),
          ),
        ),
        band(girdle(168, -1, -20), 8, RUBY),
      ],
      { size: 0.92 },
    ),
  );

const sandal = (): string =>
  join(
    form(['M-20,20 L16,20 L25,48 C10,58 -20,56 -31,44 Z'], ['#d8842c', '#863c10', '#401a06'], 4, 1),
    frontFoot(skin, ''),
    gem(5, 36, 2.6),
  );

/** Cropped hair with the student's tuft (face coordinates). */
const tuft = (): string =>
  join(
    form(
      [tube('M4,-78 C30,-92 44,-76 56,-62', [7, 6, 1.5]), tube('M0,-66 L0,-80', [11, 12])],
      CLOTH.hair,
      5,
      0.8,
    ),
    shape(
      sym('M0,-67 C34,-67 56,-48 52,-6 C48,-18 46,-28 41,-35 C32,-46 12,-47 0,-46'),
      CLOTH.hair[0],
      CLOTH.hair[2],
    ),
    fade(
      0.4,
      both(
        times(4, (i) =>
          brush(
            `M${2 + i * 2},-64 C${8 + i * 9},-62 ${10 + i * 11},-56 ${10 + i * 12},${-48 + i * i * 2}`,
            1,
            '#a88c80',
          ),
        ),
      ),
    ),
    beads(girdle(11, -67, 4), 4, GOLD_LIGHT),
  );

function boy(): string {
  const style = { ...ASCETIC, girth: 0.92 };
  const right = arm(
    [
      [-72, 392],
      [-98, 496],
      [-132, 486],
    ],
    grip(skin, umbrella(), { turn: -66, lean: 12 }),
    style,
  );
  const left = arm(
    [
      [72, 392],
      [100, 474],
      [128, 520],
    ],
    grip(skin, at(0, 78, kamandalu(BRASS), { size: 0.9, flip: true }), { turn: 166, flip: true }),
    style,
  );
  const features: Features = {
    cheek: 4,
    jaw: 2,
    chin: -5,
    eyes: { size: 1.08, open: 1.14, kohl: 3, brow: { weight: 2.2, lift: 1 } },
    nose: { width: 0.9, drop: -2 },
    mouth: { width: 0.86, smile: 1.4 },
    lips: '#d4506a',
    blush: '#c79ad8',
  };
  const torso = sym(
    'M0,315 L24,315 C24,336 24,346 30,352 C42,360 58,363 72,368 C88,386 72,418 65,440 C58,466 54,490 54,508 C56,526 64,540 66,570 L0,570',
  );
  return join(
    at(0, 76, stretch(1, 0.8, stole(CLOTH.green))),
    both(
      at(38, SOLES - 58, sandal(), { flip: true, size: 1.1, turn: -9 }),
      bareLeg(skin, `M32,570 C46,660 40,730 38,${SOLES - 62}`, 0.92),
      at(38, 0, [rudraksha(girdle(14, SOLES - 58, 6), 6), rudraksha(girdle(14, SOLES - 52, 7), 6)]),
      leg(CLOTH.yellow, 'M32,572 C46,610 48,650 44,690', [42, 48, 42, 28], {
        outlined: true,
        motif: null,
        folds: 4,
      }),
    ),
    maleBody(skin, [right, left], torso),
    sacredThread(skin),
    waistcloth(CLOTH.yellow, CLOTH.red, 130),
    rudraksha(loop(32, 356, 404), 6),
    garland(loop(46, 362, 492), [FLOWER.jasmine, FLOWER.jasmine, FLOWER.rose]),
    right.fore,
    left.fore,
    at(0, 256, [face(skin, features), urdhvaPundra(), hoops(), tuft()], { size: 1.42 }),
  );
}

function bali(): string {
  const tan = SKIN.tan;
  const ewer = at(6, 84, kamandalu(), { flip: true, size: 1.1, turn: -8 });
  const right = arm(
    [
      [-78, 388],
      [-116, 480],
      [-160, 510],
    ],
    grip(tan, ewer, { turn: -130, lean: -20 }),
  );
  const left = arm(
    [
      [78, 388],
      [104, 496],
      [44, 476],
    ],
    { art: playingHand(tan), turn: -56 },
  );
  const features: Features = {
    jaw: 6,
    moustache: 7,
    age: 0.4,
    eyes: { open: 0.85, kohl: 1, brow: { weight: 4 } },
    lips: '#b0584c',
  };
  return join(
    onNeck(curls()),
    kneelingLegs(CLOTH.blue),
    maleBody(tan, [right, left]),
    waistcloth(CLOTH.blue, CLOTH.red, 130),
    belt(61, 528),
    collar(),
    necklace(),
    oval(-282, 690, 40, 9, '#8fd8ec'),
    brush('M-240,600 C-272,604 -282,650 -282,698', 9, '#c8f0fa'),
    right.fore,
    crossing(tan, left),
    at(0, 262, [face(tan, features), hairline(), urdhvaPundra(), kundalas(), kirita()], {
      size: 1.16,
      turn: -6,
    }),
  );
}

const SIZE = 0.72;

export const draw = (): string =>
  picture(
    shrine(GROUND.red, [
      floor(670, CLOTH.green),
      at(182, 312, hangingLamp(196)),
      halo(-20, 306, 98, ['#f5902c', '#a81c18']),
    ]),
    at(-20, 742 - SOLES * SIZE, boy(), { size: SIZE }),
    kneelAt(184, 746, 0.45, bali()),
    at(-186, 744, kalasha(), { size: 1.3 }),
  );
