import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { showErrorToast, showToast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { useSendCode, type SentCode } from './auth-queries';

interface ResendCodeButtonProps {
  sentCode: SentCode;
  onSent: (sentCode: SentCode) => void;
}

/** A countdown until the server sends another code, and then the button that asks for it. */
export function ResendCodeButton({ sentCode, onSent }: ResendCodeButtonProps): ReactElement {
  const sendCode = useSendCode();
  const remainingSeconds = Math.ceil((sentCode.resendAtMs - useNow(1000).getTime()) / 1000);

  function resendCode(): void {
    sendCode.mutate(sentCode.email, {
      onSuccess(nextCode) {
        showToast('New code sent');
        onSent(nextCode);
      },
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return remainingSeconds > 0 ? (
    <Row style={styles.countdown}>
      <Text color="textSecondary" isTabular>
        Resend code in {remainingSeconds} s
      </Text>
    </Row>
  ) : (
    <Button
      variant="text"
      title="Resend code"
      isLoading={sendCode.isPending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: 48 } });
