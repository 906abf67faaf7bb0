import { cheapest, type Point, pointAt } from '@/components/stage/geometry';
import { type GrahaPosition, RADIANS_PER_DEGREE, RASHI_DEGREES } from '@/lib/sky';

export const MARK_SIZE = 24;
/** The outer band that holds the rashis' names. */
const NAME_BAND = 46;
const LANE_GAP = MARK_SIZE + 1;
const SHIFTS = Array.from({ length: 61 }, (_, step) => Math.ceil(step / 2) * (step % 2 ? 2 : -2));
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
  return { outer: size / 2 - 4, rim: size / 2 - 4 - NAME_BAND };
}

/** Mesha is at the top and the rashis run anticlockwise, as in a northern birth chart. */
export function chakraAngle(longitude: number): number {
  return RASHI_DEGREES / 2 - longitude;
}

/** Each graha takes the free place nearest its own: sideways within its rashi, or a step inward. */
export function grahaMarks(positions: readonly GrahaPosition[], rim: number): GrahaMark[] {
  const firstLane = rim - MARK_SIZE / 2 - 6;
  const lanes = Array.from(
    { length: Math.floor(firstLane / LANE_GAP) },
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
        (mark) => Math.hypot(mark.centre.x - x, mark.centre.y - y) < MARK_SIZE + 0.5,
      );
      const strays = rashiOf(longitude + shift) !== rashiOf(longitude);
      const moved = Math.abs(shift) * RADIANS_PER_DEGREE * firstLane + (firstLane - radius) * INWARD_COST;
      return moved + (strays ? STRAYING_COST : 0) + (overlaps ? OVERLAP_COST : 0);
    });
    marks.push({ position, centre, tick: pointAt(chakraAngle(longitude), rim) });
  }
  return marks;
}
