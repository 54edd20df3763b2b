import type {ReactNode} from 'react';

export function NativeDateTimePicker(): ReactNode {
  return null;
}
