import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Account } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { LevelTag, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { VISIBILITY_TEXTS } from '@/features/profile/visibility-options';

const AVATAR_SIZE = 72;
const VISIBILITY_ICONS = { public: 'earth', events: 'accounts', private: 'lock' } as const;

function ProfileSetupCard(): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <IconCircle icon="account" size={AVATAR_SIZE} />
        <Column gap="xs" isFlexible>
          <Text variant="heading">Almost there</Text>
          <Text color="textSecondary">
            Add your name and city. Until then your profile is private.
          </Text>
        </Column>
      </Row>
      <Button
        title="Set up your profile"
        onPress={() => router.push('/profile-setup?afterSetup=play')}
      />
    </Card>
  );
}

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { id, name, username, city, level, visibility, photoUrl } = account;
  if (!name || !level) return <ProfileSetupCard />;
  return (
    <Card>
      <Row gap="lg">
        <Avatar player={{ name, photoUrl }} size={AVATAR_SIZE} />
        <Column gap="sm" isFlexible>
          <Column gap="none">
            <Text variant="heading">{name}</Text>
            <Text color="textSecondary">
              @{username} · {city}
            </Text>
          </Column>
          <Row gap="xs" isWrapping>
            <LevelTag level={level} />
            <Tag icon={VISIBILITY_ICONS[visibility]} text={VISIBILITY_TEXTS[visibility].label} />
          </Row>
        </Column>
      </Row>
      <Row>
        <Button
          variant="outline"
          isCompact
          isFlexible
          icon="edit"
          title="Edit profile"
          onPress={() => router.push('/settings/profile')}
        />
        <Button
          variant="outline"
          isCompact
          isFlexible
          icon="medal"
          title="My results"
          onPress={() => router.push(`/players/${id}`)}
        />
      </Row>
    </Card>
  );
}
