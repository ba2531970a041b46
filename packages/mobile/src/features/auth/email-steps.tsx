import type { ReactElement } from 'react';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { useEmailSignIn, useGoogleSignIn, usePasscodeReset } from './auth-queries';
import { EmailCodeFlow } from './email-code-flow';
import type { PendingGoogleLink } from './google-button';

interface StepProps {
  header: ScreenHeaderProps;
}

export function EmailSignInStep({ header }: StepProps): ReactElement {
  const { mutateAsync, error } = useEmailSignIn();
  return (
    <EmailCodeFlow
      header={header}
      introduction="We will email you a 6-digit code. New here? The same code creates your account."
      action={{ title: 'Sign in', error, run: ({ email, code }) => mutateAsync({ email, code }) }}
    />
  );
}

export function PasscodeResetStep({
  header,
  onReset,
  fixedEmail,
}: StepProps & { fixedEmail?: string; onReset?: () => void }): ReactElement {
  const { mutateAsync, error } = usePasscodeReset();
  return (
    <EmailCodeFlow
      header={header}
      introduction="We will send a code to your account’s email, so that you can choose a new passcode."
      fixedEmail={fixedEmail}
      action={{
        title: 'Save passcode',
        needsPasscode: true,
        error,
        run: (input) => mutateAsync(input, { onSuccess: onReset }),
      }}
    />
  );
}

export function GoogleLinkStep({
  header,
  link,
}: StepProps & { link: PendingGoogleLink }): ReactElement {
  const { mutateAsync, error } = useGoogleSignIn();
  return (
    <EmailCodeFlow
      header={header}
      introduction="An account already has this email. Confirm that it is yours, and Google will open it from now on."
      fixedEmail={link.email}
      action={{
        title: 'Link and sign in',
        error,
        run: ({ code }) => mutateAsync({ ...link.credential, code }),
      }}
    />
  );
}
