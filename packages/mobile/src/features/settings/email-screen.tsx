import type { ReactElement } from 'react';
import type { EmailProof } from '@/api/schema';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { EmailCodeFlow } from '@/features/auth/email-code-flow';
import { AccountFormGate } from '@/features/profile/account-form-gate';
import { useSaveEmail } from '@/features/profile/account-queries';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';

const HEADER: ScreenHeaderProps = { title: 'Email', parentHref: '/settings' };

export function EmailScreen(): ReactElement {
  const { mutateAsync, error } = useSaveEmail();

  async function saveEmail({ email, code }: EmailProof): Promise<void> {
    await mutateAsync({ email, code });
    showToast('Email saved');
    goBack('/settings');
  }

  return (
    <AccountFormGate header={HEADER}>
      {({ email }) => (
        <EmailCodeFlow
          header={HEADER}
          introduction={
            email
              ? `Your email is ${email}. A new one replaces it once you enter its code.`
              : 'With an email you can sign in by code and reset a forgotten passcode. Only you can see it.'
          }
          action={{ title: 'Save email', error, run: saveEmail }}
        />
      )}
    </AccountFormGate>
  );
}
