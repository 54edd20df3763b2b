import type {ReactNode} from 'react';

export function StormDetailScreen(): ReactNode {
  return null;
}
