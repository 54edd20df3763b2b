import {GLOBE_COLORS} from 'components/globe/globeColors';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue, useAnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {getArcFrame} from 'utils/globe/replayArc';
import type {ReplayScene} from 'utils/globe/replayScene';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ReplayTrailProps {
  scene: ReplayScene;
  progress: SharedValue<number>;
}

/** The flown part of the arc. A change redraws its whole `Svg`, so that is as small as the arc. */
export function ReplayTrail({scene, progress}: ReplayTrailProps): ReactNode {
  const {arc, arcPath} = scene;
  const {x, y, width, height} = scene.arcBounds;
  const arcLength = getArcFrame(arc, 1).flownLength;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength - getArcFrame(arc, progress.get()).flownLength,
  }));
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={[styles.trail, {left: x, top: y}]}>
      <AnimatedPath
        d={arcPath}
        fill="none"
        stroke={GLOBE_COLORS.route}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[arcLength, arcLength + 1]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  trail: {position: 'absolute'},
});
