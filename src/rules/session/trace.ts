/**
 * The trace shapes and the "Find the dot" rule. A shape is a regular polygon with rounded corners,
 * one side per breath phase, within a square from -1 to 1; the circle has two sides of no length.
 */
import type { TraceShape } from '../../types/exercise';
import type { Point } from '../contours';

const MAX_DOT_DISTANCE = 40;
const MAX_OFF_DOT_MS = 1000;

export interface TraceGeometry {
  sideCount: number;
  /** Direction, in radians, in which the first side faces. */
  firstSideAngle: number;
  /** From the shape's centre to the centre of each corner's arc. */
  cornerDistance: number;
  cornerRadius: number;
  centerY: number;
}

export const TRACE_GEOMETRY: Record<TraceShape, TraceGeometry> = {
  square: {
    sideCount: 4,
    firstSideAngle: Math.PI,
    cornerDistance: 0.7 * Math.SQRT2,
    cornerRadius: 0.3,
    centerY: 0,
  },
  triangle: {
    sideCount: 3,
    firstSideAngle: (7 / 6) * Math.PI,
    cornerDistance: 0.92,
    cornerRadius: 0.2,
    centerY: 0.23,
  },
  circle: { sideCount: 2, firstSideAngle: Math.PI, cornerDistance: 0, cornerRadius: 1, centerY: 0 },
};

export function getSideLength({ sideCount, cornerDistance, cornerRadius }: TraceGeometry): number {
  'worklet';
  const halfTurn = Math.PI / sideCount;
  return 2 * (cornerRadius * halfTurn + cornerDistance * Math.sin(halfTurn));
}

/** The point, and its outward direction, after travelling `sidesTravelled` sides clockwise. */
export function getTracePoint(
  geometry: TraceGeometry,
  sidesTravelled: number,
): Point & { angle: number } {
  'worklet';
  const { sideCount, firstSideAngle, cornerDistance, cornerRadius, centerY } = geometry;
  const halfTurn = Math.PI / sideCount;
  const sideAngle = firstSideAngle + 2 * halfTurn * Math.floor(sidesTravelled);

  // Both are measured from the middle of the side. Distance beyond the straight part is on an arc.
  const distance = ((sidesTravelled % 1) - 0.5) * getSideLength(geometry);
  const halfStraight = cornerDistance * Math.sin(halfTurn);
  const straight = Math.max(-halfStraight, Math.min(halfStraight, distance));

  const angle = sideAngle + (distance - straight) / cornerRadius;
  const apothem = cornerDistance * Math.cos(halfTurn);
  return {
    x:
      apothem * Math.cos(sideAngle) -
      straight * Math.sin(sideAngle) +
      cornerRadius * Math.cos(angle),
    y:
      apothem * Math.sin(sideAngle) +
      straight * Math.cos(sideAngle) +
      cornerRadius * Math.sin(angle) +
      centerY,
    angle,
  };
}

/** A lifted finger is null, and counts as off the dot. */
export function isFingerOnDot(finger: Point | null, dot: Point): boolean {
  'worklet';
  return finger !== null && Math.hypot(finger.x - dot.x, finger.y - dot.y) <= MAX_DOT_DISTANCE;
}

export function isDotLost(offDotSinceMs: number | null, elapsedMs: number): boolean {
  'worklet';
  return offDotSinceMs !== null && elapsedMs - offDotSinceMs > MAX_OFF_DOT_MS;
}
