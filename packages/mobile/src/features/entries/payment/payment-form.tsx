import { isCategoryFull, MAX_TXN_REF_LENGTH } from '@shuttle-adda/domain';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage, NetworkError } from '@/api/errors';
import type { Entry } from '@/api/schema';
import { Button } from '@/components/button';
import { IDENTIFIER_INPUT, TextField } from '@/components/form/text-field';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { showErrorToast } from '@/platform/toast';
import { formatSlots } from '../entry-labels';
import { useSubmitScreenshot } from '../entry-queries';
import { countEntrySteps } from '../entry-steps';
import { usePaymentDraftStore } from './payment-draft';
import { ScreenshotField } from './screenshot-field';
import { UpiCard } from './upi-card';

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
  const { id, category, payment, upiId } = entry;
  const [screenshot, setScreenshot] = useState('');
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const reference = usePaymentDraftStore((state) => state.reference);
  const txnRef = reference?.entryId === id ? reference.text : (payment?.txnRef ?? '');
  const submission = useSubmitScreenshot(entry);
  useLeaveGuard(screenshot !== '');

  useEffect(() => {
    usePaymentDraftStore.setState({ openEntryId: id });
    return () => void usePaymentDraftStore.setState({ openEntryId: null });
  }, [id]);

  function submitPayment(): void {
    setHasTriedToSubmit(true);
    if (screenshot === '') showErrorToast(MISSING_SCREENSHOT_MESSAGE);
    else submission.mutate({ screenshot, txnRef });
  }

  const isRejected = entry.status === 'rejected';
  const isFillingUp =
    category.cap - category.approvedCount - category.submittedCount <= FEW_SLOTS_THRESHOLD;
  const stepCount = countEntrySteps({ type: category.type, feePaise: entry.feePaise });
  const submitTitle = isRejected ? 'Resubmit entry' : 'Submit entry';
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
      {isRejected && (
        <Notice
          tone="danger"
          icon="error"
          title="The organiser rejected this payment"
          text={payment?.rejectReason ?? ''}
        />
      )}
      {upiId !== null && category.isDrawn && (
        <Notice
          tone="warning"
          icon="alert"
          title="The draw is already made"
          text="Before you pay, ask the organiser whether they can still add you."
        />
      )}
      {upiId !== null && <UpiCard entry={entry} upiId={upiId} />}
      {isCategoryFull(category) && (
        <Notice
          tone="warning"
          icon="alert"
          title={`${category.name} is full, so do not pay`}
          text="If you have paid already, send the screenshot and the organiser will see that a refund is due."
        />
      )}
      <Section
        title={
          upiId && !isRejected ? 'Then add your payment screenshot' : 'Add your payment screenshot'
        }
      >
        <ScreenshotField
          value={screenshot}
          onChange={setScreenshot}
          error={hasTriedToSubmit ? MISSING_SCREENSHOT_MESSAGE : undefined}
        />
      </Section>
      <TextField
        label="Transaction reference (optional)"
        placeholder="UPI transaction ID or UTR"
        value={txnRef}
        onChangeText={(text) => usePaymentDraftStore.setState({ reference: { entryId: id, text } })}
        maxLength={MAX_TXN_REF_LENGTH}
        returnKeyType="done"
        {...IDENTIFIER_INPUT}
      />
      {upiId !== null && (
        <Notice tone={isFillingUp ? 'warning' : 'neutral'} text={formatSlots(category)} />
      )}
    </Screen>
  );
}
