import {GLOBE_COLORS} from 'components/globe/globeColors';
import type {ReplayPlayback} from 'hooks/useReplayPlayback';
import {type ReactNode, useRef, useState} from 'react';
import {type AccessibilityActionEvent, type GestureResponderEvent, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 6;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function clampProgress(progress: number): number {
  return Math.max(0, Math.min(progress, 1));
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
  const trackPageX = useRef(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: progress.get() * trackWidth}],
  }));

  function getTouchProgress({nativeEvent}: GestureResponderEvent): number {
    return clampProgress((nativeEvent.pageX - trackPageX.current) / trackWidth);
  }

  function startDrag(event: GestureResponderEvent): void {
    // On Android, `locationX` refers to another view once the finger leaves this one.
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    seekToProgress(getTouchProgress(event));
  }

  function adjustProgress({nativeEvent}: AccessibilityActionEvent): void {
    const stepCount = Math.round(progress.get() / ACCESSIBILITY_STEP);
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    finishSeek(clampProgress((stepCount + direction) * ACCESSIBILITY_STEP));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Replay progress"
      aria-valuetext={formatProgress(playback)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustProgress}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={event => seekToProgress(getTouchProgress(event))}
      onResponderRelease={event => finishSeek(getTouchProgress(event))}
      onResponderTerminate={() => finishSeek(progress.get())}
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
