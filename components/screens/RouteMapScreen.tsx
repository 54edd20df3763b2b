import type {ReactNode} from 'react';

export function RouteMapScreen(): ReactNode {
  return null;
}
