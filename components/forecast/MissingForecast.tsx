import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {EmptyState} from 'components/content/EmptyState';
import {useNow} from 'hooks/useNow';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {isPastFlight} from 'utils/inFlight/inFlightTimeline';
import {formatAirportTime, formatCalendarDate, getAirportDate} from 'utils/time';

const BUILD_POLL_INTERVAL_MS = 5000;

interface MissingForecastProps {
  flight: FlightSummary;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function BuildingState({isRefreshing, onRefresh}: MissingForecastProps): ReactNode {
  const pollForecast = useEffectEvent(onRefresh);
  useEffect(() => {
    const intervalId = setInterval(() => pollForecast(), BUILD_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <EmptyState
      title="Building your forecast"
      text="We’re reading the weather along your route. It will appear here when it’s ready."
      action={{label: 'Check now', isBusy: isRefreshing, onPress: onRefresh}}
    />
  );
}

function NotOpenState({flight}: {flight: FlightSummary}): ReactNode {
  const navigation = useRootNavigation();
  const {city, timeZone} = flight.origin;
  const date = formatCalendarDate(getAirportDate(flight.forecastAvailableAt, timeZone));
  const time = formatAirportTime(flight.forecastAvailableAt, timeZone);
  return (
    <EmptyState
      icon="calendar-outline"
      title={`Forecast available from ${date.replaceAll(' ', '\u00A0')}`}
      text={`It opens at ${time} in ${city}. Before that, it’s too early for weather models to tell where the bumps will be.`}
      action={{
        label: 'How the forecast works',
        onPress: () => navigation.navigate('Article', {articleId: 'forecastMethod'}),
      }}
    />
  );
}

function MissingForecastReason(props: MissingForecastProps): ReactNode {
  const {flight, isRefreshing, onRefresh} = props;
  const navigation = useRootNavigation();
  const nowMs = useNow();
  const addAction = {label: 'Add another flight', onPress: () => navigation.navigate('AddFlight')};

  if (flight.forecastState === 'cancelled') {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title="This flight was canceled"
        text="Your airline can help with rebooking. Once you have a new flight, we’ll forecast that one."
        action={addAction}
      />
    );
  }
  if (isPastFlight(flight, nowMs)) {
    return (
      <EmptyState
        icon="time-outline"
        title="No forecast for this past flight"
        text="Forecasts are made before and during a flight, and we don’t have one saved for this one."
        action={addAction}
      />
    );
  }
  if (flight.forecastState === 'notOpen') {
    return <NotOpenState flight={flight} />;
  }
  if (flight.forecastState === 'building') {
    return <BuildingState {...props} />;
  }
  return (
    <EmptyState
      icon="cloud-outline"
      title="The forecast isn’t available right now"
      text="We couldn’t get the weather data for your route. That says nothing about how the flight will feel."
      action={{label: 'Retry', isBusy: isRefreshing, onPress: onRefresh}}
    />
  );
}

/** Says why a flight has no forecast, and offers the next step. */
export function MissingForecast(props: MissingForecastProps): ReactNode {
  return (
    <>
      <MissingForecastReason {...props} />
      <DisclaimerFooter />
    </>
  );
}
