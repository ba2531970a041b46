import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { PasscodeReset } from '@/api/schema';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField } from '@/components/form/text-field';
import { Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { spacing, typography } from '@/theme';
import type { SentCode } from './auth-queries';
import { emailCodeSchema, passcodeSchema } from './credential-schemas';
import { FormIntro } from './form-intro';
import { PasscodeField } from './passcode-field';
import { ResendCodeButton } from './resend-code-button';
import { SubmitError } from './submit-error';

/** What an emailed code is used for. */
export interface CodeAction {
  title: string;
  /** Asks for a new passcode with the code. Otherwise `run` gets an empty `passcode`. */
  needsPasscode?: boolean;
  run: (input: PasscodeReset) => Promise<unknown>;
  error: Error | null;
}

interface EmailCodeStepProps {
  header: ScreenHeaderProps;
  firstCode: SentCode;
  action: CodeAction;
  onChangeEmail?: () => void;
}

export function EmailCodeStep({
  header,
  firstCode,
  action,
  onChangeEmail,
}: EmailCodeStepProps): ReactElement {
  const [sentCode, setSentCode] = useState(firstCode);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: emailCodeSchema,
        passcode: action.needsPasscode ? passcodeSchema : z.string(),
      }),
    ),
    defaultValues: { code: '', passcode: '' },
  });
  const submit = createSubmitHandler(form, (values) =>
    action.run({ email: sentCode.email, ...values }),
  );
  const { isSubmitting, submitCount } = form.formState;

  // Only the first complete code is sent without a tap: a correction must not use up attempts.
  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length < EMAIL_CODE_LENGTH || submitCount > 0 || isSubmitting) return;
    if (action.needsPasscode) form.setFocus('passcode');
    else submit();
  }

  function acceptResentCode(nextCode: SentCode): void {
    setSentCode(nextCode);
    form.reset({ code: '', passcode: form.getValues('passcode') });
  }

  return (
    <Screen
      {...header}
      width="form"
      footer={<Button title={action.title} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormIntro
        icon="email"
        text={`We sent a code to ${sentCode.email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        hint="Not in your inbox? Look in the spam folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={changeCode}
      />
      {action.needsPasscode && (
        <PasscodeField
          control={form.control}
          name="passcode"
          label="New passcode"
          isNew
          onSubmitEditing={submit}
        />
      )}
      <SubmitError error={action.error} />
      <Row justify="space-between" isWrapping>
        <ResendCodeButton key={sentCode.resendAtMs} sentCode={sentCode} onSent={acceptResentCode} />
        {onChangeEmail && <Button variant="text" title="Change email" onPress={onChangeEmail} />}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 60, letterSpacing: spacing.md, textAlign: 'center' },
});
