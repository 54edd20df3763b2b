import {PlaneShape} from 'components/core/PlaneShape';
import {LinearGradient} from 'expo-linear-gradient';
import {type ReactNode, useId} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Defs, G, LinearGradient as SvgGradient, Path, Stop} from 'react-native-svg';
import {HEADER_COLORS} from 'theme/colors';
import {useTheme} from 'theme/useTheme';

const DAWN_PALETTE = {
  sky: ['#0D2148', '#2D5FB3', '#A9BFE6', '#F6DCC4', '#FBE3C8'],
  sun: '#FFEFD4',
  farCloud: '#FFF6EC66',
  nearCloud: '#FFF9F2D9',
} as const;
const DUSK_PALETTE = {
  sky: ['#050B18', '#122C5E', '#414F8C', '#A8799A', '#E0A58F'],
  sun: '#FBDDB4',
  farCloud: '#66588CF2',
  nearCloud: '#1B2A50F2',
} as const;
const SKY_COLOR_LOCATIONS = [0, 0.45, 0.73, 0.87, 1] as const;

// The paths are drawn at this width and scaled to the screen's.
const PATH_WIDTH = 390;
const TRAIL_HEIGHT = 96;
const CLOUD_HEIGHT = 100;
const TRAIL_PATH =
  'M-4 76C2 80 6 88 12 86S24 68 34 70S46 81 56 77S68 62 78 63S90 69 100 65S114 56 124 56' +
  'S140 54 150 51S170 46 184 44L258 32';
const FAR_CLOUD_PATH = 'M0 30C50 20 90 46 150 40S240 20 290 32S360 40 390 32V100H0Z';
const NEAR_CLOUD_PATH = 'M0 58C50 46 80 70 130 62S210 46 260 60S350 68 390 54V100H0Z';
const PAGE_EDGE_PATH = 'M0 94C40 100 60 76 110 77S190 100 250 94S340 74 390 82V101H0Z';

function CloudLayers({width}: {width: number}): ReactNode {
  const theme = useTheme();
  const palette = theme.isDark ? DUSK_PALETTE : DAWN_PALETTE;
  return (
    <Svg width={width} height={CLOUD_HEIGHT} style={styles.clouds}>
      <Circle cx={width * 0.3} cy={50} r={31} fill={palette.sun} />
      <G transform={`scale(${width / PATH_WIDTH} 1)`}>
        <Path d={FAR_CLOUD_PATH} fill={palette.farCloud} />
        <Path d={NEAR_CLOUD_PATH} fill={palette.nearCloud} />
        <Path d={PAGE_EDGE_PATH} fill={theme.background} />
      </G>
    </Svg>
  );
}

function PlaneWithTrail({width}: {width: number}): ReactNode {
  const gradientId = useId();
  const height = (TRAIL_HEIGHT * width) / PATH_WIDTH;
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${PATH_WIDTH} ${TRAIL_HEIGHT}`}>
      <Defs>
        <SvgGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={HEADER_COLORS.text} stopOpacity={0.25} />
          <Stop offset="1" stopColor={HEADER_COLORS.text} />
        </SvgGradient>
      </Defs>
      <Path
        d={TRAIL_PATH}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <PlaneShape x={292} y={27} size={52} rotationDeg={-9} color={HEADER_COLORS.text} />
    </Svg>
  );
}

/** Fills its parent with a sky in which a wavy trail levels out behind the plane. */
export function SkyDrawing(): ReactNode {
  const {sky} = useTheme().isDark ? DUSK_PALETTE : DAWN_PALETTE;
  const {width} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  return (
    <LinearGradient
      aria-hidden
      colors={sky}
      locations={SKY_COLOR_LOCATIONS}
      style={StyleSheet.absoluteFill}>
      <View style={[styles.trail, {top}]}>
        <PlaneWithTrail width={width} />
      </View>
      <CloudLayers width={width} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  trail: {position: 'absolute', bottom: '22%', minHeight: TRAIL_HEIGHT, justifyContent: 'center'},
  // The overlap hides a seam at a fractional height.
  clouds: {position: 'absolute', bottom: -1},
});
