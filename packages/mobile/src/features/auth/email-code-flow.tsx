import { useState, type ReactElement } from 'react';
import type { ScreenHeaderProps } from '@/components/screen-header';
import type { SentCode } from './auth-queries';
import { EmailAddressStep } from './email-address-step';
import { EmailCodeStep, type CodeAction } from './email-code-step';

interface EmailCodeFlowProps {
  header: ScreenHeaderProps;
  introduction: string;
  /** The only address that the action accepts. */
  fixedEmail?: string;
  action: CodeAction;
}

/** Asks for an address, emails it a code, and runs `action` with the code that the user enters. */
export function EmailCodeFlow({
  header,
  introduction,
  fixedEmail,
  action,
}: EmailCodeFlowProps): ReactElement {
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  if (!sentCode) {
    return (
      <EmailAddressStep
        header={header}
        introduction={introduction}
        initialEmail={email}
        isEditable={!fixedEmail}
        onSent={setSentCode}
      />
    );
  }

  const changeEmail = (): void => {
    setEmail(sentCode.email);
    setSentCode(null);
  };
  return (
    <EmailCodeStep
      header={fixedEmail ? header : { ...header, onBack: changeEmail }}
      firstCode={sentCode}
      action={action}
      onChangeEmail={fixedEmail ? undefined : changeEmail}
    />
  );
}
