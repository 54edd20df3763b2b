import {IconControl} from 'components/core/IconControl';
import {TopBar} from 'components/core/TopBar';
import {useNow} from 'hooks/useNow';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {formatFlightNumber, getArrivalAirport} from 'utils/flights/flightSummary';
import {joinWithDots} from 'utils/text';
import {formatRelativeDate, getAirportDate} from 'utils/time';

interface FlightTopBarProps {
  flight: FlightSummary;
  /** The title has the date while the route shows below it, and the route otherwise. */
  isRouteVisible: boolean;
  onOpenMenu: () => void;
}

export function FlightTopBar({flight, isRouteVisible, onOpenMenu}: FlightTopBarProps): ReactNode {
  const navigation = useRootNavigation();
  const nowMs = useNow();
  const flightNumber = formatFlightNumber(flight);
  const date = formatRelativeDate(flight.date, getAirportDate(nowMs, flight.origin.timeZone));
  const title = isRouteVisible
    ? joinWithDots(flightNumber ?? 'Your flight', date)
    : joinWithDots(flightNumber, `${flight.origin.iata} to ${getArrivalAirport(flight).iata}`);
  return (
    <TopBar
      title={title}
      actions={
        <>
          <IconControl
            icon="share-outline"
            label="Share"
            onPress={() => navigation.navigate('ShareFlight', {flightId: flight.id})}
          />
          <IconControl icon="ellipsis-horizontal" label="More" onPress={onOpenMenu} />
        </>
      }
    />
  );
}
