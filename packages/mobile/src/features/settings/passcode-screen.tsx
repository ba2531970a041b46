import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Account } from '@/api/schema';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { passcodeSchema } from '@/features/auth/credential-schemas';
import { PasscodeResetStep } from '@/features/auth/email-steps';
import { FormIntro } from '@/features/auth/form-intro';
import { PasscodeField } from '@/features/auth/passcode-field';
import { SubmitError } from '@/features/auth/submit-error';
import { AccountFormGate } from '@/features/profile/account-form-gate';
import { useChangePasscode } from '@/features/profile/account-queries';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';

const HEADER: ScreenHeaderProps = { title: 'Passcode', parentHref: '/settings' };

const formSchema = z.object({ currentPasscode: z.string(), passcode: passcodeSchema });

function finishChange(): void {
  showToast('Passcode saved');
  goBack('/settings');
}

function PasscodeForm({ account }: { account: Account }): ReactElement {
  const [isResetting, setIsResetting] = useState(false);
  const changePasscode = useChangePasscode();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPasscode: '', passcode: '' },
  });
  const submit = createSubmitHandler(form, (values) =>
    changePasscode.mutateAsync(values, { onSuccess: finishChange }),
  );

  if (isResetting && account.email) {
    const header = { ...HEADER, title: 'Reset passcode', onBack: () => setIsResetting(false) };
    return <PasscodeResetStep header={header} fixedEmail={account.email} onReset={finishChange} />;
  }
  return (
    <Screen
      {...HEADER}
      width="form"
      footer={
        <Button title="Save passcode" isLoading={changePasscode.isPending} onPress={submit} />
      }
    >
      <FormIntro
        icon="key"
        text="You sign in with your username and this passcode. Saving it signs you out on your other devices."
      />
      {account.hasPasscode && (
        <PasscodeField
          control={form.control}
          name="currentPasscode"
          label="Current passcode"
          isNew={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('passcode')}
        />
      )}
      <PasscodeField
        control={form.control}
        name="passcode"
        label="New passcode"
        isNew
        onSubmitEditing={submit}
      />
      <SubmitError error={changePasscode.error} />
      {account.hasPasscode && account.email !== null && (
        <Button variant="text" title="Forgot passcode?" onPress={() => setIsResetting(true)} />
      )}
    </Screen>
  );
}

export function PasscodeScreen(): ReactElement {
  return (
    <AccountFormGate header={HEADER}>
      {(account) => <PasscodeForm account={account} />}
    </AccountFormGate>
  );
}
