export const CANVAS_WIDTH = 320;
export const CANVAS_HEIGHT = 200;

/** The position of a shape's origin, in canvas units. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise. */
  rotationDeg?: number;
}

export function formatTransform({x, y, scale = 1, rotationDeg = 0}: Placement): string {
  return `translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`;
}
