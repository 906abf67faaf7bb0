// A palm-leaf book between its boards, ready for cuppedHand().
import { band } from '../draw/goldwork';
import { times } from '../draw/lists';
import { line, shape } from '../draw/marks';
import { at, both } from '../draw/placement';
import { GOLD_LIGHT, GOLD_LINE, RUBY } from '../palette';

export const book = (): string =>
  at(-2, 2, [
    shape('M-42,-26 L42,-26 L42,-4 L-42,-4 Z', '#f6e3a8', GOLD_LINE),
    times(4, (i) => line(`M-42,${-21 + i * 4} L42,${-21 + i * 4}`, '#b98a3c', 0.7)),
    [-32, -5].map((y) => shape(`M-45,${y} L45,${y} L45,${y + 7} L-45,${y + 7} Z`, RUBY, GOLD_LIGHT, 1.4)),
    both(band('M22,-32 L22,2', 3)),
  ]);
