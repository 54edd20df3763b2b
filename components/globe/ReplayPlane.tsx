import {PlaneShape} from 'components/core/PlaneShape';
import {GLOBE_COLORS} from 'components/globe/globeColors';
import {LiveryTopView} from 'components/globe/LiveryTopView';
import type {Livery} from 'content/liveries';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {getArcFrame, type ReplayArc} from 'utils/globe/replayArc';

const BOX_SIZE = 62;
const PLAIN_PLANE_SIZE = 38;

interface ReplayPlaneProps {
  arc: ReplayArc;
  progress: SharedValue<number>;
  /** Null for the plain plane. */
  livery: Livery | null;
}

/** The plane is drawn once and moved by a transform. */
export function ReplayPlane({arc, progress, livery}: ReplayPlaneProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, rotationRad, scale} = getArcFrame(arc, progress.get());
    const rotate = `${rotationRad.toFixed(4)}rad`;
    return {transform: [{translateX: x}, {translateY: y}, {rotate}, {scale}]};
  });
  return (
    <Animated.View testID="replay-plane" style={[styles.plane, animatedStyle]}>
      {livery ? (
        <LiveryTopView livery={livery} size={BOX_SIZE} />
      ) : (
        <Svg width={BOX_SIZE} height={BOX_SIZE}>
          <PlaneShape
            x={BOX_SIZE / 2}
            y={BOX_SIZE / 2}
            size={PLAIN_PLANE_SIZE}
            color={GLOBE_COLORS.plane}
            haloColor={GLOBE_COLORS.planeOutline}
          />
        </Svg>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plane: {position: 'absolute', left: -BOX_SIZE / 2, top: -BOX_SIZE / 2},
});
