// The markers of both maps. Each fills a square whose center is its position.
import {PlaneShape} from 'components/core/PlaneShape';
import {useMapPalette} from 'components/map/mapPalette';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import Svg from 'react-native-svg';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles, useTheme} from 'theme/useTheme';
import type {Point} from 'utils/geometry/outline';

export const AIRPORT_MARKER_SIZE = 68;
export const AIRCRAFT_MARKER_SIZE = 44;
const PLANE_SIZE = 32;

/** Centers a marker of `size` on a point of its parent. */
export function getMarkerPosition([x, y]: Point, size: number): ViewStyle {
  return {position: 'absolute', left: x - size / 2, top: y - size / 2};
}

export function AircraftMarker({angleDeg}: {angleDeg: number}): ReactNode {
  const {text} = useTheme();
  const {halo} = useMapPalette();
  const center = AIRCRAFT_MARKER_SIZE / 2;
  return (
    <Svg width={AIRCRAFT_MARKER_SIZE} height={AIRCRAFT_MARKER_SIZE}>
      <PlaneShape
        x={center}
        y={center}
        size={PLANE_SIZE}
        rotationDeg={angleDeg}
        color={text}
        haloColor={halo}
      />
    </Svg>
  );
}

export function AirportMarker({
  code,
  isLabelAbove,
}: {
  code: string;
  isLabelAbove: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.airport}>
      <View style={styles.airportDot} />
      <View style={[styles.airportLabel, isLabelAbove ? {top: 0} : {bottom: 0}]}>
        <AppText variant="captionStrong" maxScale={1}>
          {code}
        </AppText>
      </View>
    </View>
  );
}

export function StormPinMarker({stormIndex}: {stormIndex: number}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pinTarget}>
      <View style={styles.pin}>
        <AppText variant="captionStrong" color="onFill" maxScale={1}>
          {stormIndex + 1}
        </AppText>
      </View>
    </View>
  );
}

const CENTERED = {alignItems: 'center', justifyContent: 'center'} as const;

const useStyles = createThemedStyles(theme => ({
  airport: {...CENTERED, width: AIRPORT_MARKER_SIZE, height: AIRPORT_MARKER_SIZE},
  airportDot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 3,
    borderColor: theme.text,
    backgroundColor: theme.surface,
  },
  airportLabel: {
    position: 'absolute',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: theme.surface,
  },
  pinTarget: {...CENTERED, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE},
  pin: {
    ...CENTERED,
    width: 23,
    height: 23,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: theme.surface,
    backgroundColor: theme.tones.storm.text,
  },
}));
