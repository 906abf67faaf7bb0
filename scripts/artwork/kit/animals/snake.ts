// Cobras.
import { sample, sym } from '../draw/curves';
import { gem } from '../draw/goldwork';
import { join, times } from '../draw/lists';
import { brush, dot, form, oval, shape } from '../draw/marks';
import { both, fade } from '../draw/placement';
import { type Radii, tube } from '../draw/tubes';
import { INK, type Material } from '../palette';

export const SNAKE: Material = ['#5fae8c', '#1c5f52', '#08302a'];

/** A cobra's spread hood, rising from the origin. */
export const cobraHood = (scales: Material = SNAKE): string =>
  join(
    form([sym('M0,-62 C14,-62 24,-52 23,-38 C22,-24 8,-16 6.5,2 L0,2')], scales, 7, 1.1),
    shape(sym('M0,-50 C8,-50 11,-42 10,-34 C8,-24 4,-16 3.6,2 L0,2'), '#f6e3a8'),
    times(7, (i) => {
      const w = 9.5 - i * 1;
      return brush(
        `M${-w},${-38 + i * 5.6} C-2,${-35 + i * 5.6} 2,${-35 + i * 5.6} ${w},${-38 + i * 5.6}`,
        1.1,
        '#8a6a2c',
      );
    }),
    form([sym('M0,-64 C7,-64 10,-59 9,-54 C8,-48 4,-43 0,-43')], scales, 3, 0.8),
    both(oval(5, -54, 1.3, 1.8, INK)),
    gem(0, -65, 2.2),
  );

export const snakeBody = (spine: string, radii: Radii, scales: Material = SNAKE): string =>
  form([tube(spine, radii)], scales, 5, 1.1) +
  fade(
    0.7,
    sample(spine, 7).map((p) => dot(p.x, p.y, 1.3, '#f6e3a8')),
  );
