// The frontal face. Origin between the eyes; half-width 51, hairline -46, chin 68.
// A change of two units alters the expression, so vary the features in small steps.
import { sym } from '../draw/curves';
import { join, round } from '../draw/lists';
import { brush, form, glow, shape } from '../draw/marks';
import { at, both, fade, stretch } from '../draw/placement';
import { eye, type EyeStyle } from './eye';
import { INK, type Material } from '../palette';

export interface Features {
  /** Units added to each side of the jaw: -4 is heart-shaped, 6 square. */
  jaw?: number;
  /** Units added to each cheek. */
  cheek?: number;
  /** Units added to the length of the chin; a youthful face has less. */
  chin?: number;
  eyes?: EyeStyle;
  /** `width` is a scale; `drop` lengthens the nose, in units. */
  nose?: { width?: number; drop?: number };
  /** `width` and `fullness` are scales; `smile` lifts the corners, in units. */
  mouth?: { width?: number; fullness?: number; smile?: number };
  lips?: string;
  blush?: string;
  /** The weight of a curled moustache. */
  moustache?: number;
  /** From 0 to 1: how deeply the brow and cheeks are lined. */
  age?: number;
}

export const ears = (skin: Material): string =>
  both(
    form(['M46,-10 C54,-20 61,-14 59,0 C58,10 56,16 56,26 C55,33 47,33 46,24 Z'], skin, 4, 1.1),
    brush('M52,-8 C57,-10 56,2 52,10', 1.3, skin[2]),
  );

function nose([light, shadow, lineColour]: Material, { width = 1, drop = 0 } = {}): string {
  const parts = [
    both(
      glow(8, 12, 5.5, 22, shadow, 0.7),
      fade(0.45, brush('M8,-14 C4,-5 4,10 6.5,22', 0.9, lineColour)),
      brush('M7,21.5 C12,25 11.5,30.5 6.5,30.5', 1.3, lineColour),
    ),
    glow(0, 33, 9, 4, shadow, 0.9),
    glow(0, 22, 4, 10, light, 0.9),
    brush('M-8,29.5 C-4,27.5 -3.5,32 0,32 C3.5,32 4,27.5 8,29.5', 1.6, lineColour),
  ];
  return at(0, drop, stretch(width, 1, parts));
}

/** A closed smile, with the line between the lips at y = 44. */
function mouth(shadow: string, lips: string, { width = 1, fullness = 1, smile = 0 } = {}): string {
  const y = (level: number): number => round(44 + (level - 44) * fullness);
  const corner = 38.6 - smile;
  return stretch(
    width,
    1,
    glow(0, y(54.5), 11, 4.5, shadow, 0.9),
    shape(
      sym(
        `M0,${y(41)} C2,${y(39.2)} 4,${y(39.2)} 6,${y(40.1)} C9,${y(41.2)} 13,41.2 16,${corner + 1.6} C12.5,${y(46.6)} 7,${y(50.6)} 0,${y(50.6)}`,
      ),
      lips,
    ),
    glow(0, y(47.8), 7, 2.2, '#ffd0c0', 0.6),
    brush(
      `M-18.5,${corner} C-12,44.4 -6,43.6 -3,44.4 C-1,45.1 1,45.1 3,44.4 C6,43.6 12,44.4 18.5,${corner}`,
      1.5,
      '#5c1016',
    ),
    both(glow(18.5, corner, 4, 4, shadow, 0.9)),
  );
}

const ageLines = (colour: string): string =>
  join(
    both(brush('M13,25 C20,29 24,35 24,44', 1.2, colour), brush('M15,11 C22,15 33,14 40,8', 1, colour)),
    [-30, -35].map((y) => brush(`M-28,${y} C-12,${y - 4} 12,${y - 4} 28,${y}`, 1.1, colour)),
  );

export function face(skin: Material, features: Features = {}): string {
  const {
    jaw = 0,
    cheek = 0,
    chin = 0,
    lips = '#cf3a3c',
    blush = '#ee6a55',
    moustache = 0,
    age = 0,
  } = features;
  const head = sym(
    `M0,-62 C30,-62 50,-46 51,-12 C${53 + cheek},12 ${49 + cheek + jaw / 2},34 ${35 + jaw},${50 + chin / 2} C${25 + jaw},${61 + chin} ${13 + jaw},${68 + chin} 0,${68 + chin}`,
  );
  return join(
    ears(skin),
    form([head], skin, 13, 1.2),
    both(glow(29, 26, 19, 16, blush, 0.36)),
    nose(skin, features.nose),
    both(eye(skin, features.eyes)),
    age > 0 && fade(age * 0.6, ageLines(skin[2])),
    at(0, chin / 2, [
      mouth(skin[1], lips, features.mouth),
      moustache > 0 && both(brush('M0.5,35.5 C8,34 14,39.5 22,38.5 C28,37.5 31,34 31,29', moustache, INK)),
    ]),
  );
}
