import { MAX_TXN_REF_LENGTH } from '@shuttle-adda/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage, NetworkError } from '@/api/errors';
import type { Entry } from '@/api/schema';
import { Button } from '@/components/button';
import { IDENTIFIER_INPUT, TextField } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { showErrorToast } from '@/platform/toast';
import { formatSlots } from '../entry-labels';
import { useSubmitScreenshot } from '../entry-queries';
import { countEntrySteps } from '../entry-steps';
import { PaymentNotices } from './payment-notices';
import { ScreenshotField } from './screenshot-field';
import { UpiCard } from './upi-card';
import { usePaymentDraft } from './use-payment-draft';

const FEW_SLOTS_THRESHOLD = 3;
const MISSING_SCREENSHOT_MESSAGE = 'Add the screenshot of your payment.';

function describeFailure(error: Error): string {
  return error instanceof NetworkError
    ? 'Needs connection. Do not pay again: your entry is saved.'
    : getErrorMessage(error);
}

/** The last step of entering, and the way to resubmit after a rejection. */
export function PaymentForm({
  entry,
  actions,
}: {
  entry: Entry;
  actions: ReactNode;
}): ReactElement {
  const { category, upiId } = entry;
  const draft = usePaymentDraft(entry);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const submission = useSubmitScreenshot(entry);

  function submitPayment(): void {
    const { screenshotUri, txnRef } = draft;
    setHasTriedToSubmit(true);
    if (screenshotUri) submission.mutate({ screenshot: screenshotUri, txnRef });
    else showErrorToast(MISSING_SCREENSHOT_MESSAGE);
  }

  const isRejected = entry.status === 'rejected';
  const isFillingUp =
    category.cap - category.approvedCount - category.submittedCount <= FEW_SLOTS_THRESHOLD;
  const stepCount = countEntrySteps({ type: category.type, feePaise: entry.feePaise });
  const submitTitle = isRejected ? 'Resubmit entry' : 'Submit entry';
  const upiCard = upiId !== null && <UpiCard entry={entry} upiId={upiId} />;
  return (
    <Screen
      title={isRejected ? 'Resubmit payment' : 'Pay entry fee'}
      subtitle={isRejected ? category.name : `Step ${stepCount} of ${stepCount} · ${category.name}`}
      parentHref="/me/entries"
      width="form"
      actions={actions}
      toolbar={
        !isRejected && <ProgressBar label="Entry progress" value={stepCount} max={stepCount} />
      }
      footer={
        <>
          {submission.error && (
            <Notice
              tone="danger"
              icon="cloudOff"
              title="The screenshot was not sent"
              text={describeFailure(submission.error)}
            />
          )}
          <Button
            title={submission.error ? 'Retry' : submitTitle}
            isLoading={submission.isPending}
            onPress={submitPayment}
          />
        </>
      }
    >
      <PaymentNotices entry={entry} />
      {!isRejected && upiCard}
      <Section
        title={
          upiCard && !isRejected
            ? 'Then add your payment screenshot'
            : 'Add your payment screenshot'
        }
      >
        {isRejected && (
          <Text color="textSecondary">If you have paid the full fee, do not pay again.</Text>
        )}
        <ScreenshotField
          uri={draft.screenshotUri}
          error={hasTriedToSubmit ? MISSING_SCREENSHOT_MESSAGE : undefined}
          onPick={draft.pickScreenshot}
        />
      </Section>
      <TextField
        label="Transaction reference (optional)"
        placeholder="UPI transaction ID or UTR"
        value={draft.txnRef}
        onChangeText={draft.setTxnRef}
        maxLength={MAX_TXN_REF_LENGTH}
        returnKeyType="done"
        {...IDENTIFIER_INPUT}
      />
      {isRejected && upiCard && <Section title="Still need to pay?">{upiCard}</Section>}
      {upiId !== null && (
        <Notice tone={isFillingUp ? 'warning' : 'neutral'} text={formatSlots(category)} />
      )}
    </Screen>
  );
}
