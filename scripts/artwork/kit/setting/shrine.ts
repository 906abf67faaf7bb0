// The niche, prabhavali arch and plinth that every picture shares, and the halo.
import { sym } from '../draw/curves';
import { radial, stamp, vertical } from '../draw/definitions';
import { band, beads, dotted, gem, gilt, GILT, leafGem, petal, rosette } from '../draw/goldwork';
import { join, type Markup } from '../draw/lists';
import { brush, dot, glow, line, oval, shape } from '../draw/marks';
import { along, around, scatter } from '../draw/patterns';
import { at, both, fade } from '../draw/placement';
import { EMERALD, GOLD, GOLD_LIGHT, GOLD_LINE, type Ground, IVORY, RUBY } from '../palette';

const ARCH = 'M0,42 C40,66 120,58 188,112 C244,156 266,220 266,300';

const box = (x: number, y: number, w: number, h: number): string => `M${x},${y}h${w}v${h}h${-w}z`;

/** Wall, glowing niche, optional scenery, then the gold arch, pillars and plinth. */
export function shrine([centre, rim, wall]: Ground, scenery?: Markup): string {
  const flame = gilt('M-8,0 C-11,-9 -3,-13 -2,-22 C6,-17 11,-8 8,0 Z', 0.9) + shape(petal(3, 11), RUBY);
  const capital =
    gilt(sym('M0,-14 L22,-14 L22,-7 C14,-5 13,-2 18,2 C21,7 14,10 12,14 L0,14')) + gem(0, 1, 4.5, EMERALD);
  const vine = join(
    brush('M283,150 C288,110 262,104 268,70 C272,44 250,22 214,30 C186,36 170,18 128,22', 2.6, GOLD),
    along('M283,140 C288,110 262,104 268,70 C272,44 250,22 214,30 C186,36 170,18 134,22', 19, (i) =>
      at(0, 0, stamp(shape(petal(4.5, 17), GOLD)), { turn: i % 2 ? 48 : 132 }),
    ),
    at(236, 66, [around(8, 6, gilt(petal(7, 17), 0.7)), gem(0, 0, 5.5)]),
  );
  return join(
    shape(box(-300, 0, 600, 800), wall),
    both(scatter('M20,0 L300,0 L300,300 L270,200 L190,90 L100,50 Z', 15, dot(0, 0, 1, GOLD), 5)),
    shape(sym(ARCH + ' L266,760 L0,760'), rim),
    oval(0, 390, 264, 345, radial([0, centre], [0.45, centre, 0.8], [1, centre, 0])),
    scenery,
    both(
      vine,
      along('M30,46 C76,56 128,52 194,104 C250,150 275,212 275,280', 19, flame),
      band(ARCH, 21),
      line(ARCH, GOLD_LINE, 11),
      line(ARCH, '#b8860f', 9),
      along(ARCH, 17, (i) => stamp(gem(0, 0, 3.6, i % 2 ? RUBY : EMERALD))),
      beads('M0,59 C40,81 114,74 178,124 C230,166 251,224 251,292', 4, GOLD_LIGHT),
      band('M266,300 L266,745', 21),
      line('M266,310 L266,745', '#8f1219', 9),
      dotted('M266,326 L266,745', 4.5, GOLD_LIGHT, 11),
      [300, 736].map((y) => at(266, y, capital)),
    ),
    at(0, 52, [
      [-72, 72, -38, 38].map((turn) => at(0, 0, leafGem(9, 36, EMERALD), { turn })),
      leafGem(12, 46),
      rosette(12),
    ]),
    shape(box(-300, 748, 600, 52), vertical([0, '#e8b82e'], [1, '#a86f0c'])),
    shape(box(-300, 760, 600, 28), '#5e0f15', GOLD_LINE),
    along('M-286,786 L286,786', 22, leafGem(10, 24, EMERALD)),
    line('M-300,748 L300,748', GOLD_LINE, 1.5),
    dotted('M-296,754 L300,754', 4.5, '#fdeba0'),
    dotted('M-296,794 L300,794', 4, GOLD_LIGHT),
    // The keyline holds the picture's edge on a dark card.
    line(box(-298.5, 1.5, 597, 797), GOLD, 3),
  );
}

/** The disc is coloured, not gold, so a gold crown and dark hair both stand clear of it. */
export function halo(
  x: number,
  y: number,
  radius: number,
  [inner, outer]: readonly [string, string],
): string {
  return at(
    x,
    y,
    [
      glow(0, 0, 175, 175, GOLD_LIGHT, 0.5),
      around(44, 106, gilt(petal(7, 19), 0.8)),
      dot(0, 0, 108, GILT, GOLD_LINE),
      around(72, 102.5, dot(0, 0, 2.4, IVORY, GOLD_LINE, 0.5)),
      dot(0, 0, 97, radial([0.4, inner], [1, outer]), GOLD_LINE),
      fade(0.45, around(48, 50, shape('M-0.4,-44 L0.4,-44 L1.6,0 L-1.6,0 Z', GOLD_LIGHT))),
    ],
    { size: radius / 108 },
  );
}
