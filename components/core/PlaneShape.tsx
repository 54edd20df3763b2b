import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';

/** An airliner from above, centered on the origin, with its nose toward positive x. */
const PLANE_PATH =
  'M12 0C12-.9 10.2-1.5 8.6-1.5H3.6L-2.6-11H-4.8L-1.6-1.5H-7.2L-9.4-4.6H-11.2L-10 0' +
  'L-11.2 4.6H-9.4L-7.2 1.5H-1.6L-4.8 11H-2.6L3.6 1.5H8.6C10.2 1.5 12 .9 12 0Z';
const PLANE_PATH_SIZE = 24;

interface PlaneShapeProps {
  x: number;
  y: number;
  size: number;
  color: string;
  /** Clockwise from pointing right. */
  rotationDeg?: number;
  /** An outline that separates the plane from a line behind it. */
  haloColor?: string;
}

/** The plane motif, for use inside an `Svg`. */
export function PlaneShape({
  x,
  y,
  size,
  color,
  rotationDeg = 0,
  haloColor,
}: PlaneShapeProps): ReactNode {
  const transform = `translate(${x} ${y}) rotate(${rotationDeg}) scale(${size / PLANE_PATH_SIZE})`;
  return (
    <>
      {haloColor && (
        <Path
          d={PLANE_PATH}
          transform={transform}
          stroke={haloColor}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      )}
      <Path d={PLANE_PATH} transform={transform} fill={color} />
    </>
  );
}
