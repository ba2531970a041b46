import { router, useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '@/api/account';
import { goBack } from '@/platform/navigation';
import { EmailSignInStep, GoogleLinkStep, PasscodeResetStep } from './email-steps';
import type { PendingGoogleLink } from './google-button';
import { MethodsStep } from './methods-step';
import { PasscodeStep } from './passcode-step';

type Step =
  | { name: 'methods' | 'email' | 'passcode' | 'reset' }
  | { name: 'googleLink'; link: PendingGoogleLink };

const STEP_TITLES = {
  methods: 'Sign in',
  email: 'Continue with email',
  passcode: 'Username and passcode',
  reset: 'Reset passcode',
  googleLink: 'Link Google',
};

/** Sign-in leaves the stack as soon as there is a session, so Back never returns into it. */
function useLeaveWhenSignedIn(
  hasProfile: boolean | undefined,
  afterSetup: 'play' | undefined,
): void {
  useFocusEffect(
    useCallback(() => {
      if (hasProfile === true) goBack('/');
      if (hasProfile === false)
        router.replace({ pathname: '/profile-setup', params: afterSetup && { afterSetup } });
    }, [hasProfile, afterSetup]),
  );
}

/** A new user returns to the interrupted screen after Profile setup, unless `afterSetup` is given. */
export function SignInScreen({ afterSetup }: { afterSetup?: 'play' }): ReactElement {
  const account = useAccount();
  const [step, setStep] = useState<Step>({ name: 'methods' });
  const showPreviousStep = (): void =>
    setStep({ name: step.name === 'reset' ? 'passcode' : 'methods' });

  // A browser's Back has already changed the URL, so it cannot be turned into a step.
  usePreventRemove(step.name !== 'methods' && !account && Platform.OS !== 'web', showPreviousStep);
  useLeaveWhenSignedIn(account?.hasProfile, afterSetup);

  const header = {
    title: STEP_TITLES[step.name],
    parentHref: '/',
    onBack: showPreviousStep,
  } as const;
  switch (step.name) {
    case 'methods':
      return (
        <MethodsStep
          onChoose={(name) => setStep({ name })}
          onLinkRequired={(link) => setStep({ name: 'googleLink', link })}
        />
      );
    case 'email':
      return <EmailSignInStep header={header} />;
    case 'passcode':
      return <PasscodeStep header={header} onForgotPasscode={() => setStep({ name: 'reset' })} />;
    case 'reset':
      return <PasscodeResetStep header={header} />;
    case 'googleLink':
      return <GoogleLinkStep header={header} link={step.link} />;
  }
}
