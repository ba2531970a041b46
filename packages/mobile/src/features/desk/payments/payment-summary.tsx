import type { ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatPaymentClaim, formatTxnRef } from '@/features/entries/entry-labels';
import {
  ScreenshotButton,
  ScreenshotThumbnail,
} from '@/features/entries/screenshot/screenshot-thumbnail';
import type { Screenshot } from '@/features/entries/screenshot/screenshot-viewer';
import { formatFee } from '@/features/tournaments/tournament-labels';

interface PaymentSummaryProps {
  entry: DeskEntry;
  /** Follows the category's name. */
  detail: string;
  /** Replaces opening the screenshot in a plain viewer. */
  onOpenScreenshot?: (screenshot: Screenshot) => void;
}

/** Who paid how much, with the screenshot. */
export function PaymentSummary({
  entry,
  detail,
  onOpenScreenshot,
}: PaymentSummaryProps): ReactElement {
  const { name, feePaise, txnRef, screenshotUrl } = entry;

  function renderThumbnail(path: string): ReactElement {
    const screenshot = { path, title: name, subtitle: formatPaymentClaim(feePaise, txnRef) };
    return onOpenScreenshot ? (
      <ScreenshotButton screenshot={screenshot} onPress={onOpenScreenshot} />
    ) : (
      <ScreenshotThumbnail {...screenshot} />
    );
  }

  return (
    <Row gap="md">
      {screenshotUrl ? (
        renderThumbnail(screenshotUrl)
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
