import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/api/account';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { VISIBILITY_TEXTS } from '@/features/profile/visibility-options';

/** Reminds a player whose profile is not public that a shared link does not open for everyone. */
export function AudienceNotice(): ReactElement | null {
  const account = useAccount();
  if (!account || account.visibility === 'public') return null;
  return (
    <Notice
      icon="eyeOff"
      title="Who sees this page"
      text={VISIBILITY_TEXTS[account.visibility].description}
      action={
        <Button
          variant="text"
          isCompact
          title="Change"
          label="Change who sees this page"
          onPress={() => router.push('/settings/profile')}
        />
      }
    />
  );
}
