// A tiered brass lamp between hanging lamps, with clay lamps on a rangoli.
import { sym } from '../kit/draw/curves';
import { picture } from '../kit/draw/definitions';
import { band, leafGem, rosette } from '../kit/draw/goldwork';
import { join } from '../kit/draw/lists';
import { glow } from '../kit/draw/marks';
import { along } from '../kit/draw/patterns';
import { at, both } from '../kit/draw/placement';
import { girdle, globe, slab, turned } from '../kit/draw/solids';
import { CLOTH, EMERALD, GROUND, RUBY } from '../kit/palette';
import { floor, rangoli } from '../kit/setting/festive';
import { shrine } from '../kit/setting/shrine';
import { diya, hangingLamp, lampDish } from '../kit/things/flames';

const knop = (y: number, w: number): string =>
  at(0, y, [
    turned(
      sym(`M0,-34 L${w * 0.6},-34 C4,-24 8,-18 ${w * 0.5},-14 L${w * 0.5},14 C8,18 4,24 ${w * 0.6},34 L0,34`),
    ),
    globe(sym(`M0,-17 C${w * 1.3},-17 ${w * 1.3},17 0,17`)),
    band(girdle(w - 2, -1), 6, RUBY),
  ]);

const tieredLamp = (): string =>
  join(
    turned(slab(10, 190, 640)),
    turned(sym('M0,610 L20,610 C24,650 84,650 102,684 L110,698 C70,712 30,712 0,712')),
    along(girdle(88, 688), 19, (_, t) => at(0, 0, leafGem(9, 32, EMERALD), { turn: 30 - t * 60 })),
    band(girdle(107, 694, 18), 10, RUBY),
    knop(590, 34),
    knop(466, 27),
    knop(338, 23),
    knop(222, 20),
    at(0, 194, [
      [-74, 74, -38, 38].map((turn) => at(0, 0, leafGem(13, 52, EMERALD), { turn })),
      leafGem(20, 84),
      rosette(15),
    ]),
    at(0, 526, lampDish(184, 8)),
    at(0, 400, lampDish(132, 6)),
    at(0, 280, lampDish(84, 4)),
  );

export const draw = (): string =>
  picture(
    shrine(GROUND.night, [
      ,
      floor(640, CLOTH.blue),
      glow(0, 420, 256, 330, '#c41e1c', 0.95),
      both(at(186, 300, hangingLamp(180))),
      rangoli(698),
    ]),
    tieredLamp(),
    both(
      at(200, 672, diya(), { size: 0.85 }),
      at(176, 742, diya(), { size: 1.15 }),
      at(62, 747, diya(), { size: 0.9 }),
    ),
  );
