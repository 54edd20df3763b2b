import {PressableArea} from 'components/core/PressableArea';
import {
  AIRCRAFT_MARKER_SIZE,
  AircraftMarker,
  AIRPORT_MARKER_SIZE,
  AirportMarker,
  getMarkerPosition,
  StormPinMarker,
} from 'components/map/MapMarkers';
import {useMapPalette} from 'components/map/mapPalette';
import {SvgMapCanvas} from 'components/map/SvgMapCanvas';
import {type ReactNode} from 'react';
import {type GestureResponderEvent, Pressable, StyleSheet, View} from 'react-native';
import type {RouteMapProps} from 'services/routeMap';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {interpolateScreenAngleDeg, listAirportPoints} from 'utils/map/mapRoute';
import {describeMap} from 'utils/map/mapText';
import {computeCameraAlongKm, createScreenProjection, isInVisibleArea} from 'utils/map/mapViewport';
import {findStormIndexAt} from 'utils/map/mapWeather';

/** The map without tiles. The route is a straight line, and north is up at both airports. */
export function SvgRouteMap({
  viewport,
  route,
  weather,
  stormPins,
  aircraftAlongKm,
  onOpenStorm,
}: RouteMapProps): ReactNode {
  const {water} = useMapPalette();
  const {width, height, pointsPerKm} = viewport;
  const cameraAlongKm = computeCameraAlongKm(viewport, route.frame.lengthKm, aircraftAlongKm);
  const angleDeg = interpolateScreenAngleDeg(route.frame, cameraAlongKm);
  const {projectPoint, invertPoint} = createScreenProjection(viewport, angleDeg, cameraAlongKm);

  function openTouchedStorm({nativeEvent}: GestureResponderEvent): void {
    const point = invertPoint([nativeEvent.locationX, nativeEvent.locationY]);
    const stormIndex = findStormIndexAt(weather, point, MIN_TOUCH_SIZE / 2 / pointsPerKm);
    if (stormIndex !== null) {
      onOpenStorm(stormIndex);
    }
  }

  return (
    <View style={[styles.map, {width, height, backgroundColor: water}]}>
      <Pressable
        role="img"
        aria-label={describeMap(route)}
        onPress={openTouchedStorm}
        style={StyleSheet.absoluteFill}>
        <View style={styles.drawing}>
          <SvgMapCanvas
            viewport={viewport}
            route={route}
            weather={weather}
            cameraAlongKm={cameraAlongKm}
          />
          {listAirportPoints(route).map(({code, point, isLabelAbove}) => (
            <View key={code} style={getMarkerPosition(projectPoint(point), AIRPORT_MARKER_SIZE)}>
              <AirportMarker code={code} isLabelAbove={isLabelAbove} />
            </View>
          ))}
          <View style={getMarkerPosition(projectPoint([aircraftAlongKm, 0]), AIRCRAFT_MARKER_SIZE)}>
            <AircraftMarker angleDeg={angleDeg} />
          </View>
        </View>
      </Pressable>
      {stormPins
        .filter(({point}) => isInVisibleArea(viewport, projectPoint(point)))
        .map(({stormIndex, point, label}) => (
          <PressableArea
            key={stormIndex}
            aria-label={label}
            onPress={() => onOpenStorm(stormIndex)}
            style={getMarkerPosition(projectPoint(point), MIN_TOUCH_SIZE)}>
            <StormPinMarker stormIndex={stormIndex} />
          </PressableArea>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden'},
  drawing: {flex: 1, pointerEvents: 'none'},
});
