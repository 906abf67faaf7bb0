// Torsos and their modelling.
import { sym } from '../draw/curves';
import { join } from '../draw/lists';
import { brush, glow } from '../draw/marks';
import { both, fade } from '../draw/placement';
import type { Material } from '../palette';

/** Seated torsos, from the neck (y 315) to the hips (y 570). */
export const TORSO = {
  male: sym(
    'M0,315 L25,315 C25,332 25,344 31,350 C44,359 62,361 80,365 C98,384 80,418 71,438 C62,464 51,480 51,500 C52,520 66,536 70,570 L0,570',
  ),
  female: sym(
    'M0,315 L21,315 C21,334 21,345 27,351 C40,360 56,363 70,368 C84,386 70,404 68,424 C66,450 44,466 43,492 C43,514 68,532 74,570 L0,570',
  ),
  full: sym(
    'M0,315 L40,315 C42,344 62,356 88,364 C104,390 84,416 76,440 C80,464 99,486 98,520 C97,562 54,584 0,584',
  ),
};

/** Shadow under the chin, and the conch lines of the throat. */
export const throat = ([, shadow, lineColour]: Material): string =>
  join(glow(0, 340, 26, 17, shadow, 1), fade(0.4, brush('M-18,348 C-8,355 8,355 18,348', 1.2, lineColour)));

export const chest = ([, shadow, lineColour]: Material): string =>
  join(
    both(
      glow(36, 442, 30, 9, shadow, 0.6),
      fade(0.55, brush('M10,431 C24,444 50,443 65,424', 1.7, lineColour)),
    ),
    glow(0, 470, 7, 44, shadow, 0.4),
    brush('M-5,508 C-3,514 3,514 5,508', 2, lineColour),
  );
