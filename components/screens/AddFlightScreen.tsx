import type {ReactNode} from 'react';

export function AddFlightScreen(): ReactNode {
  return null;
}
