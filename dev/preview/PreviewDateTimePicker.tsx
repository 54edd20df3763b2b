import type {ReactNode} from 'react';

export function PreviewDateTimePicker(): ReactNode {
  return null;
}
