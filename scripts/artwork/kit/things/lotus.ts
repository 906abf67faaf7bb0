// Lotus petals and flowers.
import { sym } from '../draw/curves';
import { stamp, vertical } from '../draw/definitions';
import { petal } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, line, shape } from '../draw/marks';
import { at, both, fade } from '../draw/placement';

export type PetalColours = readonly [tip: string, middle: string, base: string, outline: string];

export const PINK: PetalColours = ['#d8366a', '#f594ae', '#ffe9e6', '#8c1a40'];

export const WHITE: PetalColours = ['#e7b98a', '#fbeedc', '#e6ecf2', '#8a6a44'];

export const lotusPetal = (w: number, h: number, [tip, middle, base, rim]: PetalColours = PINK): string =>
  stamp(
    shape(petal(w, h), vertical([0, tip], [0.42, middle], [1, base]), rim, 1),
    fade(
      0.4,
      [-1, 0, 1].map((k) =>
        brush(
          `M${k * w * 0.2},${-h * 0.1} C${k * w * 0.6},${-h * 0.3} ${k * w * 0.5},${-h * 0.55} 0,${-h * 0.85}`,
          1.1,
          tip,
        ),
      ),
    ),
  );

export const lotusBloom = (colours: PetalColours = PINK): string =>
  join(
    (
      [
        [96, 38],
        [66, 46],
        [20, 56],
        [42, 48],
      ] as const
    ).map(([turn, h]) => both(at(0, 0, lotusPetal(13, h, colours), { turn }))),
    lotusPetal(15, 50, colours),
    shape(sym('M0,-5 L12,-4 C9,4 4,6 0,7'), '#2f9a5c', '#0a4028'),
  );

export const lotus = (colours?: PetalColours): string =>
  join(
    line('M8,2 C0,-16 -1,-40 0,-66', '#0a4028', 5),
    line('M8,2 C0,-16 -1,-40 0,-66', '#5cc07c', 3.2),
    at(0, -66, lotusBloom(colours)),
  );
