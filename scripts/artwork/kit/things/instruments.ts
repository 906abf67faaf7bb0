// Musical instruments.
import { sym } from '../draw/curves';
import { vertical } from '../draw/definitions';
import { band, beads, gem, gilt, leafGem, rosette } from '../draw/goldwork';
import { join, lerp, round, times } from '../draw/lists';
import { brush, dot, form, glow, line, oval, shape } from '../draw/marks';
import { at, fade } from '../draw/placement';
import { tube } from '../draw/tubes';
import { CLOTH, GOLD_LIGHT, GOLD_LINE, IVORY, type Material, METAL, RUBY } from '../palette';

/** Damaru, the hourglass drum, gripped at its waist. */
export function damaru(): string {
  const cone = join(
    shape(sym('M0,-30 L25,-30 C24,-14 12,-6 6,0 L0,0'), vertical([0, '#c8452a'], [1, '#6d1a10']), '#34160a'),
    [-20, -9, 9, 20].map((x) => line(`M${x},-29 L${x / 5},0`, IVORY, 1)),
    band('M-24,-29 L24,-29', 4),
    oval(0, -33, 25, 4.5, IVORY, GOLD_LINE),
  );
  return join(
    band('M0,-8 L0,-60', 4),
    at(0, -86, [
      at(0, 0, cone, { turn: 90 }),
      at(0, 0, cone, { turn: -90 }),
      line('M0,0 C-2,-22 2,-36 14,-40', IVORY, 1.4),
      gem(14, -40, 2.6),
      band('M0,26 L0,-7', 5, RUBY),
    ]),
  );
}

/** A transverse flute running from the origin towards -x. */
export const flute = (length: number): string =>
  join(
    band(`M0,0 L${-length},0`, 5.5),
    times(6, (i) => dot(-128 - i * 13, 0, 1.4, GOLD_LINE)),
    [-6, 8 - length].map((x) => line(`M${x},-2.4 L${x},2.4`, RUBY, 3)),
    beads(`M${8 - length},6 L${8 - length},26`, 3.4),
    at(8 - length, 26, leafGem(5, 16), { turn: 180 }),
  );

/** Shankha, with its spire up and its tip in the grip. */
export const conch = (): string =>
  at(0, -92, [
    glow(0, 0, 52, 56, GOLD_LIGHT, 0.4),
    band('M0,36 L0,78', 5),
    form(
      [
        'M0,-46 C6,-42 7,-37 8,-34 C14,-33 16,-28 16,-24 C30,-20 32,-4 26,8 C20,22 8,30 3,46 L-3,46 C-8,30 -28,16 -28,-6 C-28,-16 -22,-22 -16,-24 C-16,-30 -12,-33 -8,-34 C-7,-38 -5,-43 0,-46 Z',
      ],
      CLOTH.ivory,
      9,
      1.1,
    ),
    shape(
      'M14,-12 C28,-10 22,14 3,38 C4,20 4,-4 14,-12 Z',
      vertical([0, '#e88c7c'], [1, '#fbd8c0']),
      CLOTH.ivory[2],
      0.9,
    ),
    brush('M-8,-34 C-3,-30 3,-30 8,-34', 1.4, CLOTH.ivory[2]),
    band('M-17,-23 C-6,-17 8,-18 17,-24', 4, RUBY),
    fade(
      0.5,
      brush('M-18,-10 C-18,6 -8,18 -3,32', 1.2, CLOTH.ivory[2]),
      brush('M-8,-10 C-9,4 -4,16 -1,28', 1.2, CLOTH.ivory[2]),
    ),
    gem(0, -46, 2.6),
  ]);

/** Saraswati's veena: the bowl is at the origin, and the neck runs towards +x. */
export function veena(length: number): string {
  const wood: Material = ['#d8842c', '#863c10', '#401a06'];
  const scroll = `M${length - 6},0 C${length + 30},-4 ${length + 44},22 ${length + 22},34`;
  return join(
    form([tube(`M${length - 52},30 L${length - 52},36`, [21, 21])], wood, 10, 1.1),
    band(`M${length - 72},36 L${length - 32},36`, 4, RUBY),
    times(
      3,
      (i) =>
        band(`M${length - 8 - i * 15},0 L${length - 8 - i * 15},-20`, 3) + gem(length - 8 - i * 15, -22, 2.6),
    ),
    form([tube(scroll, [11, 11, 9, 6])], METAL, 6, 1),
    at(length + 21, 33, rosette(10)),
    form(
      [
        `M-56,0 C-56,-56 20,-66 50,-26 C58,-16 70,-13 90,-13 L${length},-10 L${length},10 L90,13 C70,13 58,16 50,26 C20,66 -56,56 -56,0 Z`,
      ],
      wood,
      16,
      1.2,
    ),
    beads('M44,-18 C16,-56 -47,-48 -47,0 C-47,48 16,56 44,18', 3.2),
    shape(`M56,-8 L${length - 4},-7 L${length - 4},7 L56,8 Z`, wood[2]),
    times(18, (_, t) =>
      line(`M${round(lerp(66, length - 10, t))},-8 L${round(lerp(66, length - 10, t))},8`, GOLD_LIGHT, 1.8),
    ),
    [-24, 24].map((y) => at(4, y, rosette(7))),
    gilt('M-24,-12 L-14,-12 L-14,12 L-24,12 Z'),
    [-4.5, -1.5, 1.5, 4.5].map((y) => line(`M-52,${y} L${length},${y}`, IVORY, 0.7)),
  );
}
