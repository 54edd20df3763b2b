import {GoogleMapShapes, Z_INDICES} from 'components/map/GoogleMapShapes';
import {buildGoogleMapStyle} from 'components/map/googleMapStyle';
import {GoogleMarker} from 'components/map/GoogleMarker';
import {AircraftMarker, AirportMarker, StormPinMarker} from 'components/map/MapMarkers';
import {MapNotice} from 'components/map/MapNotice';
import {useMapPalette} from 'components/map/mapPalette';
import {SvgRouteMap} from 'components/map/SvgRouteMap';
import {Fragment, memo, type ReactNode, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {type Camera, PROVIDER_GOOGLE} from 'react-native-maps';
import type {RouteMapProps} from 'services/routeMap';
import {useTheme} from 'theme/useTheme';
import {computeZoom, convertToCoordinate, isPolarRoute} from 'utils/map/googleGeometry';
import {computeScreenAngleDeg, listAirportPoints} from 'utils/map/mapRoute';
import {describeMap} from 'utils/map/mapText';
import {computeCameraAlongKm} from 'utils/map/mapViewport';

/** A marker has no rotation on Android, so the aircraft is redrawn in steps of this angle. */
const HEADING_STEP_DEG = 4;
const NOTICE_MARGIN = 44;

function computeCamera({viewport, route: {frame}, aircraftAlongKm}: RouteMapProps): Camera {
  const alongKm = computeCameraAlongKm(viewport, frame.lengthKm, aircraftAlongKm);
  const center = convertToCoordinate(frame, [alongKm, 0]);
  return {center, zoom: computeZoom(viewport.pointsPerKm, center.latitude), heading: 0, pitch: 0};
}

function FixedMarkers({
  route,
  stormPins,
  onOpenStorm,
}: Pick<RouteMapProps, 'route' | 'stormPins' | 'onOpenStorm'>): ReactNode {
  return (
    <>
      {listAirportPoints(route).map(({code, point, isLabelAbove}) => (
        <GoogleMarker
          key={code}
          imageKey={code}
          accessibilityLabel={code}
          coordinate={convertToCoordinate(route.frame, point)}
          zIndex={Z_INDICES.airport}>
          <AirportMarker code={code} isLabelAbove={isLabelAbove} />
        </GoogleMarker>
      ))}
      {stormPins.map(({stormIndex, point, label}) => (
        <GoogleMarker
          key={stormIndex}
          imageKey={label}
          accessibilityLabel={label}
          coordinate={convertToCoordinate(route.frame, point)}
          zIndex={Z_INDICES.stormPin}
          onPress={() => onOpenStorm(stormIndex)}>
          <StormPinMarker stormIndex={stormIndex} />
        </GoogleMarker>
      ))}
    </>
  );
}

const MemoizedFixedMarkers = memo(FixedMarkers);
const MemoizedGoogleMapShapes = memo(GoogleMapShapes);

function Overlays({
  route,
  weather,
  stormPins,
  aircraftAlongKm,
  onOpenStorm,
}: RouteMapProps): ReactNode {
  const {isDark} = useTheme();
  const stepCount = Math.round(
    computeScreenAngleDeg(route.frame, aircraftAlongKm) / HEADING_STEP_DEG,
  );
  return (
    // A new set of markers replaces every overlay, so that none is inserted before another.
    <Fragment key={[route.id, isDark, ...stormPins.map(pin => pin.stormIndex)].join()}>
      <MemoizedFixedMarkers route={route} stormPins={stormPins} onOpenStorm={onOpenStorm} />
      <GoogleMarker
        imageKey={String(stepCount)}
        accessibilityLabel="Your plane"
        coordinate={convertToCoordinate(route.frame, [aircraftAlongKm, 0])}
        zIndex={Z_INDICES.aircraft}>
        <AircraftMarker angleDeg={stepCount * HEADING_STEP_DEG} />
      </GoogleMarker>
      <MemoizedGoogleMapShapes route={route} weather={weather} onOpenStorm={onOpenStorm} />
    </Fragment>
  );
}

function TiledMap(props: RouteMapProps): ReactNode {
  const {viewport, route, aircraftAlongKm} = props;
  const palette = useMapPalette();
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => computeCamera(props));
  const [isReady, setIsReady] = useState(false);
  const [hasUserMoved, setHasUserMoved] = useState(false);

  // After a pan or a pinch, scrubbing returns to the aircraft and keeps the user's zoom.
  const followAircraft = useEffectEvent(() => {
    const center = convertToCoordinate(route.frame, [aircraftAlongKm, 0]);
    mapRef.current?.setCamera(hasUserMoved ? {center} : computeCamera(props));
  });
  useEffect(() => {
    if (isReady) {
      followAircraft();
    }
  }, [isReady, aircraftAlongKm, viewport]);

  return (
    <View style={{width: viewport.width, height: viewport.height}}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={describeMap(route)}
        style={StyleSheet.absoluteFill}
        customMapStyle={buildGoogleMapStyle(palette)}
        initialCamera={initialCamera}
        // On Android, a change of padding before the map is ready dereferences a null map.
        mapPadding={
          isReady
            ? {top: viewport.topInset, bottom: viewport.bottomInset, left: 0, right: 0}
            : undefined
        }
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(_, {isGesture}) =>
          setHasUserMoved(hasUserMoved || isGesture === true)
        }>
        <Overlays {...props} />
      </MapView>
      {hasUserMoved && (
        <View style={[styles.notice, {bottom: viewport.bottomInset + NOTICE_MARGIN}]}>
          <MapNotice icon="scan-outline" text="Weather is shown only inside the outline." />
        </View>
      )}
    </View>
  );
}

/** Google's map ends short of the poles, so a polar route gets the drawn map instead. */
export function GoogleRouteMap(props: RouteMapProps): ReactNode {
  const isPolar = isPolarRoute(props.route.frame, props.weather.coverage);
  return isPolar ? <SvgRouteMap {...props} /> : <TiledMap {...props} />;
}

const styles = StyleSheet.create({
  notice: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
});
