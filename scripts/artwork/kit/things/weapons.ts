// Weapons stand on x = 0, ready for holdingHand().
import { sym } from '../draw/curves';
import { band, dotted, gem, gilt, GILT, leafGem, petal } from '../draw/goldwork';
import { join } from '../draw/lists';
import { brush, dot, form, glow, line, shape } from '../draw/marks';
import { around } from '../draw/patterns';
import { at, both, fade, stretch } from '../draw/placement';
import { tube } from '../draw/tubes';
import { CLOTH, EMERALD, GOLD_LIGHT, GOLD_LINE, IVORY, type Material, METAL, RUBY } from '../palette';

/** Ankusha, the elephant goad. */
export const goad = (): string =>
  join(
    band('M0,-6 L0,-104', 5),
    gilt(
      'M2,-104 C-14,-122 -38,-112 -35,-90 C-34,-82 -29,-77 -24,-74 C-28,-86 -25,-98 -16,-99 C-10,-99 -4,-95 2,-92 Z',
      1.3,
    ),
    at(0, -106, leafGem(10, 40)),
    gem(0, -100, 5.5, EMERALD),
    gem(0, -72, 3.4),
  );

/** Pasha, the noose. */
export function noose(): string {
  const rope = 'M0,-72 C-34,-92 -24,-132 0,-132 C24,-132 34,-92 0,-72';
  return join(
    band('M0,-6 L0,-72', 5),
    band(rope, 7, RUBY),
    at(0, -135, leafGem(6, 16)),
    gem(0, -72, 5.5, EMERALD),
  );
}

export const trident = (length: number): string =>
  join(
    band(`M0,${length} L0,-96`, 5.5),
    shape('M0,-80 C14,-84 24,-72 38,-76 C32,-66 28,-62 34,-52 C20,-54 12,-68 0,-70 Z', RUBY, CLOTH.red[2]),
    both(
      gilt(
        'M0,-90 C22,-90 36,-102 33,-122 C31,-136 27,-144 35,-160 C20,-150 18,-136 21,-123 C23,-108 14,-102 0,-102 Z',
        1.2,
      ),
    ),
    gilt(sym('M0,-180 C3,-164 10,-154 9,-143 C7,-132 3,-124 4,-98 L0,-98'), 1.2),
    line('M0,-168 L0,-112', GOLD_LINE, 0.8),
    gem(0, -95, 5.5),
  );

export const STEEL: Material = ['#f4f8fc', '#94a8bc', '#34465a'];

/** Sudarshana, the flaming discus. */
export const discus = (): string =>
  join(
    band('M0,-12 L0,-66', 5),
    at(0, -98, [
      glow(0, 0, 56, 56, GOLD_LIGHT, 0.5),
      around(16, 28, gilt('M-6,0 C-6,-7 0,-9 3,-15 C7,-9 7,-5 6,0 Z', 0.8)),
      dot(0, 0, 30, GILT, GOLD_LINE),
      dot(0, 0, 22, CLOTH.rose[1], GOLD_LINE),
      around(8, 5, gilt(petal(3.6, 18), 0.6)),
      around(20, 26, dot(0, 0, 1.6, RUBY)),
      gem(0, 0, 5, EMERALD),
    ]),
  );

/** Gada. Its fluted head is centred at y = -length. */
export const mace = (length: number, headSize = 1): string =>
  join(
    band(`M0,2 L0,${-length}`, 8),
    gem(0, 4, 4.6),
    at(
      0,
      -length,
      [
        at(0, -33, leafGem(7, 20)),
        gilt(sym('M0,26 L14,26 C14,36 6,38 6,48 L0,48')),
        form([sym('M0,-35 C20,-35 33,-20 33,-2 C33,18 18,31 0,31')], METAL, 16, 1.1),
        fade(
          0.7,
          both(
            brush('M2,-34 C13,-20 13,18 2,30', 1.5, GOLD_LINE),
            brush('M6,-34 C29,-20 29,16 6,30', 1.5, GOLD_LINE),
          ),
        ),
        band('M-31,-2 C-14,4 14,4 31,-2', 7, RUBY),
        band('M-10,-33 L10,-33', 4),
        band('M-13,30 L13,30', 4, EMERALD),
      ],
      { size: headSize },
    ),
  );

/** A sword's grip and guard; the blade starts at y = -62. */
export const hilt = (): string =>
  join(band('M0,-8 L0,-60', 6), band('M-16,-65 C-8,-58 8,-58 16,-65', 6, RUBY), gem(0, -7, 4));

export const sword = (): string =>
  join(
    form(['M-7,-62 C-8,-100 -12,-140 2,-184 C16,-150 10,-100 7,-62 Z'], STEEL, 6, 1),
    brush('M0,-64 C0,-100 -1,-140 2,-174', 1.4, STEEL[1]),
    hilt(),
  );

/** A strung bow, gripped at its middle, with the string towards +x. */
export function bow(half: number, girth = 1): string {
  const limb = `M0,0 C-2,${-half * 0.14} -12,${-half * 0.3} -4,${-half * 0.52} C4,${-half * 0.74} 30,${-half * 0.84} 24,${-half}`;
  const end = [
    form(
      [
        tube(
          limb,
          [5, 6.5, 5.5, 4, 2.6].map((r) => r * girth),
        ),
      ],
      METAL,
      4,
      1,
    ),
    dotted(limb, 3.4 * girth, RUBY, 16),
    gem(24, -half, 3.2),
  ];
  return at(0, -32, [line(`M25,${6 - half} L25,${half - 6}`, IVORY, 1.3), end, stretch(1, -1, end)]);
}

/** An arrow with its nock at the origin and its point up. */
export const arrow = (length: number): string =>
  join(
    both(
      shape('M0,-8 L9,2 L9,-24 L0,-36 Z', IVORY, GOLD_LINE, 0.8),
      shape('M0,-18 L9,-8 L9,-15 L0,-25 Z', RUBY),
    ),
    band(`M0,0 L0,${-length}`, 3),
    at(0, 4 - length, gilt(petal(8, 32))),
  );

/** Kartikeya's leaf-bladed spear, standing on the origin. */
export const vel = (length: number): string =>
  join(
    band(`M0,0 L0,${-length}`, 7),
    at(0, -length, [
      glow(0, -50, 62, 80, GOLD_LIGHT, 0.45),
      form([petal(35, 116)], METAL, 14, 1.2),
      fade(0.6, brush('M0,-110 L0,-4', 2, GOLD_LINE)),
      [-50, -41, -32].map(
        (y) => line(`M-19,${y} L19,${y}`, GOLD_LINE, 5.4) + line(`M-19,${y} L19,${y}`, '#ffffff', 4),
      ),
      gem(0, -41, 5),
      gem(0, 4, 6, EMERALD),
    ]),
  );
