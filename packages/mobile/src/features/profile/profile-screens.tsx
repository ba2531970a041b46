import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { goBack } from '@/platform/navigation';
import { AccountFormGate } from './account-form-gate';
import { ProfileForm } from './profile-form';

const SETUP_HEADER: ScreenHeaderProps = {
  title: 'Set up your profile',
  subtitle: 'You can change all of it later',
  parentHref: '/',
};
const EDIT_HEADER: ScreenHeaderProps = { title: 'Edit profile', parentHref: '/me' };

function openPlay(): void {
  router.dismissTo('/');
}

/** Without `afterSetup`, saving returns to the screen that asked for sign-in. */
export function ProfileSetupScreen({ afterSetup }: { afterSetup?: 'play' }): ReactElement {
  const onSaved = afterSetup === 'play' ? openPlay : () => goBack('/');
  return (
    <AccountFormGate header={SETUP_HEADER}>
      {(account) => <ProfileForm header={SETUP_HEADER} account={account} onSaved={onSaved} />}
    </AccountFormGate>
  );
}

export function ProfileEditScreen(): ReactElement {
  return (
    <AccountFormGate header={EDIT_HEADER}>
      {(account) => <ProfileForm header={EDIT_HEADER} account={account} onSaved={openPlay} />}
    </AccountFormGate>
  );
}
