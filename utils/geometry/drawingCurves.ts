export type CurvePoint = readonly [x: number, y: number];

const SAMPLE_SPACING = 2;

/** Points of the graph of `getY`, from `startX` to `endX` inclusive. */
export function sampleCurve(
  startX: number,
  endX: number,
  getY: (x: number) => number,
): CurvePoint[] {
  const intervalCount = Math.ceil((endX - startX) / SAMPLE_SPACING);
  return Array.from({length: intervalCount + 1}, (_, index) => {
    const x = startX + ((endX - startX) * index) / intervalCount;
    return [x, getY(x)];
  });
}

/** A Gaussian that is 1 at `center` and 1/e at a distance of `width`. */
export function computeGaussian(x: number, center: number, width: number): number {
  return Math.exp(-(((x - center) / width) ** 2));
}

function formatPoint([x, y]: CurvePoint): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** An SVG path from the first point to the last, with the others as quadratic control points. */
export function buildCurvePath(points: readonly CurvePoint[]): string {
  const commands = points.map((point, index) => {
    const nextPoint = points[index + 1];
    if (index === 0 || !nextPoint) {
      return `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`;
    }
    const midpoint: CurvePoint = [(point[0] + nextPoint[0]) / 2, (point[1] + nextPoint[1]) / 2];
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join('');
}

/** The direction of the curve at its last point, clockwise from the positive x axis. */
export function getEndAngleDeg(points: readonly CurvePoint[]): number {
  const [start, end] = points.slice(-2);
  if (!start || !end) {
    throw new Error(`points must hold at least 2 points, got ${points.length}`);
  }
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}
