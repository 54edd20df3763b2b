import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {Intensity} from 'types/generated/api';

const WAVE_PATHS: Record<Intensity, string> = {
  smooth: 'M2 8H20',
  light: 'M2 8Q4.25 5.5 6.5 8T11 8T15.5 8T20 8',
  moderate: 'M2 8Q4.25 1.5 6.5 8T11 8T15.5 8T20 8',
  rough: 'M2 8Q3.5 -3 5 8T8 8T11 8T14 8T17 8T20 8',
};

export function IntensityGlyph({intensity}: {intensity: Intensity}): ReactNode {
  const color = useTheme().tones[intensity].text;
  return (
    <Svg aria-hidden width={22} height={16}>
      <Path
        d={WAVE_PATHS[intensity]}
        fill="none"
        stroke={color}
        strokeWidth={intensity === 'rough' ? 1.7 : 2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
