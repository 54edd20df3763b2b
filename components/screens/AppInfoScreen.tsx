import type {ReactNode} from 'react';

export function AppInfoScreen(): ReactNode {
  return null;
}
