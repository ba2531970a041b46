import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Account, ProfileInput } from '@/api/schema';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { usePhotoRemoval } from '@/features/profile/use-photo-removal';
import { VISIBILITY_TEXTS } from '@/features/profile/visibility-options';
import { VisibilitySheet } from './visibility-sheet';

function getProfile({
  name,
  username,
  city,
  state,
  level,
  visibility,
}: Account): ProfileInput | null {
  return name && username && city && state && level
    ? { name, username, city, state, level, visibility }
    : null;
}

export function AccountSettings({ account }: { account: Account }): ReactElement {
  const [isChoosingVisibility, setIsChoosingVisibility] = useState(false);
  const confirmPhotoRemoval = usePhotoRemoval();
  const profile = getProfile(account);
  return (
    <>
      <Section title="Profile">
        <ListGroup>
          <ListRow
            icon="account"
            title={profile ? 'Edit profile' : 'Set up your profile'}
            subtitle="Name, username, city, level and photo"
            onPress={() => router.push(profile ? '/settings/profile' : '/profile-setup')}
          />
          {profile && (
            <ListRow
              icon="eye"
              title="Privacy"
              subtitle={VISIBILITY_TEXTS[profile.visibility].label}
              onPress={() => setIsChoosingVisibility(true)}
            />
          )}
          {account.photoUrl !== null && (
            <ListRow
              icon="image"
              title="Remove photo"
              trailing={null}
              onPress={confirmPhotoRemoval}
            />
          )}
        </ListGroup>
      </Section>
      <Section title="Signing in">
        <ListGroup>
          <ListRow
            icon="email"
            title="Email"
            subtitle={account.email ?? 'Add one to recover your account'}
            onPress={() => router.push('/settings/email')}
          />
          <ListRow
            icon="key"
            title="Passcode"
            subtitle={
              account.hasPasscode ? 'Change your passcode' : 'Set one to sign in with your username'
            }
            onPress={() => router.push('/settings/passcode')}
          />
        </ListGroup>
      </Section>
      {isChoosingVisibility && profile && (
        <VisibilitySheet profile={profile} onClose={() => setIsChoosingVisibility(false)} />
      )}
    </>
  );
}
