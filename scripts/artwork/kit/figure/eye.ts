// The eye and brow on the viewer's right, in face coordinates.
import { type PathPoint, type Point, sample } from '../draw/curves';
import { vertical } from '../draw/definitions';
import { join, times } from '../draw/lists';
import { brush, dot, glow, shape } from '../draw/marks';
import { at, fade } from '../draw/placement';
import { polygon } from '../draw/polygons';
import { INK, IVORY, type Material } from '../palette';

export interface EyeStyle {
  meditating?: boolean;
  /** Height of the opening: 0.8 is heavy-lidded, 1.25 wide awake. */
  open?: number;
  /** Scale of the whole eye; a child's is larger. */
  size?: number;
  /** Degrees by which the outer corner rises. */
  slant?: number;
  /** Length of the kohl line past the outer corner. */
  kohl?: number;
  iris?: string;
  /** `lift` raises the whole brow and `arch` its middle. The inner end never dips, which would read as anger. */
  brow?: false | { weight?: number; arch?: number; lift?: number; colour?: string };
}

function lids(meditating: boolean, open: number): [upper: string, lower: string] {
  if (meditating)
    return ['M9,3 C15,2 20,4.2 28,4 C35,3.8 40,1.4 45,-2.5', 'M9,3 C15,5 20,9.4 28,9 C36,8.4 41,3.6 45,-2.5'];
  const up = (open - 1) * 7;
  const down = (open - 1) * 4;
  return [
    `M9,4.4 C14,${-1.6 - up} 20,${-4.4 - up} 28,${-4 - up} C35,${-3.6 - up} 39,${-1.4 - up / 2} 45,-2.4`,
    `M9,4.4 C15,4.2 20,${6.8 + down} 28,${6.4 + down} C36,${5.8 + down} 41,2.4 45,-2.4`,
  ];
}

const heightAt = (lid: PathPoint[], x: number): number =>
  lid.reduce((a, b) => (Math.abs(b.x - x) < Math.abs(a.x - x) ? b : a)).y;

function eyebrow({ weight = 2.6, arch = 0, lift = 0, colour = INK }): string {
  return at(0, -lift, brush(`M7,-16 C16,${-24 - arch} 34,${-25 - arch} 47,-12.5`, weight, colour));
}

/** The lid always cuts the iris, so the gaze never stares. */
export function eye([light, shadow, lineColour]: Material, style: EyeStyle = {}): string {
  const {
    meditating = false,
    open = 1,
    size = 1,
    slant = 0,
    kohl = 4.5,
    iris = '#4a2412',
    brow = {},
  } = style;
  const [upper, lower] = lids(meditating, open);
  const [top, bottom] = [sample(upper, 0.4), sample(lower, 0.4)];
  const disc = (r: number): string =>
    polygon(
      times(40, (_, t): Point => {
        const x = 24.6 + r * Math.cos(t * 2 * Math.PI);
        const y = (meditating ? 3.2 : -0.2) + r * Math.sin(t * 2 * Math.PI);
        return [x, Math.min(Math.max(y, heightAt(top, x)), heightAt(bottom, x))];
      }),
      0.05,
    );
  const white = polygon(
    [...top, ...[...bottom].reverse()].map((p) => [p.x, p.y]),
    0.05,
  );
  const crease = meditating ? 'M10,-1 C17,-10 32,-11 43,-5' : 'M11,-1 C17,-10 31,-12 42,-7';
  const parts = [
    glow(25, -6, 23, 12, shadow, 0.85),
    shape(white, vertical([0, '#dcc8b8'], [0.55, '#fffaf2'])),
    shape(disc(meditating ? 5.6 : 3.7 + 3.5 * open), iris),
    shape(disc(meditating ? 3.2 : 4.6), INK),
    meditating ? glow(27, -2, 13, 5, light, 0.9) : dot(26.4, -1, 1.1, IVORY),
    brush(lower, 1.2, INK),
    brush(upper, meditating ? 2.7 : 3.3, INK),
    brush(
      `${meditating ? 'M34,3 C40,1.6 45,-1.4' : 'M34,-1.6 C40,-0.8 45,-2.2'} ${45 + kohl},${-2.5 - kohl * 0.55}`,
      2.2,
      INK,
    ),
    fade(0.6, at(0, Math.min(0, 1 - open) * 5, brush(crease, 1.1, lineColour))),
  ];
  return join(at(25, 1, at(-25, -1, parts), { size, turn: -slant }), brow && eyebrow(brow));
}
