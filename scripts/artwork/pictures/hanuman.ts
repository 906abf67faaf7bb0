// Hanuman: the mace in his right hand, and the mountain of healing herbs on his left palm.
import { hanumanHead, hanumanMane, tail } from '../kit/deities/hanuman';
import { sym } from '../kit/draw/curves';
import { picture } from '../kit/draw/definitions';
import { band } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { brush, form, glow } from '../kit/draw/marks';
import { at, both, fade, stretch } from '../kit/draw/placement';
import { tube } from '../kit/draw/tubes';
import { arm, type ArmStyle } from '../kit/figure/arms';
import { maleBody } from '../kit/figure/bodies';
import { sash } from '../kit/figure/cloth';
import { bareLeg, sacredThread, waistcloth } from '../kit/figure/dress';
import { frontFoot } from '../kit/figure/feet';
import { grip } from '../kit/figure/grips';
import { cuppedHand } from '../kit/figure/hands';
import { belt, collar, FLOWER, garland, necklace } from '../kit/figure/jewels';
import { type Drape, leg } from '../kit/figure/legs';
import { onNeck, standAt } from '../kit/figure/posture';
import { CLOTH, GOLD_LIGHT, GROUND, RUBY, SKIN } from '../kit/palette';
import { crag, hill, ROCK, shrub } from '../kit/setting/landscape';
import { halo, shrine } from '../kit/setting/shrine';
import { mace } from '../kit/things/weapons';

const skin = SKIN.sindoor;
const BROAD = sym(
  'M0,315 L30,315 C30,332 32,342 40,348 C56,356 74,358 92,364 C110,384 92,420 82,442 C72,466 57,482 57,502 C58,520 72,536 76,570 L0,570',
);
const dhoti: Drape = { outlined: true, folds: 5, motif: null };
const mighty: ArmStyle = { girth: 1.2, handSize: 1.2 };

function figure(): string {
  const right = arm(
    [
      [-86, 392],
      [-140, 500],
      [-196, 462],
    ],
    grip(skin, mace(172, 1.35), { turn: -30, heading: -40, lean: 2 }),
    mighty,
  );
  const mountain = [
    glow(0, -56, 84, 84, GOLD_LIGHT, 0.6),
    at(0, -2, hill([1, 2, 3], '#fff6c0'), { size: 0.92 }),
  ];
  const left = arm(
    [
      [86, 392],
      [152, 462],
      [184, 366],
    ],
    { art: cuppedHand(skin, mountain), turn: 0, heading: 44 },
    mighty,
  );
  const { marigold, rose } = FLOWER;
  return join(
    tail('M-40,600 C-110,690 -150,800 -224,770 C-290,740 -270,620 -216,590 C-180,572 -156,600 -172,630'),
    sash('M60,400 C90,480 110,520 160,530 C210,540 226,560 244,610', [10, 13, 16, 20, 24], CLOTH.yellow, {
      hem: true,
    }),
    onNeck(hanumanMane()),
    at(-52, 878, frontFoot(skin), { size: 1.24, turn: 10 }),
    bareLeg(skin, 'M-32,580 C-52,670 -54,770 -52,866', 1.14),
    leg(CLOTH.red, 'M-30,574 C-40,620 -46,670 -48,716', [46, 53, 48, 34], dhoti),
    at(124, 814, frontFoot(skin), { flip: true, size: 1.24, turn: -14 }),
    form([tube('M134,660 C140,710 128,760 122,800', [31, 35, 25, 15])], skin, 15),
    leg(CLOTH.red, 'M26,578 C76,590 140,610 136,690', [46, 52, 47, 40, 34], { ...dhoti, side: -1 }),
    band('M-69,870 C-58,878 -46,878 -35,870', 9, RUBY),
    band('M106,804 C118,812 130,811 140,802', 9, RUBY),
    maleBody(skin, [right, left], BROAD),
    stretch(1.1, 1, sacredThread(skin), waistcloth(CLOTH.red, CLOTH.yellow, 170), belt(61, 528)),
    collar(),
    necklace(426),
    garland('M-54,362 C-80,430 -76,520 -52,590 C-34,636 34,636 52,590 C76,520 80,430 54,362', [
      FLOWER.jasmine,
      FLOWER.jasmine,
      rose,
      marigold,
      rose,
    ]),
    right.fore,
    left.fore,
    at(0, 264, hanumanHead(), { size: 1.22 }),
  );
}

/** Two steps of rock, one under each foot. */
function ledge(): string {
  const step = (x: number, y: number): string =>
    at(x, y, [
      form([sym(`M0,-14 L52,-12 L68,2 L66,26 L80,44 L84,${746 - y} L0,${746 - y}`)], ROCK, 16, 1),
      fade(0.5, both(brush('M0,16 C24,17 50,14 67,4', 2.4, ROCK[2]))),
    ]);
  return join(
    step(96, 664),
    step(-46, 702),
    (
      [
        [-140, 0.9],
        [-184, 0.6],
        [62, 0.7],
        [112, 0.95],
        [186, 0.9],
      ] as const
    ).map(([x, size]) => at(x, 744, crag(), { size })),
    [-214, 150, 216].map((x) => at(x, 748, shrub(), { size: 1.3 })),
  );
}

export const draw = (): string =>
  picture(
    shrine(GROUND.teal),
    halo(-4, 200, 94, ['#c62828', '#6d0f14']),
    ledge(),
    standAt(-4, 722, 0.765, figure()),
  );
