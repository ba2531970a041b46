import { Redirect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { StateMessage } from '@/components/state-message';

// In the web's popup, this hands Google's response to the sign-in page, which closes the popup.
const completion = maybeCompleteAuthSession();

export function GoogleRedirectScreen(): ReactElement {
  if (completion.type !== 'success') return <Redirect href="/" />;
  return (
    <Screen title="Sign in" width="form">
      <StateMessage icon="google" title="Signing you in" message="You can close this window." />
    </Screen>
  );
}
