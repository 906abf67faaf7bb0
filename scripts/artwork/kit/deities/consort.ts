// A two-armed goddess in a sari, who stands or sits beside her lord.
import { join, type Markup } from '../draw/lists';
import { line } from '../draw/marks';
import { at } from '../draw/placement';
import type { Arm } from '../figure/arms';
import { femaleBody } from '../figure/bodies';
import { earrings } from '../figure/crowns';
import { pallu, veil } from '../figure/dress';
import { face, type Features } from '../figure/face';
import { hairline, longHair } from '../figure/hair';
import { belt, collar, FLOWER, garland, necklace } from '../figure/jewels';
import { onNeck } from '../figure/posture';
import { bindi } from '../figure/tilaks';
import { type Material, RUBY } from '../palette';

export interface Consort {
  skin: Material;
  sari: Material;
  bodice: Material;
  /** Left out when the picture draws the veil itself, behind another figure. */
  veilCloth?: Material;
  arms: Arm[];
  /** The sari below the waist, seated or standing. */
  legs: Markup;
  features: Features;
  /** Degrees by which the head inclines. */
  tilt: number;
  headdress: Markup;
}

export function consort({
  skin,
  sari,
  bodice,
  veilCloth,
  arms,
  legs,
  features,
  tilt,
  headdress,
}: Consort): string {
  const { jasmine, rose } = FLOWER;
  const sindoor = line('M0,-45 L0,-62', RUBY, 3.4);
  return join(
    veilCloth && veil(veilCloth),
    onNeck(longHair(), tilt),
    femaleBody(skin, arms, bodice),
    legs,
    pallu(sari),
    belt(62, 528),
    collar(),
    necklace(432),
    garland(
      'M-52,364 C-70,420 -72,480 -56,536 C-38,582 38,582 56,536 C72,480 70,420 52,364',
      [jasmine, jasmine, rose],
      0.86,
    ),
    arms.map((side) => side.fore),
    onNeck(
      [face(skin, features), hairline(), sindoor, bindi(), earrings(), at(0, -8, headdress, { size: 0.96 })],
      tilt,
    ),
  );
}
