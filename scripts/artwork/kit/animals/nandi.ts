// Shiva's bull, lying at rest and facing +x with his head turned to the viewer. The origin is on the ground.
import { cowHead, WHITE_HIDE } from './cow';
import { sample } from '../draw/curves';
import { band, gem, gilt, petal } from '../draw/goldwork';
import { join, nth } from '../draw/lists';
import { brush, form, shape } from '../draw/marks';
import { along, scatter } from '../draw/patterns';
import { at, stretch } from '../draw/placement';
import { type Radii, tube } from '../draw/tubes';
import { BUTI } from '../figure/cloth';
import { CLOTH, EMERALD, RUBY } from '../palette';

export function nandi(): string {
  const hide = WHITE_HIDE;
  const blanket = 'M-84,-104 C-50,-110 -10,-106 22,-108 L28,-40 C-6,-30 -50,-30 -78,-40 Z';
  const folded = (spine: string, radii: Radii): string => {
    const end = nth(sample(spine), -1);
    return (
      form([tube(spine, radii)], hide, 9, 1.1) +
      at(end.x, end.y, gilt('M0,-9 L14,-10 L18,8 L0,8 Z'), { flip: Math.abs(end.heading) > 90 })
    );
  };
  return join(
    form(
      [
        'M-140,-4 C-166,-40 -150,-100 -96,-104 C-50,-108 -10,-102 20,-108 C24,-148 66,-152 76,-124 C92,-136 110,-146 126,-150 L150,-116 C150,-70 140,-30 118,-4 Z',
      ],
      hide,
      16,
      1.3,
    ),
    form([blanket], CLOTH.red, 10),
    scatter(blanket, 17, BUTI, 9),
    band(blanket, 7, EMERALD),
    folded('M-112,-44 C-96,-20 -90,-8 -30,-10', [33, 24, 11, 8]),
    folded('M76,-44 C110,-40 176,-26 150,-12 C136,-8 110,-10 92,-10', [22, 16, 13, 10, 8]),
    brush('M-146,-72 C-176,-50 -168,-8 -128,-6', 8, hide[1]),
    at(-136, -7, shape(petal(7, 34), '#5a4030'), { turn: 90 }),
    along('M84,-122 C88,-86 116,-60 144,-62', 13, at(0, 4, gem(0, 0, 3.6))),
    band('M88,-128 C92,-92 118,-68 146,-68', 7, RUBY),
    at(132, -140, stretch(1.14, 0.94, cowHead(hide)), { turn: 6 }),
  );
}
