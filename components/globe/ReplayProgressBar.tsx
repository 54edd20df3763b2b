import {GLOBE_COLORS} from 'components/globe/globeColors';
import type {ReplayPlayback} from 'hooks/useReplayPlayback';
import {useSliderProps} from 'hooks/useSliderProps';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 6;
const STEP_COUNT = 10;

function stepProgress(progress: number, direction: 1 | -1): number {
  const stepIndex = Math.round(progress * STEP_COUNT) + direction;
  return Math.max(0, Math.min(stepIndex / STEP_COUNT, 1));
}

/** The spoken value stays constant during playback, so a screen reader does not repeat it. */
function formatProgress({state, startProgress}: ReplayPlayback): string {
  const percentage = `${Math.round(startProgress * 100)}%`;
  return state === 'playing' ? `Playing from ${percentage}` : percentage;
}

/** A slider whose value lives on the UI thread, which the platform's slider cannot follow. */
export function ReplayProgressBar({playback}: {playback: ReplayPlayback}): ReactNode {
  const styles = useStyles();
  const {progress, seekToProgress, finishSeek} = playback;
  const [trackWidth, setTrackWidth] = useState(1);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: progress.get() * trackWidth}],
  }));
  const {sliderProps} = useSliderProps({
    trackInset: THUMB_SIZE / 2,
    trackWidth,
    onDrag: seekToProgress,
    onDragEnd: finishSeek,
    onStep: direction => finishSeek(stepProgress(progress.get(), direction)),
  });
  return (
    <View
      {...sliderProps}
      aria-label="Replay progress"
      aria-valuetext={formatProgress(playback)}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
      style={styles.target}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, offsetStyle]} />
      </View>
      <Animated.View style={[styles.thumb, offsetStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  target: {flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: TRACK_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: theme.tones.neutral.fill,
    pointerEvents: 'none',
  },
  fill: {left: '-100%', width: '100%', height: TRACK_HEIGHT, backgroundColor: GLOBE_COLORS.route},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: GLOBE_COLORS.route,
    pointerEvents: 'none',
  },
}));
