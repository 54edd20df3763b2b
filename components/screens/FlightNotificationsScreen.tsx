import type {ReactNode} from 'react';

export function FlightNotificationsScreen(): ReactNode {
  return null;
}
