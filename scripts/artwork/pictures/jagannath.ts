// Balabhadra, Subhadra and Jagannath on their chariot, in the forms of Puri. Each origin is between the eyes.
import { sym } from '../kit/draw/curves';
import { picture, radial, stamp } from '../kit/draw/definitions';
import { band, beads, gem, gilt, GILT, leafGem, petal, rosette } from '../kit/draw/goldwork';
import { join, times } from '../kit/draw/lists';
import { brush, dot, form, line, shape } from '../kit/draw/marks';
import { along, around, scatter } from '../kit/draw/patterns';
import { at, both } from '../kit/draw/placement';
import { inset, outline, polygon } from '../kit/draw/polygons';
import { girdle, slab, turned } from '../kit/draw/solids';
import { tube } from '../kit/draw/tubes';
import { BUTI, pleats } from '../kit/figure/cloth';
import { FLOWER, garland, loop } from '../kit/figure/jewels';
import { urdhvaPundra } from '../kit/figure/tilaks';
import {
  CLOTH,
  EMERALD,
  GOLD_LIGHT,
  GOLD_LINE,
  GROUND,
  INK,
  IVORY,
  type Material,
  RUBY,
} from '../kit/palette';
import { MARIGOLDS } from '../kit/setting/festive';
import { shrine } from '../kit/setting/shrine';
import { lotusPetal } from '../kit/things/lotus';
import { pot } from '../kit/things/offerings';
import { discus } from '../kit/things/weapons';

const BLACK: Material = ['#34303a', '#0e0c12', '#050407'];
const WHITE_PAINT: Material = ['#ffffff', '#dcd8d0', '#6f5630'];
const TURMERIC: Material = ['#ffdc3c', '#eca410', '#74400a'];
const VERMILION = '#e02820';

const roundEye = (): string =>
  at(40, 0, [
    dot(0, 0, 33, VERMILION),
    dot(0, 0, 28, radial([0.7, '#ffffff'], [1, '#e4dcd4'])),
    dot(0, 0, 16.5, VERMILION),
    dot(0, 0, 14.5, INK),
  ]);

function ovalEye(): string {
  const rim = 'M-27,5 C-24,-26 16,-30 33,-6 C24,26 -14,28 -27,5 Z';
  return at(39, 0, [shape(rim, '#ffffff', INK, 8), line(rim, VERMILION, 4), dot(1, -1, 12.5, INK)]);
}

/** The painted smile and nose that all three share. */
const features = (
  eyeArt: string,
  paint: string,
  mark = at(0, 4, urdhvaPundra(paint), { size: 1.25 }),
): string =>
  join(
    both(
      eyeArt,
      brush('M10,-28 C24,-46 56,-46 70,-26', 3.2, paint),
      brush('M4,14 C5,24 16,28 10,35', 2.6, VERMILION),
    ),
    shape(sym('M0,52 C14,52 27,49 37,40 C31,56 16,63 0,63'), VERMILION),
    brush('M-35,42 C-20,61 20,61 35,42', 1.4, CLOTH.red[2]),
    brush('M-9,34 C-4,40 4,40 9,34', 3, VERMILION),
    gem(0, 43, 2.6, IVORY),
    mark,
  );

/** The tahia, a tall crown of flowers. */
const tahia = (stone: string): string =>
  at(0, -52, [
    along('M-62,-4 C-84,-70 -20,-84 0,-118 C20,-84 84,-70 62,-4', 14, leafGem(6, 20, stone)),
    gilt(sym('M0,-118 C20,-84 84,-70 62,0 L0,0')),
    garland('M-54,-14 C-66,-62 -16,-74 0,-100 C16,-74 66,-62 54,-14', [FLOWER.jasmine], 0.85),
    garland('M-37,-14 C-44,-50 -10,-58 0,-76 C10,-58 44,-50 37,-14', [FLOWER.rose], 0.85),
    at(0, -8, leafGem(20, 54, stone)),
    band(girdle(72, -4, -10), 13, stone),
    at(0, -12, rosette(12)),
  ]);

/** An arm that reaches forwards and ends without a hand. */
const forwardArm = (paint: Material): string =>
  join(
    form([tube('M52,92 L72,124', [17, 18])], paint, 9, 1.2),
    band('M47,110 C52,98 64,92 76,94', 7, RUBY),
    dot(73, 126, 17, GILT, GOLD_LINE),
    dot(73, 126, 12.5, VERMILION, GOLD_LINE),
    gem(73, 126, 3.6, IVORY),
  );

