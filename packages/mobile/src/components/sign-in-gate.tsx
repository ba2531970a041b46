import type { ReactNode } from 'react';
import { useIsSignedIn } from '@/api/session-store';
import { SignedOutState } from './error-state';

/** Shows a guest `message` and a Sign in button instead of `children`. */
export function SignInGate({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactNode {
  return useIsSignedIn() ? children : <SignedOutState message={message} />;
}
