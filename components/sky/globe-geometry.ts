import { BufferAttribute, BufferGeometry, Color, MathUtils, SphereGeometry, Vector3 } from 'three';
import { globeColors } from '@/assets/palette';
import type { Globe } from './orbit-layout';

/** Above zero, a point of a globe takes the colour of its markings. */
type Pattern = (point: Vector3) => number;

const blotches =
  (size: number): Pattern =>
  ({ x, y, z }) =>
    Math.sin(size * x + 2 * Math.sin(size * z)) * Math.sin(size * y + 1) +
    0.5 * Math.sin(size * 1.7 * z + 3 * x) -
    0.15;
const bands =
  (count: number): Pattern =>
  ({ x, z }) =>
    Math.sin(count * z + 0.4 * Math.sin(5 * x));

const PATTERNS: Record<Globe, Pattern> = {
  sun: (point) => blotches(8)(point) / 3,
  mercury: blotches(6),
  venus: bands(5),
  earth: (point) => 4 * blotches(3.2)(point),
  mars: blotches(4),
  jupiter: (point) => 2 * bands(13)(point),
  saturn: bands(11),
  uranus: bands(4),
  neptune: bands(7),
};

/** A unit sphere with its pole along z. It is painted by vertex, so there is no texture to load. */
export function globeGeometry(globe: Globe): BufferGeometry {
  const geometry = new SphereGeometry(1, 48, 40).rotateX(Math.PI / 2);
  const [ground, marking] = [new Color(globeColors[globe][0]), new Color(globeColors[globe][1])];
  const points = geometry.getAttribute('position');
  const colors = new BufferAttribute(new Float32Array(points.count * 3), 3);
  const [point, color] = [new Vector3(), new Color()];
  for (let index = 0; index < points.count; index += 1) {
    const strength = PATTERNS[globe](point.fromBufferAttribute(points, index));
    color.lerpColors(ground, marking, MathUtils.smoothstep(strength, -0.6, 0.6));
    colors.setXYZ(index, color.r, color.g, color.b);
  }
  return geometry.setAttribute('color', colors);
}

/** Points scattered evenly over a sphere, the same ones each time. */
export function starGeometry(count: number, radius: number): BufferGeometry {
  MathUtils.seededRandom(count);
  const star = (): Vector3 =>
    new Vector3().setFromSphericalCoords(
      radius,
      Math.acos(2 * MathUtils.seededRandom() - 1),
      2 * Math.PI * MathUtils.seededRandom(),
    );
  return new BufferGeometry().setFromPoints(Array.from({ length: count }, star));
}
