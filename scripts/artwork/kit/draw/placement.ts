// Moving, turning, mirroring and fading markup.
import { stamp } from './definitions';
import { join, type Markup, round } from './lists';

export interface Placement {
  /** Degrees clockwise. */
  turn?: number;
  size?: number;
  flip?: boolean;
}

export const at = (
  x: number,
  y: number,
  markup: Markup,
  { turn = 0, size = 1, flip = false }: Placement = {},
): string =>
  `<g transform="translate(${round(x)} ${round(y)})${turn ? ` rotate(${round(turn)})` : ''}${size !== 1 || flip ? ` scale(${+(flip ? -size : size).toFixed(3)} ${+size.toFixed(3)})` : ''}">${join(markup)}</g>`;

const mirror = (...parts: Markup[]): string => at(0, 0, parts, { flip: true });

export const both = (...parts: Markup[]): string => stamp(parts) + mirror(stamp(parts));

export const fade = (opacity: number, ...parts: Markup[]): string =>
  `<g opacity="${opacity}">${join(parts)}</g>`;

/** Scales each axis on its own, about the origin. */
export const stretch = (x: number, y: number, ...parts: Markup[]): string =>
  `<g transform="scale(${x} ${y})">${join(parts)}</g>`;
