import {PressableArea} from 'components/core/PressableArea';
import {getTextColor} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';

const VIBRATION_PATH = 'M5 9V19M1.5 11.5V16.5M23 9V19M26.5 11.5V16.5';
const STRIKE_PATH = 'M4 4L24 24';

interface HapticsToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function HapticsToggle({value, onChange}: HapticsToggleProps): ReactNode {
  const color = getTextColor(useTheme(), value ? 'primary' : 'secondary');
  return (
    <PressableArea
      role="switch"
      aria-label="Haptics"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.control}>
      <Svg aria-hidden width={28} height={28}>
        <G fill="none" stroke={color} strokeWidth={1.6} strokeLinecap="round">
          <Rect transform="translate(8.5 4)" width={11} height={20} rx={2.5} />
          <Path d={value ? VIBRATION_PATH : STRIKE_PATH} />
        </G>
      </Svg>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  control: {alignItems: 'center', justifyContent: 'center'},
});
