// Shiva in meditation on Kailasa: trident and damaru above, abhaya and varada below.
import { cobraHood, snakeBody } from '../kit/animals/snake';
import { picture, vertical } from '../kit/draw/definitions';
import { dotted } from '../kit/draw/goldwork';
import { join, type Markup, times } from '../kit/draw/lists';
import { brush, form, line, shape } from '../kit/draw/marks';
import { at } from '../kit/draw/placement';
import { arm, type ArmStyle, rearArm } from '../kit/figure/arms';
import { sash } from '../kit/figure/cloth';
import { hoops } from '../kit/figure/crowns';
import { face } from '../kit/figure/face';
import { hairline, longHair, mattedLocks } from '../kit/figure/hair';
import { holdingHand, openHand } from '../kit/figure/hands';
import { loop, rudraksha } from '../kit/figure/jewels';
import { crossedLegs } from '../kit/figure/legs';
import { thirdEye, tripundra } from '../kit/figure/tilaks';
import { chest, throat, TORSO } from '../kit/figure/torsos';
import { CLOTH, GROUND, IVORY, type Material, SKIN } from '../kit/palette';
import { kailasa } from '../kit/setting/scenery';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { damaru } from '../kit/things/instruments';
import { WHITE } from '../kit/things/lotus';
import { kalasha } from '../kit/things/offerings';
import { trident } from '../kit/things/weapons';

function figure(): string {
  const skin = SKIN.ash;
  const hair: Material = ['#54362a', '#24140e', '#140a06'];
  const head = (...parts: Markup[]): string => at(0, 266, parts, { size: 1.06 });
  const ascetic: ArmStyle = { ring: (d, i) => i < 2 && rudraksha(d, 5.4), jewel: false };
  const right = arm(
    [
      [-78, 388],
      [-106, 514],
      [-148, 482],
    ],
    { art: openHand(skin), turn: -5, heading: -22 },
    ascetic,
  );
  const left = arm(
    [
      [78, 388],
      [122, 488],
      [158, 548],
    ],
    { art: openHand(skin), turn: 166, flip: true },
    ascetic,
  );
  const ganga =
    times(5, (i) =>
      brush(
        `M-2,-150 C${-24 - i * 2},${-184 + i * 3} ${-86 - i * 4},${-180 + i * 3} ${-114 - i * 4},${-128 + i * 9}`,
        3.4,
        i % 2 ? '#8fd4f0' : '#ffffff',
      ),
    ).join('') + dotted('M-126,-112 C-132,-98 -136,-84 -137,-62', 2.4, '#cfeefa', 9);
  return join(
    head(longHair(hair)),
    rearArm(
      skin,
      [
        [-72, 388],
        [-142, 404],
        [-176, 358],
      ],
      { art: holdingHand(skin, at(0, -32, at(0, 32, trident(356)), { turn: 26 })), turn: -26 },
      ascetic,
    ),
    rearArm(
      skin,
      [
        [72, 388],
        [154, 398],
        [186, 328],
      ],
      { art: holdingHand(skin, damaru()), turn: 3, flip: true },
      ascetic,
    ),
    form([TORSO.male, ...right.parts, ...left.parts], skin, 15),
    throat(skin),
    shape(
      'M-25,322 L25,322 C25,340 26,346 32,352 C20,378 -20,378 -32,352 C-26,346 -25,340 -25,322 Z',
      vertical([0.3, '#2c54ac'], [1, '#4a78c8', 0.3]),
    ),
    chest(skin),
    // Three lines of sacred ash on each forward arm.
    (
      [
        [-88, 420, 12],
        [90, 416, -22],
      ] as const
    ).map(([x, y, turn]) => at(x, y, at(0, 32, tripundra(15)), { turn })),
    right.dress,
    left.dress,
    crossedLegs(skin, CLOTH.tiger, {
      stripes: true,
      pleatCloth: CLOTH.red,
      anklet: rudraksha('M6,-10 C10,-4 10,6 6,17', 5),
    }),
    sash('M-56,530 C-30,546 30,546 56,530', [9, 11, 9], CLOTH.red),
    line('M58,362 C50,430 -6,490 -51,508', skin[1], 3.2),
    line('M58,362 C50,430 -6,490 -51,508', IVORY, 1.6),
    rudraksha(loop(46, 360, 476), 7.5),
    rudraksha(loop(36, 356, 416), 6),
    snakeBody('M-20,380 C10,394 36,384 44,396 C50,406 42,414 48,426', [6, 6, 4, 1.2]),
    snakeBody('M-29,347 C-24,370 24,372 30,347', [5, 7, 7, 5]),
    snakeBody('M34,356 C26,386 -22,388 -44,368 C-60,354 -84,374 -90,346', [5, 7, 7, 7, 6]),
    at(-89, 349, cobraHood(), { turn: -6, size: 0.92 }),
    right.fore,
    left.fore,
    head(
      face(skin, { eyes: { meditating: true }, jaw: 3, lips: '#b8667a', blush: '#b9a4d0' }),
      at(0, -5, hairline(hair)),
      tripundra(),
      thirdEye(),
      hoops(),
      ganga,
      mattedLocks(hair),
    ),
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
