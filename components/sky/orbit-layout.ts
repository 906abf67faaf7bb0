import type { Box, Point } from '@/components/stage/geometry';
import { type Planet, RADIANS_PER_DEGREE } from '@/lib/sky';

export type Globe = Planet | 'sun';

/**
 * Orbit and globe radii, where the drawing's radius is 100. At true scale the planets would be specks and
 * the inner four would vanish into the Sun, so only their order and their directions are real.
 */
export const GLOBES: Record<Globe, { orbit: number; radius: number }> = {
  sun: { orbit: 0, radius: 12.5 },
  mercury: { orbit: 19, radius: 4.5 },
  venus: { orbit: 29, radius: 6.5 },
  earth: { orbit: 41, radius: 7.5 },
  mars: { orbit: 51, radius: 6 },
  jupiter: { orbit: 63, radius: 11.5 },
  saturn: { orbit: 74, radius: 9 },
  uranus: { orbit: 83, radius: 7 },
  neptune: { orbit: 91, radius: 7 },
};

/** In radians: the turn about the Sun, then the lean away from a view straight down on the orbits. */
export interface Viewpoint {
  turn: number;
  lean: number;
}

export interface PlacedGlobe {
  globe: Globe;
  /** In the plane of the orbits, in the units of `GLOBES`, with y upward. */
  x: number;
  y: number;
}

const RADIANS_PER_PIXEL = 0.01;
/** Leaning further would line the planets up edge on, one behind another. */
const MOST_LEAN = 1.15;

export function dragged({ turn, lean }: Viewpoint, { x, y }: Point): Viewpoint {
  return {
    turn: turn + x * RADIANS_PER_PIXEL,
    lean: Math.min(Math.max(lean - y * RADIANS_PER_PIXEL, 0), MOST_LEAN),
  };
}

export function placeGlobe(globe: Globe, longitude: number): PlacedGlobe {
  const { orbit } = GLOBES[globe];
  const radians = longitude * RADIANS_PER_DEGREE;
  return { globe, x: orbit * Math.cos(radians), y: orbit * Math.sin(radians) };
}

/** The square that a globe covers on the screen. The camera is orthographic: distance changes no size. */
export function globeBox(
  { globe, x, y }: PlacedGlobe,
  { turn, lean }: Viewpoint,
  pixelsPerUnit: number,
): Box {
  const size = 2 * GLOBES[globe].radius * pixelsPerUnit;
  return {
    x: (x * Math.cos(turn) - y * Math.sin(turn)) * pixelsPerUnit,
    y: -(x * Math.sin(turn) + y * Math.cos(turn)) * Math.cos(lean) * pixelsPerUnit,
    width: size,
    height: size,
  };
}
