import {Icon, type IconName} from 'components/core/Icon';
import {PlaneShape} from 'components/core/PlaneShape';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';

const WIDTH = 220;
const HEIGHT = 140;
const CLOUD_PATH = 'M10 30A10 10 0 0 1 11 10A14 14 0 0 1 38 9A11 11 0 0 1 48 16A7 7 0 0 1 49 30Z';
const TRAIL_PATH = 'M14 96Q22 78 30 88T46 85T64 80T88 74';

/** A round sky with clouds, around `icon` or, without one, the plane and its trail. */
export function CloudDrawing({icon}: {icon?: IconName}): ReactNode {
  const theme = useTheme();
  const {primary, moderate} = theme.tones;
  const cloudProps = {
    d: CLOUD_PATH,
    fill: theme.isDark ? theme.border : theme.surface,
    stroke: theme.border,
  };
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={110} cy={70} r={64} fill={primary.tint} />
        <Circle cx={158} cy={28} r={13} fill={moderate.fill} opacity={0.8} />
        <Path {...cloudProps} transform="translate(150 24) scale(0.85)" />
        <Path {...cloudProps} transform="translate(38 96) scale(1.15)" />
        {!icon && (
          <>
            <Path
              d={TRAIL_PATH}
              fill="none"
              stroke={primary.fill}
              strokeOpacity={0.45}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <PlaneShape x={120} y={67} size={54} rotationDeg={-12} color={primary.fill} />
          </>
        )}
      </Svg>
      {icon && (
        <View style={[StyleSheet.absoluteFill, styles.icon]}>
          <Icon name={icon} size={52} color="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {alignItems: 'center', justifyContent: 'center'},
});
