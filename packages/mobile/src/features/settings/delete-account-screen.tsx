import { DELETION_CONFIRMATION, isDeletionConfirmed } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccountQuery } from '@/api/account';
import { combineQueries } from '@/api/query-view';
import { useIsSignedIn } from '@/api/session-store';
import { Button } from '@/components/button';
import { IDENTIFIER_INPUT, TextField } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SignInGate } from '@/components/sign-in-gate';
import { RowsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { DeletionConsequences } from './deletion-consequences';
import { useDeleteAccount, useDeletionPreview } from './deletion-queries';

const SCREEN_PROPS = { title: 'Delete account', parentHref: '/settings', width: 'form' } as const;

function DeletedScreen(): ReactElement {
  const openPlay = (): void => router.dismissTo('/');
  return (
    <Screen {...SCREEN_PROPS} onBack={openPlay}>
      <StateMessage
        icon="check"
        tone="success"
        title="Your account is deleted"
        message="Thank you for playing. You can still browse games, courts and live scores."
        action={{ title: 'Back to Play', onPress: openPlay }}
      />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const isSignedIn = useIsSignedIn();
  const query = combineQueries({ account: useAccountQuery(), preview: useDeletionPreview() });
  const deleteAccount = useDeleteAccount();
  if (deleteAccount.isSuccess) return <DeletedScreen />;

  const deleteButton = (
    <Button
      variant="danger"
      title="Delete my account"
      isDisabled={!isDeletionConfirmed(typedText)}
      isLoading={deleteAccount.isPending}
      onPress={() => deleteAccount.mutate()}
    />
  );
  return (
    <Screen {...SCREEN_PROPS} footer={isSignedIn && query.data && deleteButton}>
      <SignInGate message="Sign in to the Shuttle Adda account that you want to delete.">
        <QueryState query={query} skeleton={<RowsSkeleton count={4} />}>
          {({ account, preview }) => (
            <>
              <Notice
                tone="warning"
                icon="alert"
                title="This cannot be undone"
                text={`You are deleting ${account.username ? `@${account.username}` : (account.email ?? 'this account')}.`}
              />
              <DeletionConsequences preview={preview} />
              <TextField
                {...IDENTIFIER_INPUT}
                label={`Type ${DELETION_CONFIRMATION} to confirm`}
                autoCapitalize="characters"
                autoComplete="off"
                returnKeyType="done"
                value={typedText}
                onChangeText={setTypedText}
              />
            </>
          )}
        </QueryState>
      </SignInGate>
      {!isSignedIn && (
        <Section title="What deleting does">
          <DeletionConsequences />
        </Section>
      )}
    </Screen>
  );
}
