import { useState, type ReactElement } from 'react';
import { useClientConfig } from '@/api/client-config';
import { useIsOnline } from '@/api/connectivity';
import { ApiError, NetworkError } from '@/api/errors';
import type { GoogleSignIn } from '@/api/schema';
import { Button } from '@/components/button';
import { showErrorToast } from '@/platform/toast';
import { useGoogleSignIn } from './auth-queries';
import { getGoogleClientId, requestGoogleCredential } from './google-credential';
import { SubmitError } from './submit-error';

/** A Google sign-in that needs the code emailed to `email` before it joins that account. */
export interface PendingGoogleLink {
  email: string;
  credential: GoogleSignIn;
}

/** Renders nothing on a deployment without a client id for this platform. */
export function GoogleButton({
  onLinkRequired,
}: {
  onLinkRequired: (link: PendingGoogleLink) => void;
}): ReactElement | null {
  const google = useClientConfig().data?.google;
  const isOnline = useIsOnline();
  const signIn = useGoogleSignIn();
  const [isPrompting, setIsPrompting] = useState(false);
  const clientId = google && getGoogleClientId(google);
  if (!google || !clientId) return null;

  function sendCredential(credential: GoogleSignIn | null): void {
    if (!credential) return;
    signIn.mutate(credential, {
      onError(error) {
        if (error instanceof ApiError && error.code === 'email_code_required') {
          onLinkRequired({ email: String(error.details.email), credential });
        }
      },
    });
  }

  const openGoogle = (): void => {
    if (!isOnline) return showErrorToast(new NetworkError().message);
    setIsPrompting(true);
    requestGoogleCredential(google, clientId)
      .then(sendCredential, () =>
        showErrorToast('Google sign-in did not finish. Try again, or use another way.'),
      )
      .finally(() => setIsPrompting(false));
  };

  return (
    <>
      <Button
        variant="outline"
        icon="google"
        title="Continue with Google"
        isLoading={isPrompting || signIn.isPending}
        onPress={openGoogle}
      />
      <SubmitError error={signIn.error} />
    </>
  );
}
