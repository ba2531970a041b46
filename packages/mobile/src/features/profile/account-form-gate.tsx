import { Fragment, type ReactElement } from 'react';
import { useAccountQuery } from '@/api/account';
import type { Account } from '@/api/schema';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { SignInGate } from '@/components/sign-in-gate';

interface AccountFormGateProps {
  header: ScreenHeaderProps;
  children: (account: Account) => ReactElement;
}

/**
 * Renders a form's screen once the account is known. The form stays mounted when the session
 * expires, so that its input survives signing in again.
 */
export function AccountFormGate({ header, children }: AccountFormGateProps): ReactElement {
  const query = useAccountQuery();
  if (query.data) return <Fragment key={query.data.id}>{children(query.data)}</Fragment>;
  return (
    <Screen {...header} width="form">
      <SignInGate message="Sign in to manage your account.">
        <MissingDataState query={query} skeleton={<FormSkeleton fieldCount={3} />} />
      </SignInGate>
    </Screen>
  );
}
