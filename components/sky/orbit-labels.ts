import { type Box, cheapest, overlapArea, type Point, pointAt } from '@/components/stage/geometry';

const LABEL_HEIGHT = 20;
const LABEL_DIRECTIONS = [180, 0, 90, 270, 135, 225, 45, 315];
const LABEL_GAPS = [0, 12, 26];
/** A pixel of distance from its globe is as bad as covering this many square pixels. */
const GAP_COST = 3;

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
