import type {ReactNode} from 'react';

export function SignInEmailScreen(): ReactNode {
  return null;
}
