import type {Point} from 'utils/geometry/outline';

const DEFAULT_DIGIT_COUNT = 2;

function formatPoint(point: Point, digitCount = DEFAULT_DIGIT_COUNT): string {
  return `${point[0].toFixed(digitCount)} ${point[1].toFixed(digitCount)}`;
}

/** SVG path data that joins `points` with straight lines. */
export function formatLinePath(points: readonly Point[], digitCount?: number): string {
  return `M${points.map(point => formatPoint(point, digitCount)).join('L')}`;
}

/** SVG path data from the first point to the last, with the others as quadratic control points. */
export function formatCurvePath(points: readonly Point[]): string {
  const commands = points.map((point, index) => {
    const nextPoint = points[index + 1];
    if (index === 0 || !nextPoint) {
      return `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`;
    }
    const midpoint: Point = [(point[0] + nextPoint[0]) / 2, (point[1] + nextPoint[1]) / 2];
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join('');
}
