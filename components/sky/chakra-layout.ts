import { cheapest, type Point, pointAt } from '@/components/stage/geometry';
import { type GrahaPosition, RADIANS_PER_DEGREE, RASHI_DEGREES } from '@/lib/sky';

export const MARK_SIZE = 24;
/** The outer band that holds the rashis' names: wide enough for the longest that lies across it. */
const NAME_BAND = { least: 46, share: 0.14 };
const LANE_GAP = MARK_SIZE / 2;
/** Degrees to either side: 0, 3, -3, 6, -6 and so on. */
const SHIFTS = Array.from({ length: 31 }, (_, step) => Math.ceil(step / 2) * (step % 2 ? 3 : -3));
/** Costs, as pixels of displacement. Leaving its rashi would misplace a graha, so that comes last. */
const INWARD_COST = 0.6;
const STRAYING_COST = 200;
const OVERLAP_COST = 10_000;

export interface ChakraRadii {
  outer: number;
  /** Where the names end and the grahas' true places are ticked. */
  rim: number;
}

export interface GrahaMark {
  position: GrahaPosition;
  /** Its true place on the rim. */
  tick: Point;
  centre: Point;
}

export function chakraRadii(size: number): ChakraRadii {
  const outer = size / 2 - 4;
  return { outer, rim: outer - Math.max(NAME_BAND.least, size * NAME_BAND.share) };
}

/** Mesha is at the top and the rashis run anticlockwise, as in a northern birth chart. */
export function chakraAngle(longitude: number): number {
  return RASHI_DEGREES / 2 - longitude;
}

/** Each graha takes the free place nearest its own: sideways within its rashi, or a step inward. */
export function grahaMarks(positions: readonly GrahaPosition[], rim: number): GrahaMark[] {
  const firstLane = rim - MARK_SIZE / 2 - 4;
  const lanes = Array.from(
    { length: Math.floor(firstLane / LANE_GAP) - 1 },
    (_, lane) => firstLane - lane * LANE_GAP,
  );
  const rashiOf = (longitude: number): number => Math.floor(longitude / RASHI_DEGREES);
  const marks: GrahaMark[] = [];

  for (const position of [...positions].sort((a, b) => a.longitude - b.longitude)) {
    const { longitude } = position;
    const choices = lanes.flatMap((radius) =>
      SHIFTS.map((shift) => ({ radius, shift, centre: pointAt(chakraAngle(longitude + shift), radius) })),
    );
    const { centre } = cheapest(choices, ({ radius, shift, centre: { x, y } }) => {
      const overlaps = marks.some(
        (mark) => Math.hypot(mark.centre.x - x, mark.centre.y - y) < MARK_SIZE - 0.01,
      );
      const strays = rashiOf(longitude + shift) !== rashiOf(longitude);
      const moved = Math.abs(shift) * RADIANS_PER_DEGREE * firstLane + (firstLane - radius) * INWARD_COST;
      return moved + (strays ? STRAYING_COST : 0) + (overlaps ? OVERLAP_COST : 0);
    });
    marks.push({ position, centre, tick: pointAt(chakraAngle(longitude), rim) });
  }
  return marks;
}
