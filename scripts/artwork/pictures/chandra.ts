// Chandra on the clouds before the moon: varada and a white lotus, with his antelope.
import { sym } from '../kit/draw/curves';
import { picture, radial, stamp } from '../kit/draw/definitions';
import { band, beads, GILT, petal } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { dot, form, glow, oval, shape } from '../kit/draw/marks';
import { around, scatter } from '../kit/draw/patterns';
import { at, both } from '../kit/draw/placement';
import { tube } from '../kit/draw/tubes';
import { arm } from '../kit/figure/arms';
import { maleBody } from '../kit/figure/bodies';
import { sash } from '../kit/figure/cloth';
import { kirita, kundalas } from '../kit/figure/crowns';
import { eye } from '../kit/figure/eye';
import { face, type Features } from '../kit/figure/face';
import { curls, hairline } from '../kit/figure/hair';
import { openHand, pinchingHand } from '../kit/figure/hands';
import { belt, collar, loop, necklace } from '../kit/figure/jewels';
import { crossedLegs } from '../kit/figure/legs';
import { onNeck, seatAt } from '../kit/figure/posture';
import { CLOTH, GOLD_LINE, GROUND, INK, IVORY, type Material, METAL, RUBY, SKIN } from '../kit/palette';
import { cloud } from '../kit/setting/landscape';
import { shrine } from '../kit/setting/shrine';
import { lotus, lotusBloom, WHITE } from '../kit/things/lotus';

const skin = SKIN.pearl;
const MIST: Material = ['#b4c8ec', '#5674b0', '#243c74'];

function figure(): string {
  const right = arm(
    [
      [-78, 388],
      [-124, 486],
      [-166, 540],
    ],
    { art: openHand(skin), turn: -160 },
    { girth: 0.92 },
  );
  const left = arm(
    [
      [78, 388],
      [112, 508],
      [170, 470],
    ],
    { art: pinchingHand(skin, at(0, 4, lotus(WHITE), { size: 1.1 })), turn: 20, heading: 34, flip: true },
    { girth: 0.92 },
  );
  const features: Features = {
    cheek: 4,
    jaw: 4,
    chin: -2,
    eyes: { open: 0.82, kohl: 3, iris: '#34405c', brow: { weight: 3, arch: 1 } },
    mouth: { fullness: 0.9, smile: 1 },
    lips: '#d07884',
    blush: '#eeb0c0',
  };
  return join(
    both(sash('M56,366 C104,400 90,500 120,590', [11, 15, 18, 22], CLOTH.blue)),
    onNeck(curls()),
    maleBody(skin, [right, left]),
    crossedLegs(skin, CLOTH.white, {
      motif: around(4, 2.3, dot(0, 0, 1.3, CLOTH.blue[0])),
      pleatCloth: CLOTH.blue,
    }),
    sash('M-58,540 C-30,562 30,562 58,540', [11, 15, 11], CLOTH.blue),
    belt(61, 524),
    collar(),
    necklace(424),
    [462, 490].map((bottom, i) => beads(loop(52 + i * 7, 362, bottom), 6, '#ffffff', MIST[2])),
    right.fore,
    left.fore,
    onNeck([
      face(skin, features),
      hairline(),
      at(0, -26, crescent(), { size: 0.36 }),
      kundalas(CLOTH.blue[0]),
      kirita(CLOTH.blue[0]),
    ]),
  );
}

const crescent = (): string => shape(sym('M0,12 C12,12 22,2 22,-14 C32,8 18,26 0,26'), GILT, GOLD_LINE, 1.4);

/** The disc is in shadow behind the crown, and lit along a great crescent. */
const moon = (): string =>
  at(0, 232, [
    glow(0, 0, 220, 190, '#cfe0ff', 0.7),
    around(64, 146, dot(0, 0, 3, IVORY)),
    dot(0, 0, 138, radial([0.7, '#ffffff'], [1, '#dfe6f6']), MIST[0], 2),
    dot(0, -24, 113, radial([0.3, '#4a6cb8'], [1, '#22397c'])),
  ]);

const star = (): string => stamp(around(4, 0, shape('M-1.6,0 L0,-7 L1.6,0 Z', IVORY)));
const sky = (): string =>
  both(
    (
      [
        [176, 168],
        [214, 236],
        [180, 290],

        [232, 470],
      ] as const
    ).map(([x, y], i) => at(x, y, star(), { size: i % 2 ? 0.7 : 1 })),
  );

/** An antelope lying at rest, facing +x with its head turned to the viewer. */
function antelope(): string {
  const coat: Material = ['#d89858', '#8e5022', '#44220c'];
  const horn = 'M7,-22 C20,-34 8,-42 20,-54 C30,-64 20,-72 30,-86';
  const head = [
    both(
      form([tube(horn, [4, 3.4, 2.6, 1])], METAL, 2, 0.8),
      at(14, -14, form([petal(8, 32)], coat, 3, 0.9) + at(0, -5, shape(petal(4, 20), '#f6d8c0')), {
        turn: 68,
      }),
    ),
    form([sym('M0,-26 C14,-26 21,-16 20,-4 C18,10 11,18 9,30 C8,37 4,39 0,39')], coat, 6, 1),
    both(at(1, -3, eye(coat, { brow: false, open: 1.25 }), { size: 0.38, turn: -12 })),
    oval(0, 32, 8, 7, IVORY),
    shape(sym('M0,27 L5,28 C4,32 2,33 0,34'), INK),
  ];
  return join(
    at(-104, -42, form([petal(6, 24)], coat, 3, 0.9), { turn: -50 }),
    form(
      [
        'M-100,-6 C-120,-36 -98,-68 -60,-66 C-30,-64 0,-60 30,-66 C70,-68 80,-30 60,-4 Z',
        tube('M44,-44 C62,-62 62,-90 66,-112', [26, 16, 12]),
      ],
      coat,
      12,
      1.2,
    ),
    shape('M-50,-6 C-20,-26 20,-26 48,-6 Z', IVORY),
    scatter('M-96,-50 L-60,-66 L30,-64 L30,-36 L-70,-34 Z', 13, dot(0, 0, 1.8, IVORY), 4),
    form([tube('M-78,-28 C-70,-8 -56,-6 -8,-6', [22, 12, 5, 4])], coat, 7, 1),
    form([tube('M42,-26 C70,-24 116,-18 96,-7 C84,-4 66,-5 50,-5', [13, 8, 6.5, 5, 4])], coat, 5, 1),
    [-6, 48].map((x) => oval(x, -5.5, 7, 4.6, GILT, GOLD_LINE)),
    band('M42,-74 C52,-64 68,-62 77,-68', 5, RUBY),
    at(68, -120, head, { turn: 6 }),
  );
}

const clouds = (): string =>
  both(
    (
      [
        [166, 606, 1.2],
        [66, 626, 1.4],
        [176, 656, 1.15],
        [70, 676, 1.4],
        [170, 708, 1.2],
        [60, 724, 1.3],
      ] as const
    ).map(([x, y, size]) => at(x, y, cloud(MIST), { size })),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.night, [sky(), moon(), clouds()]),
    seatAt(0, 612, 0.9, figure()),
    at(96, 748, antelope(), { size: 0.98 }),
    at(-170, 734, lotusBloom(WHITE), { size: 0.9 }),
  );
