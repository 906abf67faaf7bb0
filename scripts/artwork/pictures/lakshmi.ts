// Lakshmi: four arms, two lotuses, abhaya, and coins flowing from the giving hand.
import { sym } from '../kit/draw/curves';
import { picture } from '../kit/draw/definitions';
import { band } from '../kit/draw/goldwork';
import { join, type Markup, times } from '../kit/draw/lists';
import { brush, dot, form } from '../kit/draw/marks';
import { scatter } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { arm, type ArmStyle, rearArm } from '../kit/figure/arms';
import { BUTI, sash } from '../kit/figure/cloth';
import { crown, earrings } from '../kit/figure/crowns';
import { face } from '../kit/figure/face';
import { hairline, longHair } from '../kit/figure/hair';
import { openHand, pinchingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, necklace } from '../kit/figure/jewels';
import { crossedLegs } from '../kit/figure/legs';
import { bindi } from '../kit/figure/tilaks';
import { throat, TORSO } from '../kit/figure/torsos';
import { CLOTH, GOLD, GROUND, IVORY, RUBY, SKIN } from '../kit/palette';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lotus } from '../kit/things/lotus';
import { coin, kalasha, pot } from '../kit/things/offerings';

function figure(): string {
  const skin = SKIN.golden;
  const sari = CLOTH.red;
  const head = (...parts: Markup[]): string => at(0, 266, parts, { size: 1.06 });
  const slender: ArmStyle = { girth: 0.86, sleeve: CLOTH.green, handSize: 0.98 };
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
  const pallu =
    'M34,356 L72,364 C82,392 72,440 54,470 C50,480 48,490 49,500 C20,520 0,526 -56,532 C-50,514 -47,500 -48,484 C-52,466 -58,458 -60,448 C-22,436 20,402 34,356 Z';
  const { jasmine, rose } = FLOWER;
  return join(
    // The veil falls from the crown, behind both shoulders.
    both(sash('M44,214 C84,250 78,330 100,400 C118,460 100,520 128,580', [12, 15, 18, 22, 26], CLOTH.rose)),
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
    form([TORSO.female, ...right.parts, ...left.parts], skin),
    throat(skin),
    form(
      [sym('M0,404 C20,402 38,384 42,359 L70,367 C84,386 72,406 69,426 C67,446 52,462 45,486 L0,490')],
      CLOTH.green,
      12,
    ),
    right.dress,
    left.dress,
    crossedLegs(skin, sari),
    form([pallu, sym('M0,480 L48,486 C48,508 58,520 66,540 L0,552')], sari, 12),
    scatter(pallu, 19, BUTI),
    fade(
      0.5,
      times(3, (i) =>
        brush(
          `M${46 + i * 9},366 C${44 + i * 12},${414 + i * 8} ${4 + i * 14},${452 + i * 16} -46,${472 + i * 18}`,
          2,
          sari[2],
        ),
      ),
    ),
    band('M36,358 C22,402 -22,436 -58,449', 8, RUBY),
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
