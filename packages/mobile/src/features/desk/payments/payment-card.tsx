import { formatTimeAgo } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import type { Screenshot } from '@/features/entries/screenshot/screenshot-viewer';
import { preventLineBreaks } from '@/platform/line-breaks';
import { DuplicateNotices } from './duplicate-notices';
import { PaymentSummary } from './payment-summary';
import { ReviewButtons, type ReviewButtonsProps } from './review-buttons';

interface PaymentCardProps {
  entry: DeskEntry;
  now: Date;
  review: ReviewButtonsProps;
  onOpenScreenshot: (screenshot: Screenshot) => void;
}

function describeFullCategory({ categoryName, feePaise }: DeskEntry): string {
  const refundText = feePaise > 0 ? ', or refund this one on the Money tab' : '';
  return `${categoryName} is full. Edit the tournament to allow more entries${refundText}.`;
}

export function PaymentCard({
  entry,
  now,
  review,
  onOpenScreenshot,
}: PaymentCardProps): ReactElement {
  return (
    <Card>
      <PaymentSummary
        entry={entry}
        detail={preventLineBreaks(formatTimeAgo(new Date(entry.submittedAt ?? now), now))}
        onOpenScreenshot={onOpenScreenshot}
      />
      <DuplicateNotices entry={entry} />
      {entry.status === 'approved' ? (
        <Notice tone="success" icon="check" text="Entry approved" />
      ) : (
        <>
          {review.isCategoryFull && <Notice icon="block" text={describeFullCategory(entry)} />}
          <ReviewButtons {...review} />
        </>
      )}
    </Card>
  );
}
