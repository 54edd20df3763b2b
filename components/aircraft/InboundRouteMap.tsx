import {LandDrawing} from 'components/map/LandDrawing';
import {
  AIRCRAFT_MARKER_SIZE,
  AircraftMarker,
  AIRPORT_MARKER_SIZE,
  AirportMarker,
  getMarkerPosition,
} from 'components/map/MapMarkers';
import {LINE_WIDTHS, useMapPalette} from 'components/map/mapPalette';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {TILE_RADIUS} from 'theme/metrics';
import {useTheme} from 'theme/useTheme';
import type {Airport} from 'types/generated/api';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {createPreviewScene} from 'utils/map/mapPreview';

const HEIGHT = 184;

interface InboundRouteMapProps {
  origin: Airport;
  destination: Airport;
  /** The flown fraction of the route. The aircraft is drawn strictly between 0 and 1. */
  fraction: number;
}

export function InboundRouteMap({origin, destination, fraction}: InboundRouteMapProps): ReactNode {
  const width = useCardContentWidth();
  const {water} = useMapPalette();
  const color = useTheme().tones.primary.fill;
  const frame = useMemo(() => createRouteFrame(origin, destination), [origin, destination]);
  const scene = useMemo(() => createPreviewScene(frame, width, HEIGHT), [frame, width]);
  const landPaths = useMemo(() => scene.projectLandPaths(), [scene]);
  const flownKm = frame.lengthKm * fraction;
  const [, middleY] = scene.projectPoint([frame.lengthKm / 2, 0]);
  const airportMarkers = [
    {code: origin.iata, point: scene.projectPoint([0, 0])},
    {code: destination.iata, point: scene.projectPoint([frame.lengthKm, 0])},
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={`Map from ${origin.city} to ${destination.city}, ${Math.round(fraction * 100)}% flown`}
      style={[styles.map, {backgroundColor: water}]}>
      <Svg width={width} height={HEIGHT}>
        <LandDrawing paths={landPaths} scale={1} />
        <G fill="none" stroke={color} strokeLinecap="round">
          <Path
            d={scene.formatRoutePath(0, frame.lengthKm)}
            strokeWidth={2.5}
            strokeDasharray={[0.1, 6]}
          />
          {fraction > 0 && (
            <Path d={scene.formatRoutePath(0, flownKm)} strokeWidth={LINE_WIDTHS.route} />
          )}
        </G>
      </Svg>
      {airportMarkers.map(({code, point}) => (
        <View key={code} style={getMarkerPosition(point, AIRPORT_MARKER_SIZE)}>
          <AirportMarker code={code} isLabelAbove={point[1] < middleY} />
        </View>
      ))}
      {fraction > 0 && fraction < 1 && (
        <View style={getMarkerPosition(scene.projectPoint([flownKm, 0]), AIRCRAFT_MARKER_SIZE)}>
          <AircraftMarker angleDeg={scene.getAngleDeg(flownKm)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {borderRadius: TILE_RADIUS, overflow: 'hidden'},
});
