import {MapHeader} from 'components/map/MapHeader';
import {MapNotice} from 'components/map/MapNotice';
import {MapPanel} from 'components/map/MapPanel';
import {SvgRouteMap} from 'components/map/SvgRouteMap';
import {useMapMinute} from 'hooks/useMapMinute';
import {useMapRoute} from 'hooks/useMapRoute';
import {PANEL_RADIUS, useMapViewport} from 'hooks/useMapViewport';
import {useMapWeather} from 'hooks/useMapWeather';
import {useNow} from 'hooks/useNow';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {useUnits} from 'hooks/useUnits';
import {memo, type ReactNode, useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from 'theme/useTheme';
import type {FlightSummary, Forecast, RouteMap} from 'types/generated/api';
import {describeMissingWeather} from 'utils/map/mapText';
import {buildMapTimeline, getMapMoment} from 'utils/map/mapTimeline';
import {adaptMapToForecast, getMapVersion, MAP_LAYERS, type MapLayer} from 'utils/map/mapWeather';
import {layOutStormPins} from 'utils/map/stormPins';
import {formatDeviceTime} from 'utils/time';

const MemoizedMapHeader = memo(MapHeader);

function OfflineNotice({refreshedAtMs}: {refreshedAtMs: number}): ReactNode {
  const savedTime = formatDeviceTime(refreshedAtMs, useNow());
  return (
    <MapNotice
      icon="cloud-offline-outline"
      text={`You're offline · showing your saved map from ${savedTime}`}
    />
  );
}

export interface RouteMapViewProps {
  flight: FlightSummary;
  forecast: Forecast;
  savedMap: RouteMap;
  isOffline: boolean;
  refreshedAtMs: number;
}

export function RouteMapView({
  flight,
  forecast,
  savedMap,
  isOffline,
  refreshedAtMs,
}: RouteMapViewProps): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const units = useUnits();
  const {services} = useRuntime();
  const [layers, setLayers] = useState<readonly MapLayer[]>(MAP_LAYERS);

  const route = useMapRoute(flight, forecast);
  const map = useMemo(() => adaptMapToForecast(savedMap, forecast), [savedMap, forecast]);
  const timeline = useMemo(() => buildMapTimeline(flight, forecast), [flight, forecast]);
  const {viewport, panelHeight, measureHeader, measurePanel} = useMapViewport(
    map.edrGrid,
    route.frame.lengthKm,
  );
  const {minute, selectMinute, returnToNow} = useMapMinute(flight, timeline);
  const moment = getMapMoment(map, timeline, minute);
  const weather = useMapWeather(map, moment.frame, layers);
  const storms = layers.includes('storms') ? forecast.storms : null;
  const stormPins = useMemo(
    () => layOutStormPins(route.frame, storms ?? [], viewport.pointsPerKm, units),
    [route, storms, viewport, units],
  );
  const openStorm = useCallback(
    (stormIndex: number) => navigation.navigate('StormDetail', {flightId: flight.id, stormIndex}),
    [navigation, flight.id],
  );

  const MapComponent = isOffline ? SvgRouteMap : services.RouteMap;
  const missingText = describeMissingWeather(weather, moment.frame);
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapComponent
          viewport={viewport}
          route={route}
          weather={weather}
          stormPins={stormPins}
          aircraftAlongKm={moment.alongKm}
          onOpenStorm={openStorm}
        />
      </View>
      <View onLayout={measureHeader}>
        <MemoizedMapHeader layers={layers} onChangeLayers={setLayers} onReturnToNow={returnToNow} />
      </View>
      <View aria-live="polite" style={styles.notices}>
        {isOffline && <OfflineNotice refreshedAtMs={refreshedAtMs} />}
        {getMapVersion(map) !== route.id && (
          <MapNotice icon="time-outline" text="These layers are from an earlier forecast." />
        )}
        {missingText !== null && <MapNotice icon="help-circle-outline" text={missingText} />}
      </View>
      <View onLayout={measurePanel} style={[styles.panel, {minHeight: panelHeight}]}>
        <MapPanel
          flight={flight}
          forecast={forecast}
          route={route}
          timeline={timeline}
          moment={moment}
          onChangeMinute={selectMinute}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  notices: {flex: 1, gap: 6, paddingTop: 4, pointerEvents: 'none'},
  panel: {
    maxHeight: '48%',
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: theme.surface,
    boxShadow: '0 -2px 16px #0A14261F',
  },
}));
