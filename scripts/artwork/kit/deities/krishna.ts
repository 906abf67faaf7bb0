// Krishna's head, and his flute-playing form.
import { join, type Markup } from '../draw/lists';
import { form } from '../draw/marks';
import { at } from '../draw/placement';
import { arm, type ArmStyle } from '../figure/arms';
import { sash } from '../figure/cloth';
import { crown, earrings, peacockFeather } from '../figure/crowns';
import { waistcloth } from '../figure/dress';
import { face } from '../figure/face';
import { frontFoot } from '../figure/feet';
import { hairline, longHair } from '../figure/hair';
import { playingHand } from '../figure/hands';
import { belt, collar, FLOWER, garland, necklace } from '../figure/jewels';
import { type Drape, leg } from '../figure/legs';
import { urdhvaPundra } from '../figure/tilaks';
import { chest, throat, TORSO } from '../figure/torsos';
import { CLOTH, SKIN } from '../palette';
import { flute } from '../things/instruments';

export const krishnaHead = (): string =>
  join(
    face(SKIN.blue, { chin: -1, mouth: { smile: 0.8 }, lips: '#cf4660', blush: '#c79ad8' }),
    hairline(),
    urdhvaPundra(),
    earrings(),
    at(20, -70, peacockFeather(), { turn: 48, size: 1.3 }),
    crown(2),
  );

/** The right leg crossed before the left, with the soles at y = 930. */
export function crossedStance(): string {
  const skin = SKIN.blue;
  const dhoti = CLOTH.yellow;
  const cloth: Drape = { motif: null, outlined: true, folds: 8 };
  return join(
    at(6, 880, frontFoot(skin), { flip: true, size: 1.15 }),
    leg(dhoti, 'M44,576 C58,670 22,770 6,866', [42, 47, 42, 35, 33, 27, 16], cloth),
    at(66, 866, frontFoot(skin), { turn: -14, size: 1.15 }),
    leg(dhoti, 'M-6,576 C-30,650 -60,700 -36,748 C-16,786 36,816 60,854', [42, 46, 41, 35, 32, 26, 16], {
      ...cloth,
      side: -1,
    }),
  );
}

/** Venugopala, bent in three places, with the flute to his right. `tilt` turns the head, in degrees. */
export function venugopala(tilt: number): string {
  const skin = SKIN.blue;
  const head = (...parts: Markup[]): string => at(-6, 268, parts, { size: 1.1, turn: tilt });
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
    crossedStance(),
    trunk(
      form([TORSO.male, ...right.parts, left.parts[0]], skin, 15),
      throat(skin),
      chest(skin),
      waistcloth(CLOTH.yellow, CLOTH.red, 140),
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
    head(krishnaHead()),
    // The flute rests below the lower lip, so the smile stays whole.
    at(46, 323.5 + (tilt + 7) * 0.3, flute(270), { turn: -4.2 + (tilt + 7) * 0.06 }),
    trunk(right.fore, left.fore),
  );
}
