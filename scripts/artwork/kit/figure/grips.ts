// Hands that grasp or make a sign. As in hands.ts, each is a right hand with the wrist at the origin.
import { join, type Markup } from '../draw/lists';
import { brush, form, glow } from '../draw/marks';
import { at, both } from '../draw/placement';
import { outline } from '../draw/polygons';
import { tube } from '../draw/tubes';
import { arm, type ArmStyle, type Hand } from './arms';
import { limbOver } from './bodies';
import { ALTA, finger, holdingHand } from './hands';
import { TORSO } from './torsos';
import type { Material } from '../palette';

const curled = (skin: Material, x: number, top: number): string =>
  form(
    [tube(`M${x},${top} C${x + 0.6},${top + 6} ${x + 0.6},${top + 12} ${x},${top + 19}`, [4.4, 4.3, 3.5])],
    skin,
    2,
    0.7,
  ) + glow(x, top + 19, 3, 3.6, ALTA, 0.8);

const PALM = 'M-9,5 C-10,-4 -17,-12 -16,-38 L15,-40 C17,-22 15,-8 9,5 Z';

/** Fingers closed round a shaft that crosses the palm at y = -32. */
const fist = (skin: Material, held: Markup): string =>
  join(
    form([PALM], skin, 4, 1.1),
    glow(0, -22, 14, 9, skin[2], 0.35),
    held,
    curled(skin, -12.5, -40),
    curled(skin, -4.4, -43),
    curled(skin, 3.8, -44),
    curled(skin, 12, -43),
    form([tube('M9,-12 C17,-17 21,-25 20,-37', [6, 5, 3.4])], skin, 2.5, 0.8),
    glow(7, -9, 7, 8, skin[0], 1),
  );

/**
 * A hand turned by `turn` that keeps what it holds upright, or `lean` degrees from it.
 * A forearm near the horizontal takes the shaft across the palm, and any other along it.
 */
export function grip(skin: Material, held: Markup, pose: Omit<Hand, 'art'> & { lean?: number }): Hand {
  const { turn, flip, lean = 0 } = pose;
  const righted = at(0, -32, at(0, 32, held), { turn: flip ? turn - lean : lean - turn });
  const crosswise = Math.abs(turn) > 45 && Math.abs(turn) < 135;
  return { ...pose, art: (crosswise ? fist : holdingHand)(skin, righted) };
}

/** A closed hand with the little finger raised; its tip is at (-16, -66). */
export const littleFingerHand = (skin: Material): string =>
  join(
    form([PALM, finger('M-12,-34 C-13,-44 -15,-54 -16,-64', 4.2)], skin, 4, 1.1),
    glow(-16, -62, 3.4, 4.4, ALTA, 0.85),
    curled(skin, -3.6, -43),
    curled(skin, 4.4, -44),
    curled(skin, 12.4, -43),
    form([tube('M12,-12 C19,-19 16,-26 5,-28', [6, 4.8, 3.4])], skin, 2.5, 0.8),
  );

/** Anjali: both palms joined, seen from the front, with the wrists at (±12, 0). */
const joinedPalms = (skin: Material): string =>
  both(
    form(['M0.6,-66 C6,-66 9,-56 12,-44 C16,-30 18,-16 22,-4 L10,8 C4,4 0.6,0 0.6,-8 Z'], skin, 4, 1.1),
    ['M4,-62 C5,-52 6,-44 7,-36', 'M7.4,-56 C9,-48 10,-42 11,-34'].map((d) => brush(d, 1, skin[2])),
    form([tube('M6,-8 C5,-16 4,-24 4,-34', [5, 4, 3])], skin, 2, 0.6),
    glow(3, -61, 3, 5, ALTA, 0.8),
  );

/** Both arms of a figure that prays, painted over its torso. */
export function prayingArms(skin: Material, style: ArmStyle = {}): string {
  const { parts, dress, fore } = arm(
    [
      [78, 390],
      [102, 496],
      [20, 470],
    ],
    { art: '', turn: -52 },
    style,
  );
  return (
    both(limbOver(skin, parts[0], [outline(TORSO.male)]), dress, limbOver(skin, parts[1], [parts[0]]), fore) +
    at(0, 462, joinedPalms(skin), { size: 1.15 })
  );
}
