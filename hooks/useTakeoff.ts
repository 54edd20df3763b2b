import {useTakeoffStore} from 'stores/takeoffStore';
import type {FlightSummary} from 'types/generated/api';
import {resolveTakeoff, type Takeoff} from 'utils/inFlight/inFlightTimeline';

/** The takeoff from which the in-flight timeline counts. */
export function useTakeoff(flight: FlightSummary): Takeoff {
  const localTakeoff = useTakeoffStore(({takeoffs}) =>
    takeoffs.find(takeoff => takeoff.flightId === flight.id),
  );
  return resolveTakeoff(flight, localTakeoff);
}
