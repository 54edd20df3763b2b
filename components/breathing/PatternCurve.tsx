import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {
  type BreathingPattern,
  getBreathSeconds,
  getLungFullness,
} from 'utils/breathing/breathingPhases';

const WIDTH = 100;
const HEIGHT = 28;
const POINT_COUNT = 51;

interface PatternCurveProps {
  pattern: BreathingPattern;
  color: string;
}

/** Lung fullness over one breath. */
export function PatternCurve({pattern, color}: PatternCurveProps): ReactNode {
  const points = Array.from({length: POINT_COUNT}, (_, index) => {
    const progress = index / (POINT_COUNT - 1);
    const fullness = getLungFullness(pattern, progress * getBreathSeconds(pattern));
    return `${(progress * WIDTH).toFixed(1)} ${((1 - fullness) * HEIGHT).toFixed(2)}`;
  });
  const path = `M${points.join('L')}`;
  return (
    <Svg
      aria-hidden
      width="76%"
      height={HEIGHT + 4}
      viewBox={`-2 -2 ${WIDTH + 4} ${HEIGHT + 4}`}
      preserveAspectRatio="xMinYMid meet">
      <Path
        d={path}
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
