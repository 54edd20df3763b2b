import type {UseQueryResult} from '@tanstack/react-query';
import {EmptyState} from 'components/content/EmptyState';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {MapSkeleton} from 'components/map/MapSkeleton';
import {LockedMapCard} from 'components/map/RouteMapCard';
import {RouteMapView, type RouteMapViewProps} from 'components/map/RouteMapView';
import {explainMissingMap, MAP_TITLE} from 'content/mapText';
import {useFlightDetail} from 'hooks/useFlightDetail';
import {useIsOnline} from 'hooks/useIsOnline';
import {useIsPro} from 'hooks/useIsPro';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRouteMap} from 'hooks/useRouteMap';
import {ConnectionError, hasErrorCode} from 'network/errors';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';
import type {FlightSummary} from 'types/generated/api';
import {getMappableForecast} from 'utils/map/mapRoute';

const LOCKED_MAP_HEIGHT = 260;

function MessagePage({children}: {children: ReactNode}): ReactNode {
  return (
    <ScreenFrame>
      <TopBar title={MAP_TITLE} />
      <ScrollPage>{children}</ScrollPage>
    </ScreenFrame>
  );
}

function PendingPage({query}: {query: UseQueryResult}): ReactNode {
  return (
    <MessagePage>{query.error ? <RequestFallback query={query} /> : <MapSkeleton />}</MessagePage>
  );
}

function MissingMapPage({
  flight,
  query,
}: {
  flight: FlightSummary;
  query: UseQueryResult;
}): ReactNode {
  const navigation = useRootNavigation();
  const action =
    flight.forecastState === 'cancelled' || flight.forecastState === 'notOpen'
      ? {
          label: 'See the flight',
          onPress: () => navigation.popTo('FlightDetail', {flightId: flight.id}),
        }
      : {label: 'Retry', isBusy: query.isFetching, onPress: () => void query.refetch()};
  return (
    <MessagePage>
      <EmptyState icon="map-outline" {...explainMissingMap(flight)} action={action} />
    </MessagePage>
  );
}

function MapPage(props: Omit<RouteMapViewProps, 'savedMap'>): ReactNode {
  const {flight, forecast} = props;
  const query = useRouteMap(flight.id, forecast);
  // A map's positions are relative to its route, so one saved before a diversion does not fit.
  if (query.data?.distanceKm === forecast.distanceKm) {
    return (
      <ScreenFrame>
        <RouteMapView {...props} savedMap={query.data} />
      </ScreenFrame>
    );
  }
  const hasNoData = hasErrorCode(query.error, 'forecastUnavailable');
  return hasNoData ? (
    <MissingMapPage flight={flight} query={query} />
  ) : (
    <PendingPage query={query} />
  );
}

export function RouteMapScreen({route}: RootScreenProps<'RouteMap'>): ReactNode {
  const query = useFlightDetail(route.params.flightId);
  const isPro = useIsPro();
  const isOffline = !useIsOnline() || query.error instanceof ConnectionError;

  if (!query.data) {
    return <PendingPage query={query} />;
  }
  const {flight, refreshedAtMs} = query.data;
  const forecast = getMappableForecast(query.data);
  if (!forecast) {
    return <MissingMapPage flight={flight} query={query} />;
  }
  if (!isPro) {
    return (
      <MessagePage>
        <LockedMapCard forecast={forecast} height={LOCKED_MAP_HEIGHT} />
      </MessagePage>
    );
  }
  return (
    <MapPage
      flight={flight}
      forecast={forecast}
      isOffline={isOffline}
      refreshedAtMs={refreshedAtMs}
    />
  );
}
