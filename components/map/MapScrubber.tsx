import {PlaneShape} from 'components/core/PlaneShape';
import {IntensityStrip} from 'components/forecast/IntensityStrip';
import {useSliderProps} from 'hooks/useSliderProps';
import {memo, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';
import {LIGHT_THEME} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import {countMinutes} from 'utils/forecast/forecastPeriods';
import {clampMinute, findAdjacentMinute, type MapTimeline} from 'utils/map/mapTimeline';

const THUMB_SIZE = 30;
const THUMB_PLANE_SIZE = 16;
/** The touch target spans the screen, so that the whole thumb can be touched at both ends. */
export const TRACK_INSET = 20;

function Track({timeline}: {timeline: MapTimeline}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.taxi, {flex: -timeline.startMin}]} />
      <View style={{flex: timeline.airborneMinutes}}>
        <IntensityStrip bands={timeline.bands} />
      </View>
      <View style={[styles.taxi, {flex: timeline.endMin - timeline.airborneMinutes}]} />
    </View>
  );
}

/** The thumb is white in both themes, like the platform's. */
function ThumbPlane(): ReactNode {
  const color = LIGHT_THEME.tones.primary.fill;
  const center = THUMB_PLANE_SIZE / 2;
  return (
    <Svg width={THUMB_PLANE_SIZE} height={THUMB_PLANE_SIZE}>
      <PlaneShape x={center} y={center} size={THUMB_PLANE_SIZE} color={color} />
    </Svg>
  );
}

const MemoizedTrack = memo(Track);
const MemoizedThumbPlane = memo(ThumbPlane);

interface MapScrubberProps {
  timeline: MapTimeline;
  minute: number;
  spokenValue: string;
  onChange: (minute: number) => void;
}

export function MapScrubber({
  timeline,
  minute,
  spokenValue,
  onChange,
}: MapScrubberProps): ReactNode {
  const styles = useStyles();
  const trackWidth = useWindowDimensions().width - 2 * TRACK_INSET;
  const blockMinutes = countMinutes(timeline);
  const translateX = ((minute - timeline.startMin) / blockMinutes) * trackWidth;
  const {sliderProps, isDragging} = useSliderProps({
    trackInset: TRACK_INSET,
    trackWidth,
    onDrag: share => onChange(clampMinute(timeline, timeline.startMin + share * blockMinutes)),
    onStep: direction => onChange(findAdjacentMinute(timeline, minute, direction)),
  });
  return (
    <View
      {...sliderProps}
      aria-label="Time in the flight"
      aria-valuetext={spokenValue}
      style={styles.target}>
      <MemoizedTrack timeline={timeline} />
      <View style={[styles.thumb, {transform: [{translateX}, {scale: isDragging ? 1.2 : 1}]}]}>
        <MemoizedThumbPlane />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  target: {height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: TRACK_INSET,
    pointerEvents: 'none',
  },
  taxi: {height: 2, borderRadius: 1, backgroundColor: theme.tones.neutral.fill},
  thumb: {
    position: 'absolute',
    left: TRACK_INSET - THUMB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: LIGHT_THEME.surface,
    boxShadow: '0 1px 6px #0A142647',
    pointerEvents: 'none',
  },
}));
