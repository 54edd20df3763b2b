import type {ReactNode} from 'react';

export function BreatheScreen(): ReactNode {
  return null;
}
