import type {ReactNode} from 'react';

export function ShareFlightScreen(): ReactNode {
  return null;
}
