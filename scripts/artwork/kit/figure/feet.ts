// Feet, from the side and from the front.
import { band, beads } from '../draw/goldwork';
import { join, type Markup } from '../draw/lists';
import { brush, form, glow, shape } from '../draw/marks';
import { tube } from '../draw/tubes';
import { ALTA } from './hands';
import { type Material, RUBY } from '../palette';

/** A foot with the ankle at the origin and the toes towards +x. */
export const foot = (
  skin: Material,
  anklet: Markup = band('M6,-11 C10,-4 10,6 6,17', 4, RUBY) + beads('M11,-10 C15,-4 15,6 11,16', 3),
): string =>
  join(
    form(
      [
        'M-20,-11 C8,-13 20,-10 34,-9 C44,-9 52,-10 60,-8 C66,-6 65,-1 61,0 C63,4 59,6 57,6 C58,10 54,11 52,11 C52,15 48,15 46,15 C42,20 26,14 14,17 C2,22 -8,14 -20,12 Z',
      ],
      skin,
      6,
      1.2,
    ),
    brush('M-6,15 C4,21 12,14 22,14.5 C32,15 42,18 47,13', 3.6, ALTA),
    [
      'M49,-1.5 C53,-1 58,-0.6 62,0',
      'M47,3.5 C51,4.4 54,5 58,6',
      'M44,8 C47,9 50,10 53,11',
      'M40,12 C42,13 44,14 47,15',
    ].map((d) => brush(d, 1.2, skin[2])),
    (
      [
        [60, -4],
        [58, 3],
        [54, 8],
        [48, 12],
      ] as const
    ).map(([x, y]) => glow(x, y, 4.5, 3, ALTA, 0.8)),
    anklet,
  );

/** A foot seen from the front: ankle at the origin, toes down, big toe towards +x. */
export const frontFoot = (
  skin: Material,
  anklet: Markup = beads('M-14,10 C-6,17 6,17 14,10', 3.4) + band('M-14,4 C-6,10 6,10 14,4', 5, RUBY),
): string =>
  join(
    form(
      [tube('M0,-14 L0,8', [12, 12]), 'M-12,2 C-14,14 -22,24 -22,34 L16,40 C18,28 14,14 12,2 Z'],
      skin,
      7,
      1.2,
    ),
    (
      [
        [-19, 33, 3.2],
        [-13, 36.5, 3.5],
        [-6.2, 39, 3.8],
        [1.2, 41, 4],
        [10.4, 41, 5.4],
      ] as const
    ).map(
      ([x, y, r]) =>
        shape(
          `M${x - r},${y - 6} L${x - r},${y} C${x - r},${y + r * 1.5} ${x + r},${y + r * 1.5} ${x + r},${y} L${x + r},${y - 6}`,
          skin[0],
          skin[2],
          1,
        ) + glow(x, y + 1, r, r, ALTA, 0.8),
    ),
    anklet,
  );
