import { formatRupees, type RefundOutcome, type RefundReason } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirmAction } from '@/components/confirm-dialog';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Tag, type TagProps } from '@/components/tag';
import { useSetRefundOutcome } from '../desk-queries';
import { DuplicateNotices } from './duplicate-notices';
import { PaymentSummary } from './payment-summary';

const REASON_LABELS: Record<RefundReason, string> = {
  withdrawn: 'Withdrawn',
  overCap: 'Category full',
  cancelled: 'Cancelled',
  notReviewed: 'Never reviewed',
};

const OUTCOME_TAGS: Record<RefundOutcome, TagProps> = {
  refunded: { text: 'Refunded', tone: 'success', icon: 'check' },
  declined: { text: 'Nothing owed' },
};

function confirmOverCapWithdrawal({ name, feePaise }: DeskEntry): Promise<boolean> {
  return confirmAction({
    title: 'Withdraw this entry?',
    message: `Settling the ${formatRupees(feePaise)} withdraws ${name}, who then cannot be approved if a place opens.`,
    confirmTitle: 'Settle and withdraw',
    isDestructive: true,
  });
}

export function RefundCard({
  tournamentId,
  entry,
}: {
  tournamentId: string;
  entry: DeskEntry;
}): ReactElement {
  const { id, name, refundReason, refundOutcome } = entry;
  const { mutate, isPending, variables } = useSetRefundOutcome(tournamentId);

  async function saveOutcome(outcome: RefundOutcome | null): Promise<void> {
    if (outcome && refundReason === 'overCap' && !(await confirmOverCapWithdrawal(entry))) return;
    mutate({ id, outcome });
  }

  const getButtonProps = (
    outcome: RefundOutcome | null,
  ): { isLoading: boolean; onPress: () => void } => ({
    isLoading: isPending && variables.id === id && variables.outcome === outcome,
    onPress: () => saveOutcome(outcome),
  });

  return (
    <Card>
      <PaymentSummary entry={entry} detail={REASON_LABELS[refundReason ?? 'withdrawn']} />
      {refundOutcome ? (
        <Row justify="space-between">
          <Tag {...OUTCOME_TAGS[refundOutcome]} />
          <Button
            variant="text"
            icon="undo"
            title="Undo"
            label={`Undo for ${name}`}
            isCompact
            {...getButtonProps(null)}
          />
        </Row>
      ) : (
        <>
          <DuplicateNotices entry={entry} />
          {!entry.paymentMethod && (
            <Notice text="You have not confirmed this payment. Check that it arrived before you refund it." />
          )}
          <Row>
            <Button
              variant="tonal"
              title="Nothing owed"
              label={`Nothing owed to ${name}`}
              isCompact
              isFlexible
              {...getButtonProps('declined')}
            />
            <Button
              title="Mark refunded"
              label={`Mark refunded: ${name}`}
              isCompact
              isFlexible
              {...getButtonProps('refunded')}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
