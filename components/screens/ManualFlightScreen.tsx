import type {ReactNode} from 'react';

export function ManualFlightScreen(): ReactNode {
  return null;
}
