// Torsos joined to their two front arms. Draw each arm's `fore` afterwards, over the jewels.
import { distance, type Point, trace } from '../draw/curves';
import { join, nth } from '../draw/lists';
import { form, line } from '../draw/marks';
import { contains } from '../draw/polygons';
import type { Arm, ArmStyle } from './arms';
import { blouse } from './dress';
import { chest, throat, TORSO } from './torsos';
import type { Material } from '../palette';

export const maleBody = (skin: Material, arms: Arm[], torso = TORSO.male): string =>
  join(
    form([torso, ...arms.flatMap((a) => a.parts)], skin, 15),
    throat(skin),
    chest(skin),
    arms.map((a) => a.dress),
  );

export const femaleBody = (skin: Material, arms: Arm[], bodice: Material): string =>
  join(
    form([TORSO.female, ...arms.flatMap((a) => a.parts)], skin),
    throat(skin),
    blouse(bodice),
    arms.map((a) => a.dress),
  );

/** A limb painted over the parts it grows from. Its outline stops at them, so the joint shows no seam. */
export function limbOver(skin: Material, limb: Point[], roots: Point[][]): string {
  const edge = limb.filter((p) => !roots.some((root) => contains(root, p)));
  const strokes = edge
    .slice(1)
    .map((p, i) => distance(p, nth(edge, i)) < 8 && line(trace([nth(edge, i), p]), skin[2], 1.4));
  return form([limb], skin, 10, 0) + join(strokes);
}

/** A forearm that crosses the body, painted again on top of it. */
export const crossing = (skin: Material, { parts, fore }: Arm): string =>
  limbOver(skin, parts[1], [parts[0]]) + fore;

/** A woman's arms, in short sleeves. */
export const sleeved = (sleeve: Material): ArmStyle => ({ girth: 0.86, sleeve, handSize: 0.98 });
