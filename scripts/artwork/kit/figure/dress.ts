// What figures wear, in body coordinates.
import { sym } from '../draw/curves';
import { band } from '../draw/goldwork';
import { join, type Markup, times } from '../draw/lists';
import { brush, form, line } from '../draw/marks';
import { scatter } from '../draw/patterns';
import { at, both, fade, stretch } from '../draw/placement';
import { across, tube } from '../draw/tubes';
import { BUTI, fold, pleats, sash } from './cloth';
import { frontFoot } from './feet';
import { garland } from './jewels';
import { type Drape, leg } from './legs';
import { IVORY, type Material, RUBY } from '../palette';

/** Cloth wrapped round the hips, with a sash and a fall of pleats in a second colour. */
export const waistcloth = (cloth: Material, trim: Material, length: number): string =>
  join(
    form([sym('M0,536 L60,526 C70,544 76,558 78,578 C54,602 20,608 0,608')], cloth, 12),
    at(0, 556, pleats(trim, length, 1300 / length)),
    sash('M-60,552 C-30,582 30,582 60,552', [14, 19, 14], trim),
  );

/** Both legs standing straight in an ankle-length dhoti, with the soles at y = 930. */
export function standingDhoti(skin: Material, cloth: Material, trim: Material, drape: Drape = {}): string {
  return join(
    both(
      at(35, 880, frontFoot(skin, drape.anklet), { flip: true, size: 1.15, turn: -9 }),
      leg(cloth, 'M34,578 C48,670 38,770 34,866', [43, 46, 41, 34, 33, 27, 17], {
        motif: null,
        outlined: true,
        folds: 8,
        ...drape,
      }),
    ),
    !drape.stripes && at(0, 570, stretch(1.25, 1, pleats(cloth, 262, 3.6))),
    waistcloth(cloth, trim, 150),
  );
}

/** A bare leg from hip to ankle, with its knee marked. */
export function bareLeg(skin: Material, spine: string, girth = 1): string {
  const radii = [42, 44, 36, 26, 29, 20, 13].map((r) => r * girth);
  const kneecap = across(
    spine,
    radii.map((r) => r * 0.55),
    0.52,
    7,
  );
  return form([tube(spine, radii)], skin, 15) + fade(0.5, brush(kneecap, 2, skin[2]));
}

/** A sari from the waist to the ankles, with the soles at y = 930. */
export function standingSari(skin: Material, cloth: Material, border = RUBY): string {
  const skirt = sym('M0,520 L58,520 C84,560 88,620 82,690 C78,760 80,820 96,880 C60,896 30,896 0,896');
  const swag = (i: number): string =>
    fold(
      `M${70 + i * 2},${560 + i * 46} C${64 + i},${610 + i * 46} 40,${640 + i * 46} 12,${650 + i * 46}`,
      cloth,
    );
  return join(
    both(at(28, 880, frontFoot(skin), { flip: true, size: 1.05, turn: -9 })),
    form([skirt], cloth, 22),
    both(times(5, swag)),
    scatter(skirt, 24, BUTI),
    band('M-91,872 C-50,890 50,890 91,872', 17, border),
    at(0, 540, stretch(1.3, 1, pleats(cloth, 352, 4))),
  );
}

const PALLU =
  'M34,356 L72,364 C82,392 72,440 54,470 C50,480 48,490 49,500 C20,520 0,526 -56,532 C-50,514 -47,500 -48,484 C-52,466 -58,458 -60,448 C-22,436 20,402 34,356 Z';

export const blouse = (cloth: Material): string =>
  form(
    [sym('M0,404 C20,402 38,384 42,359 L70,367 C84,386 72,406 69,426 C67,446 52,462 45,486 L0,490')],
    cloth,
    12,
  );

/** The end of the sari, drawn across the chest and over the left shoulder. */
export const pallu = (sari: Material, motif: Markup = BUTI): string =>
  join(
    form([PALLU, sym('M0,480 L48,486 C48,508 58,520 66,540 L0,552')], sari, 12),
    scatter(PALLU, 19, motif),
    fade(
      0.5,
      times(3, (i) =>
        brush(
          `M${46 + i * 9},366 C${44 + i * 12},${414 + i * 8} ${4 + i * 14},${452 + i * 16} -46,${472 + i * 18}`,
          2,
          sari[2],
        ),
      ),
    ),
    band('M36,358 C22,402 -22,436 -58,449', 8, RUBY),
  );

/** Falls from the crown, behind both shoulders. */
export const veil = (cloth: Material): string =>
  both(
    sash('M44,214 C84,250 78,330 100,400 C118,460 100,520 128,580', [12, 15, 18, 22, 26], cloth, {
      hem: true,
    }),
  );

/** A stole whose ends hang behind a standing figure. */
export const stole = (cloth: Material): string =>
  both(
    sash('M60,380 C110,420 92,520 104,600 C112,660 104,710 128,770', [9, 12, 14, 18, 22], cloth, {
      hem: true,
    }),
  );

/** Worn over the left shoulder. */
export function sacredThread(skin: Material): string {
  const thread = 'M58,362 C50,430 -6,490 -51,508';
  return line(thread, skin[1], 3.2) + line(thread, IVORY, 1.6);
}

/** The vanamala, which hangs to the knees of a standing figure. */
export const longGarland = (order: string[]): string =>
  garland('M-48,362 C-72,450 -88,580 -66,680 C-46,750 46,750 66,680 C88,580 72,450 48,362', order);
