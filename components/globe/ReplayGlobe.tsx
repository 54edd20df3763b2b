import {GLOBE_COLORS} from 'components/globe/globeColors';
import {GlobeSurface} from 'components/globe/GlobeSurface';
import {ReplayPlane} from 'components/globe/ReplayPlane';
import {ReplayTrail} from 'components/globe/ReplayTrail';
import {AppText} from 'components/text/AppText';
import type {Livery} from 'content/liveries';
import {LinearGradient} from 'expo-linear-gradient';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import type {FlightSummary} from 'types/generated/api';
import type {Rectangle} from 'utils/globe/camera';
import {buildReplayScene} from 'utils/globe/replayScene';

/** The globe fades into space just below the top of the control panel. */
const PANEL_OVERLAP = 40;
const FADE_HEIGHT_SHARE = 0.3;

interface ReplayGlobeProps {
  flight: FlightSummary;
  /** The part of the screen that holds the route. The globe extends beyond it. */
  viewport: Rectangle;
  progress: SharedValue<number>;
  livery: Livery | null;
}

export function ReplayGlobe({flight, viewport, progress, livery}: ReplayGlobeProps): ReactNode {
  const {width} = viewport;
  const height = viewport.y + viewport.height + PANEL_OVERLAP;
  const scene = useMemo(
    () => buildReplayScene(flight, {canvas: {width, height}, viewport}),
    [flight, width, height, viewport],
  );
  return (
    <View aria-hidden style={[styles.globe, {width, height}]}>
      <GlobeSurface camera={scene.camera} />
      <LinearGradient
        colors={[GLOBE_COLORS.transparentSpace, GLOBE_COLORS.space]}
        locations={[0, 0.95]}
        style={[styles.fade, {height: height * FADE_HEIGHT_SHARE}]}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={scene.groundPath}
          fill="none"
          stroke={GLOBE_COLORS.shadow}
          strokeOpacity={0.22}
          strokeWidth={2.5}
        />
        <Path
          d={scene.arcPath}
          fill="none"
          stroke={GLOBE_COLORS.airport}
          strokeOpacity={0.7}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeDasharray={[1, 6]}
        />
        {scene.markers.map(({code, x, y}) => (
          <Circle key={code} cx={x} cy={y} r={4.5} fill={GLOBE_COLORS.airport} />
        ))}
      </Svg>
      <ReplayTrail scene={scene} progress={progress} />
      {scene.labels.map(({code, box: {x, y, ...size}}) => (
        <View key={code} style={[styles.label, size, {left: x, top: y}]}>
          <AppText variant="captionStrong" maxScale={BAR_MAX_FONT_SCALE}>
            {code}
          </AppText>
        </View>
      ))}
      <ReplayPlane arc={scene.arc} progress={progress} livery={livery} />
    </View>
  );
}

const styles = StyleSheet.create({
  globe: {position: 'absolute', pointerEvents: 'none', overflow: 'hidden'},
  fade: {position: 'absolute', left: 0, right: 0, bottom: 0},
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: GLOBE_COLORS.labelBackground,
  },
});
