import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {HEADER_COLORS} from 'theme/colors';

/** Fills its parent with the blue of the flight header. */
export function HeaderGradient(): ReactNode {
  return (
    <LinearGradient
      colors={HEADER_COLORS.gradient}
      locations={[0, 0.75, 1]}
      start={{x: 0.45, y: 0}}
      end={{x: 0.55, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}
