import {useNow} from 'hooks/useNow';
import {useTakeoff} from 'hooks/useTakeoff';
import type {FlightSummary} from 'types/generated/api';
import {hasInFlightView} from 'utils/inFlight/inFlightTimeline';

export function useHasInFlightView(flight: FlightSummary): boolean {
  return hasInFlightView(flight, useTakeoff(flight), useNow());
}
