import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { useSendCode, type SentCode } from './auth-queries';
import { emailSchema } from './credential-schemas';
import { FormIntro } from './form-intro';
import { SubmitError } from './submit-error';

const formSchema = z.object({ email: emailSchema });

interface EmailAddressStepProps {
  header: ScreenHeaderProps;
  introduction: string;
  initialEmail: string;
  isEditable: boolean;
  onSent: (sentCode: SentCode) => void;
}

export function EmailAddressStep({
  header,
  introduction,
  initialEmail,
  isEditable,
  onSent,
}: EmailAddressStepProps): ReactElement {
  const sendCode = useSendCode();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = createSubmitHandler(form, async ({ email }) =>
    onSent(await sendCode.mutateAsync(email)),
  );
  return (
    <Screen
      {...header}
      width="form"
      footer={<Button title="Send code" isLoading={sendCode.isPending} onPress={submit} />}
    >
      <FormIntro icon="email" text={introduction} />
      <FormTextField
        {...IDENTIFIER_INPUT}
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoFocus={isEditable}
        readOnly={!isEditable}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <SubmitError error={sendCode.error} />
    </Screen>
  );
}
