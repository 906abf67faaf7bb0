// Ganesha's mount.
import { beads } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, dot, form, oval, shape } from '../draw/marks';
import { at } from '../draw/placement';
import { tube } from '../draw/tubes';
import { INK, type Material, RUBY } from '../palette';
import { modak } from '../things/offerings';

/** Mushika, Ganesha's mouse, sitting up on the origin and offering a modak towards +x. */
export function mouse(): string {
  const fur: Material = ['#c3b4ab', '#7d6c68', '#33262a'];
  return join(
    brush('M-18,-6 C-44,-2 -46,-24 -36,-34 C-28,-44 -34,-54 -40,-56', 4, '#d9a49a'),
    form(
      [
        'M-20,-2 C-30,-22 -16,-44 -2,-52 C0,-66 12,-70 22,-66 C30,-64 38,-63 43,-61 C40,-53 28,-47 19,-45 C22,-30 20,-14 13,-6 L23,-3 L23,0 L-14,0 Z',
      ],
      fur,
      7,
      1.1,
    ),
    shape(
      'M-21,-26 C-17,-36 -11,-43 -5,-48 C2,-42 3,-30 -1,-21 C-8,-19 -16,-21 -21,-26 Z',
      RUBY,
      '#f7dc7a',
      2,
    ),
    oval(4, -68, 7.5, 9.5, '#e9b0a8', fur[2]),
    oval(25, -60, 2.3, 1.8, INK),
    dot(42.5, -61, 1.8, '#b04a50'),
    form([tube('M10,-36 C16,-29 24,-29 32,-33', [4.6, 3.4, 2.6])], fur, 2, 0.9),
    at(35, -35, modak(), { size: 0.7 }),
    beads('M-1,-51 C4,-45 12,-43 19,-44', 3, '#f7dc7a'),
  );
}
