// Each is a RIGHT hand: wrist at the origin, fingers up, thumb towards +x. Flip it for the left.
import { type Point, sample } from '../draw/curves';
import { band } from '../draw/goldwork';
import { join, type Markup, nth } from '../draw/lists';
import { brush, dot, form, glow } from '../draw/marks';
import { around } from '../draw/patterns';
import { at } from '../draw/placement';
import { tube } from '../draw/tubes';
import type { Material } from '../palette';

/** The red dye on fingertips, palms and soles. */
export const ALTA = '#d8402f';

export const finger = (spine: string, r = 4.3): Point[] => tube(spine, [r, r * 0.95, r * 0.82, r * 0.62]);

const tip = (spine: string): string => {
  const p = nth(sample(spine), -1);
  return glow(p.x, p.y + 0.5, 3.4, 4.4, ALTA, 0.85);
};

/** Open palm: abhaya when upright, varada when turned down. */
export function openHand(skin: Material): string {
  const fingers = [
    'M-12,-30 C-14,-39 -14.5,-47 -15,-55',
    'M-4.6,-33 C-6,-45 -6.6,-55 -7,-65',
    'M3,-34 C2.4,-46 1.4,-58 0.8,-69',
    'M10.6,-32 C10.6,-44 9.6,-54 8.6,-64',
  ];
  const thumb = 'M7,-11 C17,-17 19.5,-26 20,-32 C20.4,-36 21.4,-39 23,-42';
  return join(
    form(
      [
        'M-9,5 C-10,-4 -17,-10 -16.5,-32 L15,-34 C16,-20 16,-8 9,5 Z',
        ...fingers.map((d) => finger(d)),
        tube(thumb, [7.5, 5.6, 4.2, 2.8]),
      ],
      skin,
      3.5,
      1.1,
    ),
    [
      'M-8.6,-34 C-10,-42 -10.6,-50 -11,-58',
      'M-0.9,-36 C-1.8,-46 -2.6,-56 -3.2,-67',
      'M6.8,-36 C6.6,-46 5.6,-56 4.8,-66',
      'M14.8,-35 C15,-30 14.6,-26 13,-22',
    ].map((d) => brush(d, 1.2, skin[2])),
    [...fingers, thumb].map(tip),
    at(-1, -19, [dot(0, 0, 4.4, ALTA), around(8, 7.4, dot(0, 0, 1.3, ALTA))]),
  );
}

/** Fingers closed round an upright shaft. Draw what is held on the line x = 0. */
export function holdingHand(skin: Material, held: Markup): string {
  const fingers = [
    'M-13,-21 C-8,-23 -2,-22 4,-20',
    'M-14.5,-28.5 C-8,-31.5 0,-30.5 7.5,-27.5',
    'M-14.5,-36 C-8,-40 1,-39 9,-35.5',
    'M-12.5,-43.5 C-7,-49.5 1,-49.5 8,-45.5',
  ];
  const thumb = 'M4,-9 C13,-16 14.5,-26 13,-36 C12,-44 9,-50 8,-58';
  return join(
    form(
      ['M-9,5 C-9,-4 -16,-10 -16,-24 L-14,-44 L8,-42 C13,-28 13,-8 9,5 Z', tube(thumb, [7.5, 6, 4.6, 3.2])],
      skin,
      4,
      1.1,
    ),
    glow(2, -28, 10, 16, skin[2], 0.4),
    held,
    fingers.map((d) => form([tube(d, [4.2, 4.2, 3.8, 3.2])], skin, 2, 0.7) + tip(d)),
    tip(thumb),
  );
}

/** Kataka: thumb and forefinger pinch a stem while the other fingers fan. For flowers and light things. */
export function pinchingHand(skin: Material, held: Markup): string {
  const fan = [
    'M-12,-28 C-17,-37 -21,-45 -20,-57',
    'M-7,-32 C-11,-46 -11,-57 -4,-67',
    'M-1,-33 C-3,-48 0,-60 11,-66',
  ];
  const index = 'M5,-32 C4,-50 14,-60 21,-46';
  const thumb = 'M5,-10 C15,-16 20,-26 21,-40';
  return join(
    fan.map((d) => form([finger(d, 4.1)], skin, 2.5, 0.9) + tip(d)),
    form(
      [
        'M-9,5 C-9,-4 -16,-12 -16,-28 C-10,-36 2,-38 9,-34 C9,-26 15,-22 16,-18 C15,-8 10,-4 9,5 Z',
        finger(index),
        tube(thumb, [7, 5.4, 4.2, 2.9]),
      ],
      skin,
      3.5,
      1,
    ),
    // Re-cover the knuckle line so the fanned fingers grow out of the palm.
    fan.map((d) => {
      const p = nth(sample(d), 1);
      return glow(p.x, p.y, 5, 7, skin[0], 1) + dot(p.x, p.y, 3.1, skin[0]);
    }),
    at(21, -20, held, { turn: 4 }),
    form([tube('M18.5,-27 C20,-32 21,-36 21.5,-41', [4.4, 3.8, 3])], skin, 2, 0.6),
    glow(17.5, -24, 6, 8, skin[0], 1),
    [index, thumb].map(tip),
    dot(-2, -19, 3.6, ALTA),
  );
}

/** Palm up, fingers towards +x, carrying something at (26, -10). */
export const cuppedHand = (skin: Material, held: Markup): string =>
  join(
    at(26, -10, held),
    form([tube('M0,0 C10,5 20,6 30,5', [9, 10, 8]), finger('M28,7 C40,7 50,2 57,-9', 5)], skin, 4, 1.1),
    ['M26,4 C36,3 44,-1 49,-11', 'M22,2 C31,1 37,-3 41,-11'].map(
      (d) => form([finger(d, 4)], skin, 2.5, 0.8) + tip(d),
    ),
    form([tube('M4,-1 C12,-2 18,-5 22,-12', [6, 4.6, 3])], skin, 3, 0.8),
  );

/** The back of a hand whose fingers lie together and curl over a flute crossing y = -50. */
export function playingHand(skin: Material): string {
  const fingers = [
    'M-11.5,-28 C-15,-38 -18,-47 -17,-58',
    'M-4.5,-31 C-6,-44 -6,-54 -1,-61',
    'M3,-32 C2,-45 3,-55 8.5,-61',
    'M10,-30 C10.5,-42 12,-51 17.5,-56',
  ];
  return join(
    form([tube('M6,-10 C15,-18 19,-28 21,-40', [7, 5, 3.2])], skin, 3, 1),
    form(
      [
        'M-9,5 C-9,-4 -15,-12 -15.5,-29 C-8,-36 8,-36 14,-30 C15,-18 12,-8 9,5 Z',
        ...fingers.map((d) => finger(d, 4.2)),
      ],
      skin,
      3.5,
      1.1,
    ),
    [
      'M-8.4,-32 C-9,-36 -10,-40 -11,-45',
      'M-0.8,-35 C-1.6,-43 -1.4,-51 2,-59',
      'M6.6,-34 C6.4,-42 7.4,-50 11.4,-57',
    ].map((d) => brush(d, 1.3, skin[2])),
    fingers.map(tip),
    band('M-8.6,-40 L-2.4,-40.6', 2.4),
  );
}
