import type {ReactNode} from 'react';
import type {FlightDetail} from 'types/generated/api';

export function AircraftTab(_props: {detail: FlightDetail}): ReactNode {
  return null;
}
