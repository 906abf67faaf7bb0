// Krishna as Venugopala: tribhanga, flute to his right, peacock feather, pitambara and vanamala.
// The model for standing figures: drawn at seated scale with the feet at y = 930, then reduced.
import { cow } from '../kit/animals/cow';
import { sym } from '../kit/draw/curves';
import { picture } from '../kit/draw/definitions';
import { join, type Markup } from '../kit/draw/lists';
import { form } from '../kit/draw/marks';
import { at } from '../kit/draw/placement';
import { arm, type ArmStyle } from '../kit/figure/arms';
import { pleats, sash } from '../kit/figure/cloth';
import { crown, earrings, peacockFeather } from '../kit/figure/crowns';
import { face } from '../kit/figure/face';
import { frontFoot } from '../kit/figure/feet';
import { hairline, longHair } from '../kit/figure/hair';
import { playingHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, necklace } from '../kit/figure/jewels';
import { type Drape, leg } from '../kit/figure/legs';
import { urdhvaPundra } from '../kit/figure/tilaks';
import { chest, throat, TORSO } from '../kit/figure/torsos';
import { CLOTH, GROUND, SKIN } from '../kit/palette';
import { kadamba } from '../kit/setting/scenery';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { flute } from '../kit/things/instruments';
import { PINK } from '../kit/things/lotus';

function figure(): string {
  const skin = SKIN.blue;
  const dhoti = CLOTH.yellow;
  const cloth: Drape = { motif: null, outlined: true, folds: 8 };
  const head = (...parts: Markup[]): string => at(-6, 268, parts, { size: 1.1, turn: -7 });
  const trunk = (...parts: Markup[]): string => at(0, 350, at(0, -350, parts), { turn: -5 });
  const slender: ArmStyle = { girth: 0.9, handSize: 1.02 };
  const right = arm(
    [
      [-76, 388],
      [-136, 470],
      [-168, 380],
    ],
    { art: playingHand(skin), turn: 12 },
    slender,
  );
  const left = arm(
    [
      [80, 388],
      [44, 476],
      [-78, 378],
    ],
    { art: playingHand(skin), turn: -16, heading: -26, flip: true },
    slender,
  );
  const { jasmine, marigold, rose } = FLOWER;
  return join(
    sash('M60,372 C130,380 104,450 140,486 C170,516 200,470 236,500', [9, 12, 14, 18, 22], CLOTH.green, {
      hem: true,
    }),
    sash('M-50,400 C-80,470 -70,520 -120,548 C-160,570 -190,540 -222,584', [9, 12, 14, 18, 22], CLOTH.green, {
      hem: true,
    }),
    head(longHair()),
    at(6, 880, frontFoot(skin), { flip: true, size: 1.15 }),
    leg(dhoti, 'M44,576 C58,670 22,770 6,866', [42, 47, 42, 35, 33, 27, 16], cloth),
    at(66, 866, frontFoot(skin), { turn: -14, size: 1.15 }),
    leg(dhoti, 'M-6,576 C-30,650 -60,700 -36,748 C-16,786 36,816 60,854', [42, 46, 41, 35, 32, 26, 16], {
      ...cloth,
      side: -1,
    }),
    trunk(
      form([TORSO.male, ...right.parts, left.parts[0]], skin, 15),
      throat(skin),
      chest(skin),
      form([sym('M0,536 L60,526 C68,544 72,556 72,574 C50,600 20,606 0,606')], dhoti, 12),
      at(0, 556, pleats(CLOTH.red, 140, 9)),
      sash('M-58,552 C-30,582 30,582 58,552', [14, 19, 14], CLOTH.red),
      belt(61, 528),
      necklace(428),
      garland('M-46,362 C-80,450 -98,580 -70,680 C-48,746 48,746 70,680 C98,580 64,450 44,358', [
        jasmine,
        jasmine,
        rose,
        marigold,
        rose,
      ]),
      // This arm crosses the chest, so it is painted again on top.
      form(left.parts, skin, 12, 0.7),
      right.dress,
      left.dress,
      collar(),
    ),
    head(
      face(skin, { chin: -1, mouth: { smile: 0.8 }, lips: '#cf4660', blush: '#c79ad8' }),
      hairline(),
      urdhvaPundra(),
      earrings(),
      at(20, -70, peacockFeather(), { turn: 48, size: 1.3 }),
      crown(2),
    ),
    // The flute rests below the lower lip, so the smile stays whole.
    at(46, 323.5, flute(270), { turn: -4.2 }),
    trunk(right.fore, left.fore),
  );
}
const standing = (art: Markup): string => at(-6, 12, art, { size: 0.745 });

export const draw = (): string =>
  picture(
    shrine(GROUND.red, kadamba()),
    halo(-8, 192, 98, ['#0f6a6c', '#062426']),
    at(-14, 748, cow(), { size: 1.04 }),
    at(10, 0, lotusSeat(697, PINK, 0.56)),
    standing(figure()),
  );
