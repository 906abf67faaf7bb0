// Durga's mount, and the face of Narasimha.
import { type Point, sym } from '../draw/curves';
import { stamp, vertical } from '../draw/definitions';
import { band, dotted, leafGem, petal } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, form, glow, oval, shape } from '../draw/marks';
import { along, scatter } from '../draw/patterns';
import { at, both, fade } from '../draw/placement';
import { tube } from '../draw/tubes';
import { BUTI } from '../figure/cloth';
import { eye } from '../figure/eye';
import { CLOTH, type Material, RUBY } from '../palette';

export const LION_COAT: Material = ['#f6c674', '#c88430', '#64340c'];
const FAR_COAT: Material = ['#d49c4c', '#a06420', '#64340c'];
const WHISKER_PAD: Material = ['#fff6e0', '#ecc890', '#64340c'];

const lock = (light: string, shadow: string): string =>
  stamp(
    shape(
      'M-13,0 C-18,-16 -6,-26 -4,-34 C-3,-39 -4,-42 -7,-46 C12,-40 18,-18 13,0 Z',
      vertical([0, light], [1, shadow]),
      '#481c06',
      0.9,
    ),
    fade(0.6, brush('M0,-2 C-2,-16 6,-26 0,-38', 1.6, '#f6c674')),
  );

/** A calm lion's face in its mane, seen from the front. The origin is between the eyes. */
export function lionHead(mark = at(0, -32, leafGem(5, 17), { turn: 180 })): string {
  const [, shadow, lineColour] = LION_COAT;
  const ruff = (d: string, light: string, dark: string): string =>
    both(along(d, 17, lock(light, dark), { turn: 28 }));
  return join(
    oval(0, 18, 58, 70, '#6a2c0a'),
    ruff('M0,-36 C40,-38 56,-6 52,26 C48,54 24,76 2,82', '#b45c18', '#6a2c0a'),
    ruff('M0,-24 C28,-26 40,-4 37,20 C34,42 18,56 2,60', '#e08c2c', '#9a4812'),
    both(form([tube('M33,-30 L38,-37', [11, 11])], LION_COAT, 4, 1), oval(37, -35, 5.5, 6.5, '#9a4812')),
    form([sym('M0,-36 C22,-40 42,-28 43,-4 C44,14 34,28 27,42 C22,56 12,64 0,64')], LION_COAT, 11, 1.1),
    both(
      glow(12, 12, 7, 20, shadow, 0.9),
      at(
        5,
        -4,
        eye(LION_COAT, { open: 1.2, iris: '#b06a10', kohl: 3, brow: { colour: lineColour, weight: 2.4 } }),
        { size: 0.66, turn: -4 },
      ),
    ),
    both(brush('M11,-2 C9,8 11,16 14,25', 1.6, lineColour)),
    form([sym('M0,44 L16,44 C16,58 8,63 0,63')], WHISKER_PAD, 4, 0.7),
    both(
      form(['M0,30 C10,24 25,28 25,39 C24,51 6,52 0,43 Z'], WHISKER_PAD, 5, 0.7),
      dotted('M9,38 L20,36', 1.3, lineColour, 4.5),
      dotted('M10,43 L20,41', 1.3, lineColour, 4.5),
    ),
    shape(sym('M0,22 C6,21 13,21 13,25 C11,30 4,31 0,36'), '#7a3424', lineColour),
    fade(0.5, brush('M0,-32 L0,-10', 1.6, lineColour)),
    mark,
  );
}

const paw = (x: number, coat: Material): string =>
  join(
    form(
      [
        `M${x - 16},-24 L${x + 12},-24 C${x + 30},-20 ${x + 32},-6 ${x + 28},-1 L${x - 15},-1 C${x - 20},-8 ${x - 18},-16 ${x - 16},-24 Z`,
      ],
      coat,
      6,
      1.1,
    ),
    [4, 13, 21].map((k) =>
      brush(`M${x + k - 3},-14 C${x + k + 1},-11 ${x + k + 1},-6 ${x + k},-1`, 1.5, coat[2]),
    ),
    band(`M${x - 16},-26 L${x + 14},-26`, 6, RUBY),
  );

/** A lion, side on and facing +x, without its head. The origin is on the ground, and its back at y = -205. */
export function lionBody(): string {
  const fore = (x: number): Point[] =>
    tube(`M${x - 6},-140 C${x - 6},-90 ${x},-60 ${x},-22`, [38, 27, 19, 16, 15]);
  const hind = (x: number): Point[] =>
    tube(`M${x + 30},-150 C${x + 50},-90 ${x - 14},-84 ${x},-22`, [46, 38, 21, 15, 15]);
  const saddle = 'M-118,-206 C-60,-212 20,-212 84,-206 L88,-112 C30,-98 -60,-98 -120,-112 Z';
  return join(
    form([tube('M-170,-176 C-226,-170 -232,-130 -216,-96', [8, 6, 5])], LION_COAT, 4, 1.1),
    at(-218, -104, form([petal(11, 42)], ['#c8742a', '#6a2c0a', '#481c06'], 6, 1), { turn: 168 }),
    form([fore(170), hind(-112)], FAR_COAT, 9, 1.2),
    paw(170, FAR_COAT),
    paw(-112, FAR_COAT),
    form(
      [
        'M-170,-186 C-130,-214 -40,-202 40,-204 C100,-214 170,-210 184,-160 C190,-120 160,-90 120,-84 C50,-76 -40,-96 -110,-106 C-170,-112 -196,-160 -170,-186 Z',
        fore(112),
        hind(-172),
      ],
      LION_COAT,
      18,
      1.3,
    ),
    paw(112, LION_COAT),
    paw(-172, LION_COAT),
    along('M-116,-108 C-60,-95 30,-95 84,-108', 14, leafGem(5, 16), { turn: 180 }),
    form([saddle], CLOTH.green, 12),
    scatter(saddle, 20, BUTI, 10),
    band(saddle, 8, RUBY),
  );
}
