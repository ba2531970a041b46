import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProfileSetupScreen } from '@/features/profile/profile-screens';

export default function ProfileSetupRoute(): ReactElement {
  const { afterSetup } = useLocalSearchParams<{ afterSetup?: 'play' }>();
  return <ProfileSetupScreen afterSetup={afterSetup} />;
}
