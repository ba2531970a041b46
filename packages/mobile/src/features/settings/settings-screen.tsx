import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountQuery } from '@/api/account';
import { useClientConfig } from '@/api/client-config';
import { useIsSignedIn } from '@/api/session-store';
import { openSignIn } from '@/api/sign-in-guard';
import { confirmAction } from '@/components/confirm-dialog';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { RowsSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { signOut } from '@/features/auth/auth-queries';
import { ReminderSwitch } from '@/features/games/reminder-switch';
import { LocationSwitch } from '@/features/play/location-switch';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';
import { AccountSettings } from './account-settings';
import { ContactRow } from './contact-row';

async function confirmSignOut(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message:
      'Your games, entries and bookings stay in your account. You need a connection to sign in again.',
    confirmTitle: 'Sign out',
    cancelTitle: 'Stay signed in',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await signOut();
  showToast('Signed out');
  goBack('/me');
}

export function SettingsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const accountQuery = useAccountQuery();
  const contactEmail = useClientConfig().data?.contactEmail;
  return (
    <Screen title="Settings" parentHref="/me">
      {isSignedIn ? (
        <QueryState query={accountQuery} skeleton={<RowsSkeleton count={4} />}>
          {(account) => <AccountSettings account={account} />}
        </QueryState>
      ) : (
        <ListGroup>
          <ListRow
            icon="signIn"
            title="Sign in"
            subtitle="Manage your profile, privacy and account"
            onPress={openSignIn}
          />
        </ListGroup>
      )}
      <Section title="On this device">
        <LocationSwitch />
        {isSignedIn && <ReminderSwitch />}
      </Section>
      <Section title="About">
        <ListGroup>
          {contactEmail && <ContactRow email={contactEmail} />}
          <ListRow
            icon="shield"
            title="Privacy notice"
            onPress={() => router.push('/settings/privacy-notice')}
          />
          <ListRow icon="info" title="Credits" onPress={() => router.push('/settings/credits')} />
        </ListGroup>
      </Section>
      {isSignedIn && (
        <Section title="Account">
          <ListGroup>
            <ListRow
              icon="signOut"
              title="Sign out"
              isDestructive
              trailing={null}
              onPress={confirmSignOut}
            />
            <ListRow
              icon="delete"
              title="Delete account"
              isDestructive
              onPress={() => router.push('/delete-account')}
            />
          </ListGroup>
        </Section>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Shuttle Adda {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
