import { useState, type ReactElement } from 'react';
import type { DeskEntry, DuplicatePayment } from '@/api/schema';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { formatDuplicateKind, formatPaymentClaim } from '@/features/entries/entry-labels';
import { ScreenshotButton } from '@/features/entries/screenshot/screenshot-thumbnail';
import { ScreenshotViewer, type Screenshot } from '@/features/entries/screenshot/screenshot-viewer';

export interface Comparison {
  entry: DeskEntry;
  duplicate: DuplicatePayment;
}

interface ComparedPaymentProps {
  payment: DeskEntry | DuplicatePayment;
  caption: string;
  onOpenScreenshot: (screenshot: Screenshot) => void;
}

function ComparedPayment({
  payment,
  caption,
  onOpenScreenshot,
}: ComparedPaymentProps): ReactElement {
  const claim = formatPaymentClaim(payment.feePaise, payment.txnRef);
  return (
    <Column gap="xs" isFlexible>
      {payment.screenshotUrl !== null && (
        <ScreenshotButton
          screenshot={{ path: payment.screenshotUrl, title: payment.name, subtitle: claim }}
          isLarge
          onPress={onOpenScreenshot}
        />
      )}
      <Column gap="none">
        <Text variant="overline" color="textSecondary">
          {caption}
        </Text>
        <Text variant="bodyStrong">
          #{payment.number} {payment.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {claim}
        </Text>
      </Column>
    </Column>
  );
}

/** Two payments side by side. An opened screenshot replaces the sheet, so one modal is open at a time. */
export function ComparisonSheet({
  entry,
  duplicate,
  onClose,
}: Comparison & { onClose: () => void }): ReactElement {
  const [openScreenshot, setOpenScreenshot] = useState<Screenshot | null>(null);
  if (openScreenshot) {
    return <ScreenshotViewer screenshot={openScreenshot} onClose={() => setOpenScreenshot(null)} />;
  }
  return (
    <Sheet title={formatDuplicateKind(duplicate)} onClose={onClose}>
      <Row gap="md" align="flex-start">
        <ComparedPayment
          payment={entry}
          caption="This entry"
          onOpenScreenshot={setOpenScreenshot}
        />
        <ComparedPayment
          payment={duplicate}
          caption={duplicate.otherTournamentName ?? 'Other entry'}
          onOpenScreenshot={setOpenScreenshot}
        />
      </Row>
      <Notice text="One transfer can pay for two entries. Check the amount in your own UPI app." />
    </Sheet>
  );
}
