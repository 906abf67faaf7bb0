import { describe, expect, it } from 'vitest';
import { overlapArea } from '@/components/stage/geometry';
import { grahaPositions, heliocentricLongitude, PLANETS } from '@/lib/sky';
import { DAY_MS } from '@/lib/time';
import { chakraRadii, grahaMarks, MARK_SIZE } from './chakra-layout';
import { labelBoxes } from './orbit-labels';
import { globeBox, placeGlobe } from './orbit-layout';

/** The drawing's width on a 320 px phone. */
const SMALLEST = 286;
const INSTANTS = Array.from({ length: 300 }, (_, index) => Date.UTC(2020, 0, 1) + index * 23 * DAY_MS);

const pairs = <Item>(items: Item[]): [Item, Item][] =>
  items.flatMap((a, index) => items.slice(index + 1).map((b): [Item, Item] => [a, b]));

describe('on the smallest phone', () => {
  it('no graha covers another, even with eight in Makara in February 1962', () => {
    for (const at of [Date.UTC(1962, 1, 5), Date.UTC(2025, 2, 29, 11), ...INSTANTS]) {
      const centres = grahaMarks(grahaPositions(at), chakraRadii(SMALLEST).rim).map(({ centre }) => centre);
      const gaps = pairs(centres).map(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y));
      expect(Math.min(...gaps)).toBeGreaterThan(MARK_SIZE - 0.1);
    }
  });

  it("no planet's name runs into another or off the stage, from any side", () => {
    INSTANTS.forEach((at, index) => {
      const viewpoint = { turn: index, lean: (index % 12) / 10 };
      const globes = PLANETS.map((planet) =>
        globeBox(placeGlobe(planet, heliocentricLongitude(planet, at)), viewpoint, SMALLEST / 200),
      );
      const labels = labelBoxes(
        globes,
        globes.map(() => 52),
        globes,
        { width: SMALLEST, height: 336 },
      );
      // The boxes have a margin of a few pixels around the letters.
      const letters = labels.map((label) => ({ ...label, width: label.width - 6, height: label.height - 6 }));
      expect(Math.max(...pairs(letters).map(([a, b]) => overlapArea(a, b)))).toBe(0);
      expect(Math.max(...labels.map(({ x, width }) => Math.abs(x) + width / 2))).toBeLessThanOrEqual(
        SMALLEST / 2,
      );
    });
  });
});
