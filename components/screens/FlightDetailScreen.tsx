import type {ReactNode} from 'react';

export function FlightDetailScreen(): ReactNode {
  return null;
}
