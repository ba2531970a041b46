import { formatTimeAgo, isCategoryFull } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DeskEntry, Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useReviewEntry } from '../desk-queries';
import { DuplicateNotices } from './duplicate-notices';
import { PaymentSummary } from './payment-summary';

interface PaymentCardProps {
  tournament: Tournament;
  entry: DeskEntry;
  now: Date;
  onReject: () => void;
}

export function PaymentCard({ tournament, entry, now, onReject }: PaymentCardProps): ReactElement {
  const { id, name, categoryId, categoryName, submittedAt } = entry;
  const review = useReviewEntry(tournament.id);
  const isFull = tournament.categories.some(
    (category) => category.id === categoryId && isCategoryFull(category),
  );

  return (
    <Card>
      <PaymentSummary entry={entry} detail={formatTimeAgo(new Date(submittedAt ?? now), now)} />
      <DuplicateNotices entry={entry} />
      {isFull && (
        <Notice
          icon="block"
          text={`${categoryName} is full. Raise its cap to approve this${entry.feePaise > 0 ? ', or refund it on the Money tab' : ''}.`}
        />
      )}
      <Row>
        <Button
          variant="tonal"
          title="Reject"
          label={`Reject ${name}`}
          isCompact
          isFlexible
          onPress={onReject}
        />
        <Button
          icon="check"
          title="Approve"
          label={`Approve ${name}`}
          isCompact
          isFlexible
          isDisabled={isFull}
          // The list reuses this card for other entries.
          isLoading={review.isPending && review.variables.id === id}
          onPress={() => review.mutate({ id, review: { decision: 'approve' } })}
        />
      </Row>
    </Card>
  );
}
