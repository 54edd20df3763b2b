import type {ReactNode} from 'react';

export function SvgRouteMap(): ReactNode {
  return null;
}
