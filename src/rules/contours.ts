/** The contour-ring generator behind the breathing shape, illustrations and the app icon. */

/** Rings are centred on the origin and fit within this radius. */
export const CONTOUR_RADIUS = 100;
const POINT_COUNT = 20;
const HEAVY_RING_INTERVAL = 5;
/** Waves per revolution, with each one's amplitude as a fraction of the outermost radius. */
const HARMONICS = [
  { frequency: 2, amplitude: 0.03 },
  { frequency: 3, amplitude: 0.04 },
  { frequency: 5, amplitude: 0.03 },
];
const MAX_DEVIATION = HARMONICS.reduce((total, { amplitude }) => total + amplitude, 0);

export interface ContourOptions {
  ringCount: number;
  /** Radius of the innermost ring, which is a circle. */
  innerRadius: number;
  /** Any number; equal seeds give equal outlines. */
  seed: number;
}

export interface ContourRing {
  path: string;
  /** 0 for the innermost ring, 1 for the outermost. */
  position: number;
  isHeavy: boolean;
}

export interface Point {
  x: number;
  y: number;
}

function formatMidpoint(a: Point, b: Point): string {
  return `${((a.x + b.x) / 2).toFixed(2)} ${((a.y + b.y) / 2).toFixed(2)}`;
}

/** A closed quadratic B-spline with `points` as its control points. */
export function createSmoothLoop(points: Point[]): string {
  const last = points[points.length - 1];
  const first = points[0];
  if (!first || !last) throw new Error('points must not be empty');
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? first;
    return `Q${point.x.toFixed(2)} ${point.y.toFixed(2)} ${formatMidpoint(point, next)}`;
  });
  return `M${formatMidpoint(last, first)}${curves.join('')}Z`;
}

function getDeviation(angle: number, position: number, seed: number): number {
  return HARMONICS.reduce((total, { frequency, amplitude }) => {
    const phaseOffset = seed * frequency ** 3 + position * 0.9;
    return total + amplitude * Math.sin(frequency * angle + phaseOffset);
  }, 0);
}

/** Returns the rings from the centre outward. */
export function createContourRings({
  ringCount,
  innerRadius,
  seed,
}: ContourOptions): ContourRing[] {
  const outerRadius = CONTOUR_RADIUS / (1 + MAX_DEVIATION);
  return Array.from({ length: ringCount }, (_, ringIndex) => {
    const position = ringIndex / (ringCount - 1);
    const meanRadius = innerRadius + (outerRadius - innerRadius) * position ** 1.15;
    const points = Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
      const angle = (pointIndex / POINT_COUNT) * 2 * Math.PI;
      const radius = meanRadius * (1 + position ** 0.7 * getDeviation(angle, position, seed));
      return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    });
    return {
      path: createSmoothLoop(points),
      position,
      isHeavy: ringIndex % HEAVY_RING_INTERVAL === 0,
    };
  });
}
