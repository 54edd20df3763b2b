import type {ReactNode} from 'react';

export function GoogleRouteMap(): ReactNode {
  return null;
}
