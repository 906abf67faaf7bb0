// The sacred bonfire under a full moon, bound with thread, with offerings before it.
import { picture, radial, vertical } from '../kit/draw/definitions';
import { join, times } from '../kit/draw/lists';
import { brush, dot, form, glow, oval, shape } from '../kit/draw/marks';
import { at, fade, stretch } from '../kit/draw/placement';
import { girdle } from '../kit/draw/solids';
import { tube, winding } from '../kit/draw/tubes';
import { garland } from '../kit/figure/jewels';
import { CLOTH, GROUND, IVORY, type Material } from '../kit/palette';
import { floor, MARIGOLDS, rangoli, stars } from '../kit/setting/festive';
import { shrine } from '../kit/setting/shrine';
import { coconut, mauli, POWDER, powderBowl } from '../kit/things/puja';
import { bowl } from '../kit/things/vessels';

const CURL =
  'M0,0 C-24,-2 -26,-24 -15,-40 C-18,-42 -19,-47 -17,-53 C-14,-49 -11,-49 -9,-52 C-3,-62 -14,-72 -8,-84 C-5,-90 3,-92 3,-100 C11,-90 0,-84 5,-76 C10,-68 16,-62 13,-50 C17,-52 19,-56 19,-60 C26,-48 18,-42 21,-30 C24,-14 16,-2 0,0 Z';
const LOG: Material = ['#b8743c', '#5c2c12', '#260e04'];

/** A sheet of fire: tongues that lean outwards and shorten away from the centre. */
function blaze(w: number, h: number, tip: string, root: string): string {
  const tongue = [
    shape(CURL, vertical([0, tip], [0.7, root]), tip, 0.3),
    fade(0.5, brush('M0,-8 C-14,-30 4,-44 3,-58 C2,-68 -5,-74 -3,-86', 2.4, '#ffe9a0')),
  ];
  return join(
    [1, -1, 0.76, -0.76, 0.52, -0.52, 0.27, -0.27, 0].map((u, i) => {
      const height = h * (1 - Math.abs(u) * (i % 2 ? 0.5 : 0.58));
      return at(u * w * 0.56, -Math.abs(u) * 12, stretch(w / 64, height / 100, tongue), {
        turn: u * 17,
        flip: i % 4 > 1 !== u < 0,
      });
    }),
  );
}

function log(u: number): string {
  const spine = `M${u * 40},${528 + Math.abs(u) * 6} L${u * 150},${688 - u * u * 18}`;
  const radii = [11, 15, 18];
  return join(
    form([tube(spine, radii)], LOG, 11, 1.2),
    fade(
      0.6,
      [-0.5, 0.1, 0.6].map((k, i) =>
        brush(winding(spine, radii, [0.1 + i * 0.1, k], [0.9, k - 0.3]), 2, LOG[2]),
      ),
    ),
    brush(winding(spine, radii, [0, 0], [0.5, 0.2]), 6, '#fb8a1c'),
    at(u * 150, 690 - u * u * 18, [
      oval(0, 0, 16, 13, '#e8b878', LOG[2]),
      oval(0, 0, 9, 7, 'none', LOG[0], 1.4),
      dot(0, 0, 2.4, LOG[0]),
    ]),
  );
}

const sparks = (): string =>
  join(
    times(30, (i) => {
      const [x, y] = [(i % 2 ? 1 : -1) * (40 + i * 5.6 + ((i * 37) % 30)), 140 + i * 11];
      return glow(x, y, 8, 8, '#fb8a1c', 0.8) + dot(x, y, 1.2 + (i % 3) * 0.6, '#ffe9a0');
    }),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.night, [
      stars(),
      glow(-142, 186, 66, 66, IVORY, 0.5),
      dot(-142, 186, 34, radial([0.5, '#fffdf4'], [1, '#d8dcec'])),
      floor(630, CLOTH.rose),
      glow(0, 460, 256, 290, '#d8301c', 0.8),
      rangoli(696),
    ]),
    sparks(),
    at(0, 660, blaze(196, 560, '#c81e14', '#f2620c')),
    at(0, 656, blaze(156, 450, '#f2700c', '#fbb01c')),
    at(0, 650, blaze(112, 340, '#fbc02c', '#fff0a0')),
    at(0, 640, blaze(64, 236, '#fff4c0', '#ffffff')),
    [1, -1, 0.74, -0.74, 0.46, -0.46, 0.16, -0.16].map(log),
    [-44, 44, -22, 22, 0].map((x) =>
      at(
        x,
        574 - Math.abs(x) * 0.2,
        shape(CURL, vertical([0, '#ffffff'], [0.6, '#ffe27a'], [1, '#f2700c', 0.5])),
        { size: 1.3 - Math.abs(x) / 110, flip: x < 0 },
      ),
    ),
    [0, 8].map((k) => mauli(girdle(104 + k * 0.6, 590 + k, 26))),
    garland(girdle(130, 626, 40), MARIGOLDS, 1.25),
    at(-190, 746, powderBowl(POWDER.gulal)),
    at(190, 746, powderBowl(POWDER.turmeric)),
    at(0, 748, bowl(at(0, 10, coconut(), { size: 0.36 })), { size: 0.8 }),
  );
