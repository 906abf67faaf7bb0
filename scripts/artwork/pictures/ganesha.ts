// Ganesha: goad and noose above, abhaya and modakas below, with Mushika at his feet.
import { mouse } from '../kit/animals/mouse';
import { picture } from '../kit/draw/definitions';
import { band, beads, leafGem, petal } from '../kit/draw/goldwork';
import { join, lerp, times } from '../kit/draw/lists';
import { brush, dot, form, glow, shape } from '../kit/draw/marks';
import { along, around } from '../kit/draw/patterns';
import { at, both, fade } from '../kit/draw/placement';
import { polygon } from '../kit/draw/polygons';
import { across, tube } from '../kit/draw/tubes';
import { arm, type ArmStyle, rearArm } from '../kit/figure/arms';
import { crown } from '../kit/figure/crowns';
import { elephantHead } from '../kit/figure/elephant-head';
import { cuppedHand, holdingHand, openHand } from '../kit/figure/hands';
import { FLOWER, garland, loop } from '../kit/figure/jewels';
import { easyLegs } from '../kit/figure/legs';
import { tripundra } from '../kit/figure/tilaks';
import { TORSO } from '../kit/figure/torsos';
import { CLOTH, EMERALD, GOLD_LIGHT, GROUND, IVORY, RUBY, SKIN } from '../kit/palette';
import { bolster, lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { lamp, modak, modakBowl } from '../kit/things/offerings';
import { goad, noose } from '../kit/things/weapons';

function figure(): string {
  const skin = SKIN.coral;
  const stout: ArmStyle = { girth: 1.14, handSize: 1.12 };
  const right = arm(
    [
      [-84, 390],
      [-128, 510],
      [-178, 482],
    ],
    { art: openHand(skin), turn: -10, heading: -26 },
    stout,
  );
  const left = arm(
    [
      [84, 390],
      [118, 498],
      [166, 518],
    ],
    { art: cuppedHand(skin, modakBowl()), turn: 0, heading: 96 },
    stout,
  );
  const trunk = [
    'M0,8 C0,50 -4,80 -8,116 C-12,160 4,198 32,198 C54,198 60,178 50,166',
    [27, 25.5, 22, 18.5, 15, 11.5, 8.5, 7],
  ] as const;
  const { jasmine, rose } = FLOWER;
  return join(
    rearArm(
      skin,
      [
        [-80, 392],
        [-164, 402],
        [-194, 334],
      ],
      { art: holdingHand(skin, goad()), turn: 1 },
      stout,
    ),
    rearArm(
      skin,
      [
        [80, 392],
        [164, 402],
        [194, 334],
      ],
      { art: holdingHand(skin, noose()), turn: -1, flip: true },
      stout,
    ),
    easyLegs(skin, CLOTH.yellow, { motif: around(4, 2.2, dot(0, 0, 1.2, '#c2480f')), pleatCloth: CLOTH.red }),
    form([TORSO.full, ...right.parts, ...left.parts], skin, 18),
    both(glow(44, 440, 34, 10, skin[1], 0.8), fade(0.6, brush('M16,430 C32,442 60,440 78,420', 2, skin[2]))),
    both(glow(76, 520, 22, 48, skin[1], 0.7)),
    glow(0, 568, 70, 16, skin[1], 0.9),
    glow(-6, 508, 58, 44, '#ffe6c8', 0.6),
    both(brush('M76,418 C74,436 76,450 84,466 C92,480 99,496 98,524', 2.8, skin[2])),
    glow(0, 532, 12, 10, skin[1], 1),
    brush('M-7,530 C-4,539 4,539 7,530', 2.6, skin[2]),
    beads('M56,400 C30,460 -30,504 -96,514', 3, IVORY),
    band('M-90,548 C-56,594 56,594 90,548', 12, RUBY),
    at(0, 588, leafGem(10, 30), { turn: 180 }),
    right.dress,
    left.dress,
    // A broad, dark collar sets off the trunk and tusks, which are lost against bare skin.
    form([loop(70, 350, 424) + ' L30,320 L-30,320 Z'], CLOTH.rose, 16),
    band(loop(36, 350, 380), 5, EMERALD),
    beads(loop(47, 352, 396), 3.6, GOLD_LIGHT),
    along(loop(70, 356, 426), 12, leafGem(6, 17), { turn: 180 }),
    band(loop(68, 354, 422), 9, EMERALD),
    beads(loop(59, 352, 410), 4, GOLD_LIGHT),
    garland(
      'M-78,364 C-90,410 -86,470 -66,520 C-44,574 44,574 66,520 C86,470 90,410 78,364',
      [rose, rose, rose, jasmine],
      0.98,
    ),
    right.fore,
    left.fore,
    at(
      0,
      272,
      [
        fade(
          0.22,
          at(
            3,
            6,
            shape(
              polygon(
                tube(
                  trunk[0],
                  trunk[1].map((r) => r + 3),
                ),
              ),
              skin[2],
            ),
          ),
        ),
        elephantHead(skin, tube(...trunk)),
        at(45, 163, modak(), { turn: -24, size: 0.95 }),
        fade(
          0.5,
          times(9, (_, t) =>
            brush(
              across(
                trunk[0],
                trunk[1].map((r) => r * 0.75),
                lerp(0.26, 0.76, t),
                5,
              ),
              1.4,
              skin[2],
            ),
          ),
        ),
        band(across(...trunk, 0.86), 5, RUBY),
        at(0, 6, tripundra(21)),
        at(0, -14, shape(petal(4, 24), RUBY)),
        times(4, (i) => dot(-i * 0.5, 8 + i * 10, 2.8 - i * 0.4, RUBY)),
        at(0, -6, crown(), { size: 1.06 }),
      ],
      { size: 1.04 },
    ),
    at(190, 748, mouse(), { flip: true, size: 1.12 }),
    at(-212, 748, lamp(), { size: 1.15 }),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.green),
    halo(0, 222, 120, ['#c62828', '#6d0f14']),
    bolster(580, CLOTH.red),
    lotusSeat(655),
    figure(),
  );
