import { isCategoryFull } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Entry } from '@/api/schema';
import { Notice } from '@/components/notice';

/** What the player must know before paying. */
export function PaymentNotices({ entry }: { entry: Entry }): ReactElement {
  const { status, category, payment, upiId } = entry;
  return (
    <>
      {status === 'rejected' && (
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
      {isCategoryFull(category) && (
        <Notice
          tone="warning"
          icon="alert"
          title={`${category.name} is full, so do not pay`}
          text="If you have paid already, send the screenshot and the organiser will see that a refund is due."
        />
      )}
    </>
  );
}
