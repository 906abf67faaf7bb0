// Forehead marks, in face coordinates.
import { sym } from '../draw/curves';
import { petal } from '../draw/goldwork';
import { join, times } from '../draw/lists';
import { brush, dot, line, shape } from '../draw/marks';
import { at } from '../draw/placement';
import { INK, IVORY, RUBY } from '../palette';

export const bindi = (): string => dot(0, -19, 4.4, RUBY);

export const tripundra = (width = 27): string =>
  join(
    times(3, (i) =>
      brush(
        `M${-width},${-27.5 - i * 5} C-10,${-30 - i * 5} 10,${-30 - i * 5} ${width},${-27.5 - i * 5}`,
        3.4,
        '#ffffff',
      ),
    ),
  );

export const thirdEye = (): string =>
  join(
    shape(sym('M0,-45 C7,-37 7,-27 0,-18'), IVORY, RUBY, 1.5),
    shape(sym('M0,-38 C3.6,-35 3.6,-28 0,-25'), INK),
  );

export const urdhvaPundra = (colour = '#ffe9a0'): string =>
  line('M-6,-42 L-5,-22 C-4,-13 4,-13 5,-22 L6,-42', colour, 2.6) + at(0, -21, shape(petal(2, 19), RUBY));
