// Hanuman's head and tail, for his own picture and for Rama's.
import { pointAt, sample, sym } from '../draw/curves';
import { vertical } from '../draw/definitions';
import { band, leafGem, petal } from '../draw/goldwork';
import { join, nth } from '../draw/lists';
import { brush, form, glow, shape } from '../draw/marks';
import { along } from '../draw/patterns';
import { at, both, fade } from '../draw/placement';
import { across, tube } from '../draw/tubes';
import { domedCrown, hoops } from '../figure/crowns';
import { eye } from '../figure/eye';
import { ears } from '../figure/face';
import { hairline, longHair } from '../figure/hair';
import { urdhvaPundra } from '../figure/tilaks';
import { type Material, RUBY, SKIN } from '../palette';

const FUR: Material = ['#7c3414', '#4c1c0a', '#2c0e04'];
const MUZZLE: Material = ['#fdc48c', '#f0904c', '#6e1f08'];

/** A noble vanara face with its crown, in face coordinates. */
export function hanumanHead(): string {
  const skin = SKIN.sindoor;
  const tuft = shape(petal(7, 20), vertical([0, FUR[0]], [1, FUR[1]]), FUR[2], 0.7);
  return join(
    both(along('M8,66 C30,62 50,44 51,8', 8, tuft, { turn: 222 })),
    at(0, -3, hairline(FUR), { size: 1.02 }),
    at(0, -2, ears(skin), { size: 1.12 }),
    form([sym('M0,-62 C30,-62 51,-46 52,-12 C56,14 53,34 41,50 C32,64 16,73 0,73')], skin, 13, 1.2),
    both(
      glow(24, -4, 25, 22, MUZZLE[0], 0.6),
      glow(38, 24, 14, 14, '#e8402c', 0.4),
      glow(8, 8, 5, 16, skin[1], 0.7),
    ),
    both(eye(skin, { open: 1.1, size: 0.94, kohl: 2, iris: '#6a3410', brow: { weight: 3.8, arch: 1 } })),
    form([sym('M0,48 L24,48 C23,62 12,68 0,68')], MUZZLE, 6, 0.5),
    form([sym('M0,13 C10,13 14,19 21,24 C31,30 34,40 29,46 C22,54 10,55 0,55')], MUZZLE, 9, 0),
    shape(sym('M0,53 L17,52 C13,58 6,60 0,60'), '#cf3a3c'),
    brush('M-32,41 C-24,53 -10,54 0,53.6 C10,54 24,53 32,41', 2.4, '#5c1016'),
    glow(0, 19, 11, 13, skin[0], 1),
    both(
      fade(0.5, brush('M7,-12 C4,-4 4,8 7,18', 1, skin[2])),
      brush('M7,17 C15,21 14,28 8,28', 1.5, skin[2]),
      brush('M1,29 C4,27 6,24 9,26', 2.8, skin[2]),
    ),
    both(fade(0.6, brush('M13,19 C26,25 36,36 30,47', 1.5, skin[2]))),
    fade(0.3, brush('M0,30 L0,42', 1.2, skin[2])),
    at(0, -6, hairline(FUR), { size: 0.9 }),
    urdhvaPundra(),
    at(0, -3, hoops(), { size: 1.12 }),
    domedCrown(),
  );
}

export const hanumanMane = (): string => longHair(FUR);

/** The tail, along a spine that starts behind the hips, with a bell near its tip. */
export function tail(spine: string): string {
  const radii = [12, 11, 10, 9, 8];
  const end = nth(sample(spine), -1);
  const bell = pointAt(sample(spine), 0.88);
  return join(
    form([tube(spine, radii)], SKIN.sindoor, 7),
    at(end.x, end.y, form([petal(12, 40)], FUR, 6, 1), { turn: end.heading + 90 }),
    band(across(spine, radii, 0.88), 6, RUBY),
    at(bell.x, bell.y + 10, leafGem(6, 20), { turn: 180 }),
  );
}
