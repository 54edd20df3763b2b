import type {ReactNode} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';

export function RouteMapCard(_props: {flight: FlightSummary; forecast: Forecast}): ReactNode {
  return null;
}
