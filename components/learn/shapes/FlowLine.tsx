import {formatTransform} from 'components/learn/shapes/placement';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import {getEndAngleDeg} from 'utils/geometry/drawingCurves';
import type {Point} from 'utils/geometry/outline';
import {formatCurvePath} from 'utils/geometry/svgPath';

const ARROWHEAD_PATH = 'M-4.5 -4L0 0L-4.5 4';

interface FlowLineProps {
  points: readonly Point[];
  color: string;
  width?: number;
  opacity?: number;
  isDotted?: boolean;
  hasArrow?: boolean;
}

/** A smooth line for a current of air or a flight path. */
export function FlowLine({
  points,
  color,
  width = 2,
  opacity,
  isDotted,
  hasArrow,
}: FlowLineProps): ReactNode {
  const endPoint = points.at(-1);
  return (
    <G stroke={color} strokeWidth={width} opacity={opacity}>
      <Path
        d={formatCurvePath(points)}
        strokeDasharray={isDotted ? [0.1, width * 2.6] : undefined}
      />
      {hasArrow && endPoint && (
        <Path
          d={ARROWHEAD_PATH}
          transform={formatTransform({
            x: endPoint[0],
            y: endPoint[1],
            rotationDeg: getEndAngleDeg(points),
          })}
        />
      )}
    </G>
  );
}
