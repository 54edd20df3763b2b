import type {ReactNode} from 'react';

export function PermissionNotice(): ReactNode {
  return null;
}
