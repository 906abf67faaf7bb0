// The antelope of Chandra and of the deer park at Sarnath.
import { sym } from '../draw/curves';
import { band, GILT, petal } from '../draw/goldwork';
import { join } from '../draw/lists';
import { dot, form, oval, shape } from '../draw/marks';
import { scatter } from '../draw/patterns';
import { at, both } from '../draw/placement';
import { tube } from '../draw/tubes';
import { eye } from '../figure/eye';
import { GOLD_LINE, INK, IVORY, type Material, METAL, RUBY } from '../palette';

/** An antelope lying at rest, facing +x with its head turned to the viewer. */
export function antelope(): string {
  const coat: Material = ['#d89858', '#8e5022', '#44220c'];
  const horn = 'M7,-22 C20,-34 8,-42 20,-54 C30,-64 20,-72 30,-86';
  const head = [
    both(
      form([tube(horn, [4, 3.4, 2.6, 1])], METAL, 2, 0.8),
      at(14, -14, form([petal(8, 32)], coat, 3, 0.9) + at(0, -5, shape(petal(4, 20), '#f6d8c0')), {
        turn: 68,
      }),
    ),
    form([sym('M0,-26 C14,-26 21,-16 20,-4 C18,10 11,18 9,30 C8,37 4,39 0,39')], coat, 6, 1),
    both(at(1, -3, eye(coat, { brow: false, open: 1.25 }), { size: 0.38, turn: -12 })),
    oval(0, 32, 8, 7, IVORY),
    shape(sym('M0,27 L5,28 C4,32 2,33 0,34'), INK),
  ];
  return join(
    at(-104, -42, form([petal(6, 24)], coat, 3, 0.9), { turn: -50 }),
    form(
      [
        'M-100,-6 C-120,-36 -98,-68 -60,-66 C-30,-64 0,-60 30,-66 C70,-68 80,-30 60,-4 Z',
        tube('M44,-44 C62,-62 62,-90 66,-112', [26, 16, 12]),
      ],
      coat,
      12,
      1.2,
    ),
    shape('M-50,-6 C-20,-26 20,-26 48,-6 Z', IVORY),
    scatter('M-96,-50 L-60,-66 L30,-64 L30,-36 L-70,-34 Z', 13, dot(0, 0, 1.8, IVORY), 4),
    form([tube('M-78,-28 C-70,-8 -56,-6 -8,-6', [22, 12, 5, 4])], coat, 7, 1),
    form([tube('M42,-26 C70,-24 116,-18 96,-7 C84,-4 66,-5 50,-5', [13, 8, 6.5, 5, 4])], coat, 5, 1),
    [-6, 48].map((x) => oval(x, -5.5, 7, 4.6, GILT, GOLD_LINE)),
    band('M42,-74 C52,-64 68,-62 77,-68', 5, RUBY),
    at(68, -120, head, { turn: 6 }),
  );
}
