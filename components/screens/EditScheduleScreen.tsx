import type {ReactNode} from 'react';

export function EditScheduleScreen(): ReactNode {
  return null;
}
