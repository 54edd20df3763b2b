import type {UseQueryResult} from '@tanstack/react-query';
import {FlightTabPage} from 'components/flightDetail/FlightTabPage';
import {ForecastSections} from 'components/forecast/ForecastSections';
import {MissingForecast} from 'components/forecast/MissingForecast';
import {InFlightView} from 'components/inFlight/InFlightView';
import type {CollapsingHeader} from 'hooks/useCollapsingHeader';
import type {CachedFlightDetail} from 'network/flightCache';
import {memo, type ReactNode, useCallback, useRef} from 'react';
import type {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

// The tab renders on every clock tick and request, which the charts and lists need not follow.
const MemoizedForecastSections = memo(ForecastSections);

interface TurbulenceTabProps {
  query: UseQueryResult<CachedFlightDetail>;
  header: CollapsingHeader;
  isInFlight: boolean;
}

export function TurbulenceTab({query, header, isInFlight}: TurbulenceTabProps): ReactNode {
  const pageRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollPageTo = useCallback(
    (y: number) => pageRef.current?.scrollTo({y, animated: !isMotionReduced}),
    [isMotionReduced],
  );
  return (
    <FlightTabPage
      ref={pageRef}
      query={query}
      topInset={isInFlight ? 0 : header.collapsibleHeight}
      onScroll={header.onScroll}>
      {({flight, forecast}) => (
        <>
          {isInFlight && <InFlightView flight={flight} forecast={forecast} />}
          {forecast && flight.forecastState !== 'cancelled' ? (
            <MemoizedForecastSections
              flight={flight}
              forecast={forecast}
              isInFlight={isInFlight}
              onScrollTo={scrollPageTo}
            />
          ) : (
            <MissingForecast flight={flight} />
          )}
        </>
      )}
    </FlightTabPage>
  );
}
