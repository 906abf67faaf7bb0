// Gold, beads and gems.
import { sym } from './curves';
import { vertical } from './definitions';
import { join, round } from './lists';
import { dot, line, shape } from './marks';
import { around } from './patterns';
import { at } from './placement';
import { GOLD, GOLD_LIGHT, GOLD_LINE, IVORY, RUBY } from '../palette';

export const GILT = vertical([0, '#fdeba0'], [0.45, '#e8b82e'], [1, '#b57a0e']);

export const gilt = (d: string, width = 1.1): string => shape(d, GILT, GOLD_LINE, width);

export const dotted = (d: string, size: number, colour: string, gap = size * 1.5): string =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${round(size)}" stroke-dasharray="0.01 ${round(gap)}"/>`;

export const beads = (d: string, size = 4.5, colour = IVORY, rim = GOLD_LINE): string =>
  dotted(d, size + 1.4, rim, size + 0.7) + dotted(d, size, colour, size + 0.7);

/** A strip of gold: a hem, bangle or belt, optionally set with stones. */
export const band = (d: string, width: number, stone?: string): string =>
  join(
    line(d, GOLD_LINE, width + 1.8),
    line(d, GOLD, width),
    line(d, GOLD_LIGHT, width * 0.5),
    stone && dotted(d, width * 0.52, stone, width * 0.9),
  );

export const gem = (x: number, y: number, r: number, colour = RUBY): string =>
  join(
    dot(x, y, r * 1.45, GILT, GOLD_LINE, 0.8),
    dot(x, y, r, colour, GOLD_LINE, 0.5),
    dot(x - r * 0.3, y - r * 0.35, r * 0.28, IVORY),
  );

/** The one motif behind every petal, flame and leaf: base at the origin, tip up. */
export const petal = (w: number, h: number): string =>
  sym(
    `M0,${-h} C${round(w * 0.25)},${round(-h * 0.78)} ${w},${round(-h * 0.68)} ${w},${round(-h * 0.34)} C${w},${round(-h * 0.1)} ${round(w * 0.5)},0 0,0`,
  );

export const leafGem = (w: number, h: number, colour = RUBY): string =>
  gilt(petal(w, h), 0.9) +
  at(0, -h * 0.13, shape(petal(round(w * 0.56), round(h * 0.6)), colour, GOLD_LINE, 0.5));

export const rosette = (r: number, colour = RUBY): string =>
  join(
    dot(0, 0, r, GILT, GOLD_LINE),
    around(10, round(r * 0.76), dot(0, 0, r * 0.2, IVORY, GOLD_LINE, 0.5)),
    gem(0, 0, r * 0.38, colour),
  );
