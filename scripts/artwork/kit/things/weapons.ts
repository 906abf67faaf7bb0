// Weapons stand on x = 0, ready for holdingHand().
import { sym } from '../draw/curves';
import { band, gem, gilt, leafGem } from '../draw/goldwork';
import { join } from '../draw/lists';
import { line, shape } from '../draw/marks';
import { at, both } from '../draw/placement';
import { CLOTH, EMERALD, GOLD_LINE, RUBY } from '../palette';

/** Ankusha, the elephant goad. */
export const goad = (): string =>
  join(
    band('M0,-6 L0,-104', 5),
    gilt(
      'M2,-104 C-14,-122 -38,-112 -35,-90 C-34,-82 -29,-77 -24,-74 C-28,-86 -25,-98 -16,-99 C-10,-99 -4,-95 2,-92 Z',
      1.3,
    ),
    at(0, -106, leafGem(10, 40)),
    gem(0, -100, 5.5, EMERALD),
    gem(0, -72, 3.4),
  );

/** Pasha, the noose. */
export function noose(): string {
  const rope = 'M0,-72 C-34,-92 -24,-132 0,-132 C24,-132 34,-92 0,-72';
  return join(
    band('M0,-6 L0,-72', 5),
    band(rope, 7, RUBY),
    at(0, -135, leafGem(6, 16)),
    gem(0, -72, 5.5, EMERALD),
  );
}

export const trident = (length: number): string =>
  join(
    band(`M0,${length} L0,-96`, 5.5),
    shape('M0,-80 C14,-84 24,-72 38,-76 C32,-66 28,-62 34,-52 C20,-54 12,-68 0,-70 Z', RUBY, CLOTH.red[2]),
    both(
      gilt(
        'M0,-90 C22,-90 36,-102 33,-122 C31,-136 27,-144 35,-160 C20,-150 18,-136 21,-123 C23,-108 14,-102 0,-102 Z',
        1.2,
      ),
    ),
    gilt(sym('M0,-180 C3,-164 10,-154 9,-143 C7,-132 3,-124 4,-98 L0,-98'), 1.2),
    line('M0,-168 L0,-112', GOLD_LINE, 0.8),
    gem(0, -95, 5.5),
  );
