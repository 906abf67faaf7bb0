// Ganesha's head, in face coordinates.
import { sym } from '../draw/curves';
import { vertical } from '../draw/definitions';
import { band, beads, leafGem, rosette } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, form, glow, shape } from '../draw/marks';
import { at, both, fade } from '../draw/placement';
import type { Part } from '../draw/polygons';
import { eye } from './eye';
import { EMERALD, GOLD_LIGHT, type Material } from '../palette';

/** Ganesha's head; `trunk` is a tube(). His right tusk is the broken one. */
export function elephantHead(skin: Material, trunk: Part): string {
  const [, shadow, lineColour] = skin;
  const tusk = (d: string): string => shape(d, vertical([0, '#e8d6b0'], [0.5, '#fffdf6']), '#6f5630', 1.2);
  const fold = 'M56,-18 C72,-44 104,-52 116,-32 C122,-20 117,-8 112,2';
  return join(
    both(
      form(
        [
          'M48,-32 C68,-60 112,-68 128,-38 C138,-18 126,-4 125,12 C124,28 112,32 108,44 C104,58 94,58 89,68 C84,80 72,80 66,70 C56,58 50,46 46,30 Z',
        ],
        skin,
        9,
      ),
      shape(
        fold + ' C108,10 114,20 102,30 C94,38 98,46 86,52 C80,56 80,66 73,62 C64,54 58,40 54,26 Z',
        vertical([0, '#de6652'], [1, '#f7ac88']),
      ),
      brush(fold, 2.6, lineColour),
      fade(
        0.35,
        ['M64,-4 C78,-22 92,-30 106,-28', 'M64,6 C78,-4 92,-6 106,-2', 'M64,16 C76,14 86,18 95,26'].map((d) =>
          brush(d, 1.6, lineColour),
        ),
      ),
      glow(60, 12, 16, 46, lineColour, 0.4),
      beads('M66,-43 C84,-58 110,-60 122,-38', 3.2, GOLD_LIGHT),
      at(78, 73, [at(0, 5, leafGem(6, 18), { turn: 180 }), rosette(7.5, EMERALD)]),
    ),
    glow(0, 66, 56, 26, lineColour, 0.55),
    form(['M-34,48 C-32,76 32,76 34,48 Z'], ['#e0604e', '#b03a30', lineColour], 4, 1),
    tusk('M26,46 L43,42 C44,66 50,84 66,98 C40,96 27,74 26,46 Z'),
    tusk('M-26,46 L-43,42 C-43,56 -45,68 -49,77 L-44,78 L-42,82 L-36,84 C-30,73 -27,60 -26,46 Z'),
    both(band('M28,61 C34,62 40,60 44,57', 4.5)),
    form(
      [
        sym('M0,-62 C30,-68 60,-56 62,-22 C63,-8 58,0 59,12 C60,30 54,46 42,52 C36,55 30,54 26,50 L0,76'),
        trunk,
      ],
      skin,
      14,
    ),
    both(
      glow(42, 27, 16, 15, '#e8503c', 0.45),
      glow(22, 22, 9, 28, shadow, 0.6),
      at(10, 3, eye(skin), { turn: -3, size: 0.96 }),
      brush('M24,24 C25,34 26,42 25,60', 1.8, lineColour),
    ),
    glow(0, 36, 13, 56, '#ffe6c8', 0.55),
  );
}
