import { type Box, cheapest, overlapArea, type Point, pointAt } from '@/components/stage/geometry';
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

export const LABEL_HEIGHT = 20;
const RADIANS_PER_PIXEL = 0.01;
/** Leaning further would line the planets up edge on, one behind another. */
const MOST_LEAN = 1.15;
const LABEL_DIRECTIONS = [180, 0, 90, 270, 135, 225, 45, 315];
const LABEL_GAPS = [0, 12, 26];
/** A pixel of distance from its globe is as bad as covering this many square pixels. */
const GAP_COST = 3;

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

/** Puts each name beside its globe, on the side where it covers least, and inside the drawing. */
export function labelBoxes(
  globes: readonly Box[],
  widths: readonly number[],
  obstacles: readonly Box[],
  drawing: { width: number; height: number },
): Box[] {
  const labels: Box[] = [];
  globes.forEach((globe, index) => {
    const width = widths[index] ?? 0;
    const within = (value: number, room: number): number => Math.min(Math.max(value, -room / 2), room / 2);
    const choices = LABEL_GAPS.flatMap((gap) =>
      LABEL_DIRECTIONS.map((direction) => {
        const way = pointAt(direction, 1);
        const x = globe.x + way.x * ((globe.width + width) / 2 + gap);
        const y = globe.y + way.y * ((globe.height + LABEL_HEIGHT) / 2 + gap);
        return {
          gap,
          x: within(x, drawing.width - width),
          y: within(y, drawing.height - LABEL_HEIGHT),
          width,
          height: LABEL_HEIGHT,
        };
      }),
    );
    const covered = (boxes: readonly Box[], choice: Box): number =>
      boxes.reduce((sum, box) => sum + overlapArea(box, choice), 0);
    // Whole pixels, so that rounding never picks between two sides that are equally free.
    labels.push(
      cheapest(choices, (choice) =>
        Math.round(choice.gap * GAP_COST + covered(obstacles, choice) + 20 * covered(labels, choice)),
      ),
    );
  });
  return labels;
}

/** The line from a globe's edge to its name's edge, or null where the two touch. */
export function leader(globe: Box, label: Box): [Point, Point] | null {
  const [x, y] = [label.x - globe.x, label.y - globe.y];
  const leaves = globe.width / 2 / Math.hypot(x, y);
  const arrives = 1 - Math.min(label.width / 2 / Math.abs(x), (label.height / 2 - 3) / Math.abs(y));
  const along = (share: number): Point => ({ x: globe.x + x * share, y: globe.y + y * share });
  return leaves < arrives ? [along(leaves), along(arrives)] : null;
}
