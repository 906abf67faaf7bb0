import { bearing, distanceKm } from './distance';
import type { Position } from './types';

/** Pixels from the middle of the drawing, x to the east and y to the south. */
export interface Point {
  x: number;
  y: number;
}

export interface LocatorLayout<Item> {
  /** From the innermost. */
  rings: { km: number; radius: number; label: Point }[];
  /** The corner for the compass mark. */
  north: Point;
  /** `spot` is where the item is. Its `pin` is the closest place to that where it covers nothing else. */
  pins: { item: Item; spot: Point; pin: Point }[];
}

/** A rectangle that pins keep out of. */
interface Box extends Point {
  width: number;
  height: number;
}

const RING_COUNT = 3;
/** Distances for the outer ring that give the inner ones round numbers too, by the ratio between rings. */
const REACHES_KM = {
  5: [25, 50, 100, 250, 500, 1000, 2500, 5000, 10_000, 20_000],
  10: [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000],
};
const STEP = 6;

/** Each ring is `ratio` times as far as the one inside it, so that near and far temples share one drawing. */
function ringScale(distancesKm: number[]): { ratio: number; innerKm: number } {
  const scale = (ratio: keyof typeof REACHES_KM): { ratio: number; innerKm: number } => {
    const reachKm = REACHES_KM[ratio].find((km) => distancesKm.every((distance) => distance <= km)) ?? 20_000;
    return { ratio, innerKm: reachKm / ratio ** (RING_COUNT - 1) };
  };
  const gentle = scale(5);
  const steep = scale(10);
  const crowded = Math.min(...distancesKm) < gentle.innerKm / 2;
  return crowded && steep.innerKm < gentle.innerKm ? steep : gentle;
}

/** The free place closest to `spot`, trying ever larger circles around it; null when the drawing is full. */
function freePlace(spot: Point, fits: (place: Point) => boolean, farthest: number): Point | null {
  for (let away = 0; away <= farthest; away += STEP) {
    const count = Math.min(24, Math.max(1, Math.round((2 * Math.PI * away) / STEP)));
    for (let turn = 0; turn < count; turn++) {
      const angle = (2 * Math.PI * turn) / count;
      const place = { x: spot.x + away * Math.cos(angle), y: spot.y + away * Math.sin(angle) };
      if (fits(place)) return place;
    }
  }
  return null;
}

/** Lays items out by true direction and by distance around `centre`, with square pins that never overlap. */
export function layOutLocator<Item extends Position>(
  centre: Position,
  items: readonly Item[],
  size: { width: number; height: number; pin: number },
): LocatorLayout<Item> {
  const { ratio, innerKm } = ringScale(items.map((item) => distanceKm(centre, item)));
  const ringGap = (Math.min(size.width, size.height) - size.pin) / 2 / RING_COUNT;
  const radiusOf = (km: number): number =>
    ringGap * (km <= innerKm ? km / innerKm : 1 + Math.log(km / innerKm) / Math.log(ratio));

  const spots = items.map((item) => {
    const radius = radiusOf(distanceKm(centre, item));
    const angle = bearing(centre, item);
    return { item, spot: { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) } };
  });
  // The rings are labelled toward the north or the south, whichever has fewer pins in the way.
  const inLine = spots.filter(({ spot }) => Math.abs(spot.x) < size.pin);
  const side = inLine.reduce((sum, { spot }) => sum + Math.sign(spot.y), 0) > 0 ? -1 : 1;
  const rings = Array.from({ length: RING_COUNT }, (_, ring) => {
    const radius = ringGap * (ring + 1);
    return { km: innerKm * ratio ** ring, radius, label: { x: 0, y: side * radius } };
  });
  const north = { x: (size.pin + 16 - size.width) / 2, y: (size.pin - size.height) / 2 };

  // Only the drawn middle of a pin must clear the labels and the centre mark, so their boxes are small.
  const taken: Box[] = [
    { x: 0, y: 0, width: 4, height: 4 },
    { ...north, width: 32, height: 4 },
    ...rings.map(({ label }) => ({ ...label, width: 48, height: 4 })),
  ];
  const fits = ({ x, y }: Point): boolean =>
    2 * Math.abs(x) + size.pin <= size.width &&
    2 * Math.abs(y) + size.pin <= size.height &&
    taken.every(
      (box) =>
        2 * Math.abs(x - box.x) >= box.width + size.pin || 2 * Math.abs(y - box.y) >= box.height + size.pin,
    );
  const pins = spots.flatMap(({ item, spot }) => {
    const pin = freePlace(spot, fits, Math.max(size.width, size.height));
    if (!pin) return [];
    taken.push({ ...pin, width: size.pin, height: size.pin });
    return [{ item, spot, pin }];
  });
  return { rings, north, pins };
}
