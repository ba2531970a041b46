import { zodResolver } from '@hookform/resolvers/zod';
import { USERNAME_HINT } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { PasscodeSignIn } from '@/api/schema';
import { Button } from '@/components/button';
import { usernameSchema } from '@/components/form/field-schemas';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { usePasscodeSignIn } from './auth-queries';
import { passcodeSchema } from './credential-schemas';
import { PasscodeField } from './passcode-field';
import { SubmitError } from './submit-error';

const formSchema = z.object({ username: usernameSchema, passcode: passcodeSchema });

const MODE_OPTIONS = [
  { value: 'login', label: 'I have an account' },
  { value: 'register', label: 'I am new' },
] as const;

interface PasscodeStepProps {
  header: ScreenHeaderProps;
  onForgotPasscode: () => void;
}

export function PasscodeStep({ header, onForgotPasscode }: PasscodeStepProps): ReactElement {
  const [mode, setMode] = useState<PasscodeSignIn['mode']>('login');
  const signIn = usePasscodeSignIn();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { username: '', passcode: '' },
  });
  const submit = createSubmitHandler(form, (values) => signIn.mutateAsync({ mode, ...values }));
  const isNew = mode === 'register';

  function changeMode(nextMode: PasscodeSignIn['mode']): void {
    setMode(nextMode);
    form.clearErrors();
    signIn.reset();
  }

  return (
    <Screen
      {...header}
      width="form"
      footer={
        <Button
          title={isNew ? 'Create account' : 'Sign in'}
          isLoading={signIn.isPending}
          onPress={submit}
        />
      }
    >
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      <SubmitError error={signIn.error} />
      <FormTextField
        {...IDENTIFIER_INPUT}
        control={form.control}
        name="username"
        label="Username"
        hint={isNew ? USERNAME_HINT : undefined}
        autoComplete="username"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('passcode')}
      />
      <PasscodeField
        control={form.control}
        name="passcode"
        label="Passcode"
        isNew={isNew}
        onSubmitEditing={submit}
      />
      {isNew ? (
        <Notice text="Add an email in Settings later. Without one, a forgotten passcode cannot be reset." />
      ) : (
        <Button variant="text" title="Forgot passcode?" onPress={onForgotPasscode} />
      )}
    </Screen>
  );
}
