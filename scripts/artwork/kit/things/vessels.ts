// Pots and bowls, large enough to be a picture's subject. Each stands on the origin.
import { sym } from '../draw/curves';
import { stamp } from '../draw/definitions';
import { band, beads, gem, leafGem } from '../draw/goldwork';
import { join, type Markup } from '../draw/lists';
import { form, glow, oval } from '../draw/marks';
import { along } from '../draw/patterns';
import { at } from '../draw/placement';
import { girdle, globe, turned } from '../draw/solids';
import { tube } from '../draw/tubes';
import { EMERALD, GOLD_LIGHT, GOLD_LINE, type Material, RUBY } from '../palette';

export const COPPER: Material = ['#fcb584', '#b8501e', '#56200a'];
export const CLAY: Material = ['#e8884a', '#a03e16', '#4c1a08'];

/** A round pot, 300 wide, with its mouth at y = -262. `inside` is the colour seen in the mouth. */
export const urn = (material: Material, inside = material[2]): string =>
  join(
    turned(sym('M0,-26 L54,-26 C56,-14 70,-12 76,-4 C50,5 20,5 0,5'), material),
    turned(sym('M0,-262 L86,-262 C82,-246 58,-246 56,-210 L0,-210'), material),
    globe(
      sym('M0,-212 L56,-218 C60,-206 72,-200 88,-192 C140,-168 158,-130 150,-96 C142,-50 96,-12 0,-12'),
      material,
    ),
    glow(-58, -150, 44, 34, '#fffbe8', 0.7),
    oval(0, -262, 88, 14, material[0], material[2], 1.5),
    oval(0, -262, 76, 9, inside, material[2]),
  );

/** The urn, chased with petals and girdled with gems. */
export const jewelledUrn = (material: Material, inside?: string): string =>
  join(
    urn(material, inside),
    along(girdle(62, -207, 16), 17, (_, t) => at(0, 0, leafGem(9, 38, EMERALD), { turn: 202 - t * 44 })),
    band(girdle(62, -209, 16), 8, RUBY),
    along(girdle(84, -34, 22), 20, (_, t) => at(0, 0, leafGem(10, 36), { turn: t * 84 - 42 })),
    beads(girdle(84, -34, 22), 5, GOLD_LIGHT),
    band(girdle(147, -122), 24),
    along(girdle(140, -120), 19, (i) => stamp(gem(0, 0, 5.6, i % 2 ? RUBY : EMERALD))),
    beads(girdle(146, -139), 5),
    beads(girdle(149, -105), 5),
  );

/** A footed bowl, 100 wide. Its rim is at y = -36, and `contents` stand on the rim's centre. */
export const bowl = (contents: Markup, inside = GOLD_LINE): string =>
  join(
    turned(sym('M0,-12 L16,-12 L26,0 L0,2')),
    oval(0, -36, 50, 11, inside, GOLD_LIGHT, 3),
    at(0, -36, contents),
    globe(sym('M0,-27 C20,-27 42,-29 50,-36 C48,-16 26,-6 0,-6')),
    band(girdle(49, -35, 12), 5, RUBY),
  );

/** An ascetic's spouted water pot. The top of its handle is at y = -128. */
export const kamandalu = (material: Material = COPPER): string =>
  join(
    band('M-24,-74 C-40,-146 40,-146 24,-74', 5),
    form([tube('M30,-34 C54,-36 48,-62 66,-70', [9, 6, 4])], material, 5, 1),
    at(0, 0, urn(material), { size: 0.29 }),
    band(girdle(42, -36), 6, RUBY),
  );
