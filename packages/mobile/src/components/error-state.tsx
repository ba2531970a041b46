import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { ApiError, getErrorMessage, NetworkError } from '@/api/errors';
import { openSignIn } from '@/api/sign-in-guard';
import { StateMessage } from './state-message';

/** Only a stack handles `dismissTo`, so a tab navigates instead. */
function useHomeAction(): { title: string; onPress: () => void } {
  const isTab = useSegments()[0] === '(tabs)';
  return {
    title: 'Go to Play',
    onPress: () => (isTab ? router.navigate('/') : router.dismissTo('/')),
  };
}

export function SignedOutState({ message }: { message: string }): ReactElement {
  return (
    <StateMessage
      icon="account"
      title="Sign in to continue"
      message={message}
      action={{ title: 'Sign in', onPress: openSignIn }}
    />
  );
}

export function NotAllowedState({ message }: { message: string }): ReactElement {
  return (
    <StateMessage
      icon="lock"
      tone="warning"
      title="You do not have access"
      message={message}
      action={useHomeAction()}
    />
  );
}

export function NotFoundState({ message }: { message: string }): ReactElement {
  return (
    <StateMessage
      icon="search"
      tone="neutral"
      title="Not found"
      message={`${message} It may have been removed.`}
      action={useHomeAction()}
    />
  );
}

/** Explains a failed read, and offers the way forward that fits its cause. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const message = getErrorMessage(error);
  const action = { title: 'Retry', onPress: onRetry };
  if (error instanceof NetworkError) {
    return (
      <StateMessage
        icon="cloudOff"
        tone="warning"
        title={message}
        message="This is not saved on your phone yet. Check your internet and try again."
        action={action}
      />
    );
  }
  const status = error instanceof ApiError ? error.status : null;
  if (status === 401) return <SignedOutState message="This page is for signed-in players." />;
  if (status === 403) return <NotAllowedState message={message} />;
  if (status === 404) return <NotFoundState message={message} />;
  return (
    <StateMessage
      icon="error"
      tone="danger"
      title="This did not load"
      message={message}
      action={action}
    />
  );
}
