// Large, smooth objects. They are shaded by gradients, because the steps of form() show at this size.
import { sym } from './curves';
import { horizontal, vertical } from './definitions';
import { join } from './lists';
import { shape } from './marks';
import type { Material } from '../palette';

/** Warmer than METAL, which turns olive when it is shaded over a large area. */
export const BRASS: Material = ['#ffe27c', '#d08a0c', '#7a3c04'];

/** Something turned on a lathe, with a streak of light down its left side. */
export const turned = (d: string, [light, shadow, lineColour]: Material = BRASS): string =>
  join(
    shape(d, shadow),
    shape(d, horizontal([0, lineColour, 0.5], [0.1, shadow, 0], [0.7, shadow, 0], [1, lineColour, 0.6])),
    shape(
      d,
      horizontal([0.04, light, 0], [0.3, light], [0.48, light, 0.9], [0.88, light, 0]),
      lineColour,
      1.5,
    ),
  );

/** Something round, which also darkens underneath. */
export const globe = (d: string, material: Material = BRASS): string =>
  turned(d, material) + shape(d, vertical([0.5, material[2], 0], [1, material[2], 0.5]));

/** The near half of a level circle, seen from a little above. */
export const girdle = (w: number, y: number, sag = w * 0.2): string =>
  `M${-w},${y} C${-w / 2},${y + sag} ${w / 2},${y + sag} ${w},${y}`;

export const slab = (w: number, top: number, bottom: number): string =>
  sym(`M0,${top} L${w},${top} L${w},${bottom} L0,${bottom}`);
