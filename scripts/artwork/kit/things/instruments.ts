// Musical instruments.
import { sym } from '../draw/curves';
import { vertical } from '../draw/definitions';
import { band, beads, gem, leafGem } from '../draw/goldwork';
import { join, times } from '../draw/lists';
import { dot, line, oval, shape } from '../draw/marks';
import { at } from '../draw/placement';
import { GOLD_LINE, IVORY, RUBY } from '../palette';

/** Damaru, the hourglass drum, gripped at its waist. */
export function damaru(): string {
  const cone = join(
    shape(sym('M0,-30 L25,-30 C24,-14 12,-6 6,0 L0,0'), vertical([0, '#c8452a'], [1, '#6d1a10']), '#34160a'),
    [-20, -9, 9, 20].map((x) => line(`M${x},-29 L${x / 5},0`, IVORY, 1)),
    band('M-24,-29 L24,-29', 4),
    oval(0, -33, 25, 4.5, IVORY, GOLD_LINE),
  );
  return join(
    band('M0,-8 L0,-60', 4),
    at(0, -86, [
      at(0, 0, cone, { turn: 90 }),
      at(0, 0, cone, { turn: -90 }),
      line('M0,0 C-2,-22 2,-36 14,-40', IVORY, 1.4),
      gem(14, -40, 2.6),
      band('M0,26 L0,-7', 5, RUBY),
    ]),
  );
}

/** A transverse flute running from the origin towards -x. */
export const flute = (length: number): string =>
  join(
    band(`M0,0 L${-length},0`, 5.5),
    times(6, (i) => dot(-128 - i * 13, 0, 1.4, GOLD_LINE)),
    [-6, 8 - length].map((x) => line(`M${x},-2.4 L${x},2.4`, RUBY, 3)),
    beads(`M${8 - length},6 L${8 - length},26`, 3.4),
    at(8 - length, 26, leafGem(5, 16), { turn: 180 }),
  );
