import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignInScreen } from '@/features/auth/sign-in-screen';

export default function SignInRoute(): ReactElement {
  const { afterSetup } = useLocalSearchParams<{ afterSetup?: 'play' }>();
  return <SignInScreen afterSetup={afterSetup} />;
}
