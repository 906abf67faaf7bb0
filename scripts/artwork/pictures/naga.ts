// The five-hooded Naga, coiled, with an offering of milk and flowers.
import { cobraHood, coil, SNAKE, snakeBody, snakeScale } from '../kit/animals/snake';
import { sym, trace } from '../kit/draw/curves';
import { picture, vertical } from '../kit/draw/definitions';
import { band, leafGem, rosette } from '../kit/draw/goldwork';
import { join, round, times } from '../kit/draw/lists';
import { brush, form, line, oval, shape } from '../kit/draw/marks';
import { scatter } from '../kit/draw/patterns';
import { at, both } from '../kit/draw/placement';
import { polygon } from '../kit/draw/polygons';
import { girdle } from '../kit/draw/solids';
import { across, flank } from '../kit/draw/tubes';
import { garland, loop } from '../kit/figure/jewels';
import { CLOTH, GROUND, type Material, RUBY } from '../kit/palette';
import { floor, MARIGOLDS, rangoli } from '../kit/setting/festive';
import { halo, shrine } from '../kit/setting/shrine';
import { flowerBowl, POWDER, powderBowl, pujaMark } from '../kit/things/puja';
import { bowl } from '../kit/things/vessels';

const BELLY: Material = ['#f6e3a8', '#dcb460', '#8a6a2c'];
const TURNS = [-44, 44, -22, 22, 0];

/** The one broad hood from which the five heads rise. */
function spread(): string {
  const d = sym('M0,220 C90,220 176,250 186,320 C190,410 66,440 48,530 C44,560 50,590 58,620 L0,620');
  return form([d], SNAKE, 26) + scatter(d, 11, at(0, 0, snakeScale(), { turn: -90 }), 6);
}

/** A throat that runs from under one head down into the body. */
function neck(turn: number): string {
  const [sin, cos] = [Math.sin((turn * Math.PI) / 180), Math.cos((turn * Math.PI) / 180)];
  const spine = `M${round(sin * 122)},${round(410 - cos * 122)} C${round(sin * 60)},${round(410 - cos * 60)} ${turn / 2.4},440 ${turn / 2.4},610`;
  const radii = [9, 13, 11, 9, 9];
  const [left, right] = [flank(spine, radii, -1), flank(spine, radii, 1)];
  return join(
    shape(polygon([...left, ...[...right].reverse()]), vertical([0, BELLY[0]], [1, BELLY[1]])),
    [left, right].map((side) => line(trace(side), SNAKE[1], 1.2)),
    times(26, (_, t) => brush(across(spine, radii, 0.04 + t * 0.94, 3), 1.6, BELLY[2])),
  );
}

const jewelledHood = (): string =>
  join(at(0, -61, leafGem(5, 16), { size: 0.9 }), cobraHood(), pujaMark(0, -57.6, 2));

const hoods = (): string =>
  join(
    spread(),
    TURNS.map((turn) => at(0, 410, at(0, -116, jewelledHood(), { size: 2.4 }), { turn })),
    TURNS.map(neck),
    garland(loop(106, 442, 556), MARIGOLDS, 1.35),
    band(girdle(70, 478, 22), 13, RUBY),
    at(0, 496, rosette(17)),
  );

const serpent = (): string =>
  join(
    snakeBody('M170,690 C240,690 196,620 222,570', [18, 14, 9, 2]),
    oval(0, 566, 120, 26, SNAKE[1], SNAKE[2], 2),
    at(0, 82, hoods(), { size: 0.86 }),
    [104, 128, 150].map((w, i) => at(0, 600 + i * 42, coil(w - 14, 0), { size: 1.3 })),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.red, [halo(0, 336, 204, ['#f5902c', '#b8231f']), floor(660, CLOTH.blue), rangoli(702)]),
    serpent(),
    at(0, 748, bowl('', '#ffffff'), { size: 1.4 }),
    both(at(186, 748, flowerBowl(), { size: 0.85 })),
    at(-104, 748, powderBowl(POWDER.turmeric), { size: 0.56 }),
    at(104, 748, powderBowl(POWDER.kumkum), { size: 0.56 }),
  );
