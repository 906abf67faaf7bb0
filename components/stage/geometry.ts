import { modulo, RADIANS_PER_DEGREE } from '@/lib/sky';

/** Pixels from the middle of a drawing, with y downward. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle about its centre. */
export interface Box extends Point {
  width: number;
  height: number;
}

/** Angles here are degrees clockwise from the top. */
export function pointAt(angle: number, radius: number): Point {
  return {
    x: radius * Math.sin(angle * RADIANS_PER_DEGREE),
    y: -radius * Math.cos(angle * RADIANS_PER_DEGREE),
  };
}

export function angleOf({ x, y }: Point): number {
  return modulo(Math.atan2(x, -y) / RADIANS_PER_DEGREE, 360);
}

/** An SVG path for the part of a ring that runs clockwise from one angle to a larger one. */
export function sectorPath(from: number, to: number, inner: number, outer: number): string {
  const large = to - from > 180 ? 1 : 0;
  const at = (angle: number, radius: number): string => {
    const { x, y } = pointAt(angle, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const outerEdge = `M ${at(from, outer)} A ${outer} ${outer} 0 ${large} 1 ${at(to, outer)}`;
  return `${outerEdge} L ${at(to, inner)} A ${inner} ${inner} 0 ${large} 0 ${at(from, inner)} Z`;
}

/** An SVG view box with the origin in the middle. */
export function centredViewBox(width: number, height = width): string {
  return `${-width / 2} ${-height / 2} ${width} ${height}`;
}

export function overlapArea(a: Box, b: Box): number {
  const across = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  const down = (a.height + b.height) / 2 - Math.abs(a.y - b.y);
  return Math.max(across, 0) * Math.max(down, 0);
}

/** The earliest of the choices with the lowest cost. */
export function cheapest<Choice>(choices: readonly Choice[], cost: (choice: Choice) => number): Choice {
  const costs = choices.map(cost);
  return choices[costs.indexOf(Math.min(...costs))]!;
}
