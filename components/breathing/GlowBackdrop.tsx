import {BREATHING_COLORS} from 'components/breathing/breathingTheme';
import {type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

interface GlowBackdropProps {
  centerXPercent: number;
  centerYPercent: number;
}

/** A green radial gradient that fills its parent. */
export function GlowBackdrop({centerXPercent, centerYPercent}: GlowBackdropProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={centerXPercent}
            cy={centerYPercent}
            r={62}>
            <Stop offset={0} stopColor={BREATHING_COLORS.glow} />
            <Stop offset={0.55} stopColor={BREATHING_COLORS.glow} stopOpacity={0.3} />
            <Stop offset={1} stopColor={BREATHING_COLORS.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
