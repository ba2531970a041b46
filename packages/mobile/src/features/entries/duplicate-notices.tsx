import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeskEntry, DuplicatePayment } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout } from '@/theme';
import { formatPaymentClaim } from './entry-labels';
import { ScreenshotThumbnail } from './screenshot-thumbnail';

function describeMatch({ isSameReference, isSameScreenshot }: DuplicatePayment): string {
  if (isSameReference && isSameScreenshot) return 'Same reference and screenshot';
  return isSameReference ? 'Same reference' : 'Same screenshot';
}

function describeDuplicate(duplicate: DuplicatePayment): string {
  const tournamentText = duplicate.otherTournamentName
    ? `, at ${duplicate.otherTournamentName}`
    : '';
  return `${describeMatch(duplicate)} as entry #${duplicate.number}, ${duplicate.name}${tournamentText}`;
}

function ComparedPayment({
  payment,
  caption,
}: {
  payment: DeskEntry | DuplicatePayment;
  caption: string;
}): ReactElement {
  const claim = formatPaymentClaim(payment.feePaise, payment.txnRef);
  return (
    <Column gap="xs" isFlexible>
      {payment.screenshotUrl !== null && (
        <ScreenshotThumbnail
          path={payment.screenshotUrl}
          title={payment.name}
          subtitle={claim}
          style={styles.screenshot}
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

/** A warning for each entry with the same reference or screenshot. It opens both side by side. */
export function DuplicateNotices({ entry }: { entry: DeskEntry }): ReactElement {
  const [compared, setCompared] = useState<{
    entry: DeskEntry;
    duplicate: DuplicatePayment;
  } | null>(null);
  return (
    <>
      {entry.duplicates.map((duplicate) => (
        <Touchable
          key={duplicate.entryId}
          label={`${describeDuplicate(duplicate)}. Compare`}
          onPress={() => setCompared({ entry, duplicate })}
          style={styles.notice}
        >
          <Notice
            tone="warning"
            icon="alert"
            text={describeDuplicate(duplicate)}
            action={<Icon name="chevronRight" size={20} color="warning" />}
          />
        </Touchable>
      ))}
      {compared && (
        <Sheet title={describeMatch(compared.duplicate)} onClose={() => setCompared(null)}>
          <Row gap="md" align="flex-start">
            <ComparedPayment payment={compared.entry} caption="This entry" />
            <ComparedPayment
              payment={compared.duplicate}
              caption={compared.duplicate.otherTournamentName ?? 'Other entry'}
            />
          </Row>
          <Notice text="One transfer can pay for two entries. Check the amount in your own UPI app." />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: layout.touchTarget, justifyContent: 'center' },
  screenshot: { width: '100%', height: 240 },
});
