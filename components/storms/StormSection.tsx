import type {ReactNode} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';

export function StormSection(_props: {flight: FlightSummary; forecast: Forecast}): ReactNode {
  return null;
}
