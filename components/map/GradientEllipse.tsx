import {type ReactNode, useId} from 'react';
import {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import type {Point} from 'utils/geometry/outline';

/** The opacity of a blurred disc, from its center to its edge. */
const FALLOFF = [1, 0.92, 0.68, 0.34, 0.1, 0];

interface GradientEllipseProps {
  center: Point;
  radii: Point;
  color: string;
  opacity?: number;
}

/** An ellipse that fades out. A gradient looks the same on every platform, unlike a blur filter. */
export function GradientEllipse({
  center: [x, y],
  radii: [radiusX, radiusY],
  color,
  opacity = 1,
}: GradientEllipseProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF.map((share, index) => (
            <Stop
              key={index}
              offset={index / (FALLOFF.length - 1)}
              stopColor={color}
              stopOpacity={share * opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
