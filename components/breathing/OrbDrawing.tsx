import {BREATHING_COLORS} from 'components/breathing/breathingTheme';
import {memo, type ReactNode, useId} from 'react';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

/** The green sphere and its two halos. */
export const OrbDrawing = memo(function OrbDrawing({size}: {size: number}): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={-8} cy={-14} r={50}>
          <Stop offset={0} stopColor={BREATHING_COLORS.orbHighlight} />
          <Stop offset={1} stopColor={BREATHING_COLORS.orbShade} />
        </RadialGradient>
      </Defs>
      <Circle r={50} fill={BREATHING_COLORS.accent} opacity={0.09} />
      <Circle r={42.5} fill={BREATHING_COLORS.accent} opacity={0.14} />
      <Circle r={35} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
