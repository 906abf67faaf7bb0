// Arms, posed by three joints. "Right" always means the deity's right: the viewer's left.
import { distance, type Point, pointAt, sample } from '../draw/curves';
import { band, leafGem } from '../draw/goldwork';
import { join, type Markup, times } from '../draw/lists';
import { form } from '../draw/marks';
import { at } from '../draw/placement';
import { across, beyond, tube } from '../draw/tubes';
import { EMERALD, type Material, RUBY } from '../palette';

export type Joints = readonly [shoulder: Point, elbow: Point, wrist: Point];

export interface Hand {
  art: Markup;
  /** Degrees clockwise from fingers up. */
  turn: number;
  flip?: boolean;
  /** The angle at which the forearm arrives, when it differs from `turn`. */
  heading?: number;
}

export interface ArmStyle {
  girth?: number;
  sleeve?: Material;
  /** Draws the nth bangle along a path. */
  ring?: (d: string, index: number) => Markup;
  /** A gold armlet; without it the upper arm wears two rings. */
  jewel?: boolean;
  crest?: boolean;
  handSize?: number;
}

/** Fuse `parts` with a torso in form(), then draw `dress` (sleeve, armlet) and `fore` (hand, bangles). */
export interface Arm {
  parts: [upper: Point[], lower: Point[]];
  dress: string;
  fore: string;
}

/** A gently bowed bone. With `heading` (degrees from upright) it curves to arrive that way, so wrists never snap. */
function bone(a: Point, b: Point, heading?: number): string {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  const bow = Math.sign(a[0]) * 2.5;
  const reach = distance(a, b) * 0.2;
  const angle = ((heading ?? 0) * Math.PI) / 180;
  const last =
    heading === undefined
      ? [a[0] + dx * 0.66, a[1] + dy * 0.66]
      : [b[0] - reach * Math.sin(angle), b[1] + reach * Math.cos(angle)];
  return `M${a} C${a[0] + dx * 0.4 + bow},${a[1] + dy * 0.4} ${last} ${b}`;
}

const bangle = (d: string, index: number): string => band(d, 4, index === 1 ? RUBY : undefined);

export function arm([shoulder, elbow, wrist]: Joints, hand: Hand, style: ArmStyle = {}): Arm {
  const { girth = 1, sleeve, ring = bangle, jewel = true, crest = jewel, handSize = 1.08 } = style;
  const upper = [bone(shoulder, elbow), [24, 23.5, 20.5, 18].map((r) => r * girth)] as const;
  const forearm = bone(elbow, wrist, hand.heading ?? hand.turn);
  const radii = [18 * girth, 16.5 * girth, 12.5 * girth, 9 * handSize];
  const mid = pointAt(sample(upper[0], 1), 0.545);
  const wristRing = (i: number): Markup =>
    ring(
      across(
        forearm,
        radii.map((r) => r + 1),
        1 - (i * 5.4) / distance(elbow, wrist),
        -2.5,
      ),
      i,
    );
  return {
    parts: [tube(...upper), tube(forearm, radii)],
    dress: join(
      sleeve && form([tube(...upper).filter((p) => beyond(mid, p) < 2)], sleeve, 9),
      jewel
        ? [
            band(across(...upper, 0.56), 8, EMERALD),
            crest && at(mid.x, mid.y, leafGem(8, 21), { turn: mid.heading - 90 }),
          ]
        : times(2, (i) => ring(across(...upper, 0.52 + i * 0.07), i)),
    ),
    fore: join(
      at(...wrist, hand.art, { turn: hand.turn, flip: hand.flip, size: handSize }),
      times(3, wristRing),
    ),
  };
}

/** A whole arm painted on its own: the rear pair of a four-armed form. */
export function rearArm(skin: Material, joints: Joints, hand: Hand, style?: ArmStyle): string {
  const { parts, dress, fore } = arm(joints, hand, { ...style, crest: false });
  return form(parts, skin, 11) + dress + fore;
}
