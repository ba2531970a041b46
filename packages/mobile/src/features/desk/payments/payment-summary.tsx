import type { ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatPaymentClaim, formatTxnRef } from '@/features/entries/entry-labels';
import { ScreenshotThumbnail } from '@/features/entries/screenshot/screenshot-thumbnail';
import { formatFee } from '@/features/tournaments/tournament-labels';

/** Who paid how much, with the screenshot. `detail` follows the category's name. */
export function PaymentSummary({
  entry,
  detail,
}: {
  entry: DeskEntry;
  detail: string;
}): ReactElement {
  const { name, feePaise, txnRef, screenshotUrl } = entry;
  return (
    <Row gap="md">
      {screenshotUrl ? (
        <ScreenshotThumbnail
          path={screenshotUrl}
          title={name}
          subtitle={formatPaymentClaim(feePaise, txnRef)}
        />
      ) : (
        <IconCircle icon={feePaise === 0 ? 'ticket' : 'cash'} size={56} />
      )}
      <Column gap="none" isFlexible>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {entry.categoryName} · {detail}
        </Text>
        {screenshotUrl !== null && (
          <Text variant="caption" color="textSecondary" selectable>
            {formatTxnRef(txnRef)}
          </Text>
        )}
      </Column>
      <Text variant="heading" isTabular>
        {formatFee(feePaise)}
      </Text>
    </Row>
  );
}
