// Cobras.
import { sample, sym, trace } from '../draw/curves';
import { dotted, gem } from '../draw/goldwork';
import { join, times } from '../draw/lists';
import { brush, dot, form, line, shape } from '../draw/marks';
import { along } from '../draw/patterns';
import { both, fade } from '../draw/placement';
import { flank, type Radii, tube } from '../draw/tubes';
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
    both(dotted('M13,-52 C19,-44 17,-32 9,-20', 1.5, '#f6e3a8', 4)),
    form(
      [sym('M0,-63 C6,-63 10,-60 9.5,-55 C8.5,-50 5,-47 3.4,-43 C2.4,-41.6 1,-41.4 0,-41.4')],
      scales,
      3,
      0.7,
    ),
    both(
      shape('M3.4,-52.4 C4.4,-55 7,-55.2 8.6,-53.6 C7.6,-51.4 5,-51.2 3.4,-52.4 Z', '#f6d870', INK, 0.5),
      dot(5.9, -53.2, 1.4, INK),
      dot(1.4, -44, 0.45, scales[2]),
    ),
    gem(0, -63, 2.4),
  );

export const snakeBody = (spine: string, radii: Radii, scales: Material = SNAKE): string =>
  form([tube(spine, radii)], scales, 5, 1.1) +
  fade(
    0.7,
    sample(spine, 7).map((p) => dot(p.x, p.y, 1.3, '#f6e3a8')),
  );

export const snakeScale = (): string => line('M2,-4.5 C-4,-3 -4,3 2,4.5', SNAKE[1], 1.1);

/** The near side of one coil, w to each side of the centre line. */
export function coil(w: number, y: number): string {
  const spine = `M${-w},${y - 20} C${-w * 0.7},${y + 6} ${w * 0.7},${y + 6} ${w},${y - 20}`;
  const radii = [16, 21, 22, 21, 16];
  const row = (k: number): string => trace(flank(spine, radii, k));
  return join(
    form([tube(spine, radii)], SNAKE, 14),
    [-0.55, -0.1, 0.3].map((k) => along(row(k), 9, snakeScale())),
    line(row(0.76), '#f6e3a8', 7),
    dotted(row(0.76), 2, '#8a6a2c', 7),
  );
}
