// The four-armed standing form that Vishnu and Dhanvantari share: discus and conch above.
import { beads, gem, gilt, petal } from '../draw/goldwork';
import { join, type Markup } from '../draw/lists';
import { glow, shape } from '../draw/marks';
import { around } from '../draw/patterns';
import { at } from '../draw/placement';
import { type Arm, rearArm } from '../figure/arms';
import { maleBody } from '../figure/bodies';
import { longGarland, sacredThread, standingDhoti, stole } from '../figure/dress';
import { longHair } from '../figure/hair';
import { holdingHand } from '../figure/hands';
import { belt, collar, loop } from '../figure/jewels';
import { onNeck } from '../figure/posture';
import { CLOTH, GOLD_LIGHT, GOLD_LINE, IVORY, type Material, SKIN } from '../palette';
import { conch } from '../things/instruments';
import { discus } from '../things/weapons';

export interface VishnuForm {
  right: Arm;
  left: Arm;
  head: Markup;
  trim: Material;
  flowers: string[];
}

/** The upper pair of arms: the discus in the right hand and the conch in the left. */
export function discusAndConch(skin: Material): string {
  const raised = (side: 1 | -1, held: string): string =>
    rearArm(
      skin,
      [
        [side * 72, 388],
        [side * 162, 428],
        [side * 212, 366],
      ],
      { art: holdingHand(skin, held), turn: side * 4, flip: side > 0 },
      { girth: 0.94 },
    );
  return raised(-1, discus()) + raised(1, conch());
}

export function vishnuForm({ right, left, head, trim, flowers }: VishnuForm): string {
  const skin = SKIN.blue;
  const shrivatsa = at(-33, 424, around(3, 0, shape(petal(2.6, 8), GOLD_LIGHT, GOLD_LINE, 0.5)));
  const kaustubha = at(0, 438, [
    glow(0, 0, 26, 26, IVORY, 0.7),
    around(10, 9, gilt(petal(4, 10), 0.6)),
    gem(0, 0, 8),
  ]);
  return join(
    stole(trim),
    onNeck(longHair()),
    discusAndConch(skin),
    maleBody(skin, [right, left]),
    sacredThread(skin),
    standingDhoti(skin, CLOTH.yellow, trim),
    belt(61, 528),
    beads(loop(30, 362, 432), 4, GOLD_LIGHT),
    collar(),
    shrivatsa,
    kaustubha,
    longGarland(flowers),
    onNeck(head),
  );
}
