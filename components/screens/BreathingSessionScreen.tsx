import type {ReactNode} from 'react';

export function BreathingSessionScreen(): ReactNode {
  return null;
}
