import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {
  type BreathingPattern,
  getBreathSeconds,
  getLungFullness,
} from 'utils/breathing/breathingPhases';
import type {Point} from 'utils/geometry/outline';
import {formatLinePath} from 'utils/geometry/svgPath';

const WIDTH = 100;
const HEIGHT = 28;
const POINT_COUNT = 51;

interface PatternCurveProps {
  pattern: BreathingPattern;
  color: string;
}

/** Lung fullness over one breath. */
export function PatternCurve({pattern, color}: PatternCurveProps): ReactNode {
  const points = Array.from({length: POINT_COUNT}, (_, index): Point => {
    const progress = index / (POINT_COUNT - 1);
    const fullness = getLungFullness(pattern, progress * getBreathSeconds(pattern));
    return [progress * WIDTH, (1 - fullness) * HEIGHT];
  });
  return (
    <Svg
      aria-hidden
      width="76%"
      height={HEIGHT + 4}
      viewBox={`-2 -2 ${WIDTH + 4} ${HEIGHT + 4}`}
      preserveAspectRatio="xMinYMid meet">
      <Path
        d={formatLinePath(points)}
        fill={color}
        fillOpacity={0.12}
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
