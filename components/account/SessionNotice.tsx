import type {ReactNode} from 'react';

export function SessionNotice(): ReactNode {
  return null;
}
