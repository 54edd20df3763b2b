import type {ReactNode} from 'react';

export function NotificationPreviewScreen(): ReactNode {
  return null;
}