function robe(cloth: Material, trim: Material): string {
  const skirt = sym('M0,56 L56,60 C70,110 70,170 84,226 C50,236 20,236 0,236');
  return join(
    form([skirt], cloth, 18),
    scatter(skirt, 19, BUTI),
    band(girdle(81, 222, 12), 12, RUBY),
    at(0, 130, pleats(trim, 100, 14)),
    garland(loop(52, 66, 186), MARIGOLDS, 1.1),
    beads(loop(36, 66, 132), 5),
    at(0, 136, rosette(13, EMERALD)),
    along(loop(34, 66, 98), 10, leafGem(5, 15, EMERALD), { turn: 180 }),
    band(loop(32, 62, 94), 10, RUBY),
  );
}

const head = (d: string, paint: Material, marks: string, stone: string): string =>
  join(
    both(at(70, 50, rosette(13, stone))),
    form([d], paint, 14, 1.2),
    line(polygon(inset(outline(d), 2.5)), VERMILION, 3),
    marks,
    tahia(stone),
  );

const BROAD_FACE = sym('M0,-62 L72,-62 C82,-40 84,0 80,22 C74,60 36,78 0,78');
const ROUND_FACE = sym('M0,-66 C30,-66 60,-66 70,-54 C84,-30 84,0 77,24 C66,60 30,80 0,80');

const jagannath = (): string =>
  join(
    robe(CLOTH.yellow, CLOTH.red),
    both(forwardArm(BLACK)),
    head(BROAD_FACE, BLACK, features(roundEye(), '#ffe9a0'), RUBY),
  );

const balabhadra = (): string =>
  join(
    robe(CLOTH.blue, CLOTH.yellow),
    both(forwardArm(WHITE_PAINT)),
    head(ROUND_FACE, WHITE_PAINT, features(ovalEye(), INK), EMERALD),
  );

const subhadra = (): string =>
  robe(CLOTH.red, CLOTH.green) +
  head(ROUND_FACE, TURMERIC, features(ovalEye(), INK, dot(0, -32, 8, VERMILION)), RUBY);

/** The chariot's tower of red and yellow cloth. */
function tower(): string {
  const tier = (i: number): string => {
    const [w, y] = [62 + i * 45, 160 + i * 28];
    const roof = sym(
      `M0,${y - 32} L${w - 44},${y - 32} C${w - 20},${y - 28} ${w - 6},${y - 16} ${w},${y} L0,${y}`,
    );
    return join(
      form([roof], CLOTH.red, 10, 1),
      along(
        `M${26 - w},${y - 3} L${w - 26},${y - 3}`,
        21,
        shape(petal(8, 22), CLOTH.yellow[0], CLOTH.yellow[2], 0.8),
      ),
      both(at(w, y, leafGem(6, 20, EMERALD), { turn: 24 })),
      band(`M${-w},${y} L${w},${y}`, 7, EMERALD),
    );
  };
  return join(
    at(0, 142, discus(), { size: 0.46 }),
    at(0, 130, pot(), { size: 0.34 }),
    times(4, (i) => tier(3 - i)),
    along('M-204,254 L204,254', 14, leafGem(6, 16), { turn: 180 }),
    band('M-212,251 L212,251', 9, RUBY),
  );
}

const chariotWheel = (): string =>
  stamp(
    dot(0, 0, 44, CLOTH.rose[2]),
    around(16, 6, gilt(petal(4, 38), 0.7)),
    dot(0, 0, 44, 'none', GOLD_LINE, 13),
    dot(0, 0, 44, 'none', GOLD_LIGHT, 10),
    around(16, 44, gem(0, 0, 2.6)),
    rosette(12, EMERALD),
  );

const deck = (): string =>
  join(
    turned(slab(232, 636, 706), CLOTH.red),
    scatter(slab(232, 660, 706), 18, BUTI),
    band('M-230,704 L230,704', 7, EMERALD),
    along('M-224,644 L224,644', 18, lotusPetal(9, 24), { turn: 180 }),
    band('M-236,640 L236,640', 12, EMERALD),
    both([60, 178].map((x) => at(x, 698, chariotWheel()))),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.teal),
    shape(slab(204, 250, 640), radial([0.3, '#f5902c'], [1, '#a81c18'])),
    both(band('M206,256 L206,640', 9, RUBY)),
    tower(),
    at(-150, 426, balabhadra(), { size: 0.95 }),
    at(150, 426, jagannath(), { size: 0.95 }),
    at(0, 464, subhadra(), { size: 0.78 }),
    deck(),
  );
