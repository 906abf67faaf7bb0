// What a figure sits or stands on.
import { sym } from '../draw/curves';
import { band, beads, gem, GILT, leafGem } from '../draw/goldwork';
import { join, lerp, times } from '../draw/lists';
import { form, oval, shape } from '../draw/marks';
import { along } from '../draw/patterns';
import { at, both } from '../draw/placement';
import { CLOTH, EMERALD, GOLD_LIGHT, GOLD_LINE, type Material } from '../palette';
import { lotusPetal, type PetalColours, PINK } from '../things/lotus';

/** A double lotus. y is the surface that carries the figure; it reaches 92 units below. */
export function lotusSeat(y: number, colours: PetalColours = PINK, size = 1): string {
  const row = (count: number, draw: (u: number) => string): string[] =>
    times(count, (_, t) => 2 * t - 1)
      .sort((a, b) => Math.abs(b) - Math.abs(a))
      .map(draw);
  return at(
    0,
    y,
    [
      row(9, (u) => at(u * 128, 48, lotusPetal(22, lerp(46, 66, u * u), colours), { turn: 180 - u * 56 })),
      row(10, (u) => at(u * 168, 34 - 12 * u * u, lotusPetal(24, 74, colours), { turn: u * 52 })),
      oval(0, 0, 184, 24, GILT, GOLD_LINE),
      row(8, (u) =>
        at(u * 146, 62 - 14 * u * u, lotusPetal(26, lerp(54, 72, u * u), colours), { turn: u * 64 }),
      ),
      row(7, (u) =>
        at(u * 122, 68 - 8 * u * u, lotusPetal(24, lerp(48, 56, u * u), colours), { turn: u * 56 }),
      ),
    ],
    { size },
  );
}

/** The long cushion behind a seated figure. */
export const bolster = (y: number, cloth: Material): string =>
  at(0, y, [
    form([sym('M0,-44 L186,-44 C226,-44 226,44 186,44 L0,44')], cloth, 26),
    both(
      band('M184,-43 C198,-20 198,20 184,43', 9, EMERALD),
      beads('M172,-42 C186,-20 186,20 172,42', 3.4, GOLD_LIGHT),
      at(217, 0, [at(0, 4, leafGem(6, 28), { turn: 180 }), gem(0, 0, 5)]),
    ),
  ]);

/** A gold platform from pillar to pillar, for shrine() scenery. Its floor runs from `back` to `front`. */
export const dais = (back: number, front: number): string =>
  join(
    shape(`M-256,${back} L256,${back} L256,748 L-256,748 Z`, CLOTH.rose[2]),
    shape(`M-256,${back} L256,${back} L256,${front} L-256,${front} Z`, GILT, GOLD_LINE),
    along(`M-240,${front + 4} L240,${front + 4}`, 20, lotusPetal(11, 27), { turn: 180 }),
    band(`M-256,${front} L256,${front}`, 7, EMERALD),
  );
