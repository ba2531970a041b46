import { buildUpiLink, formatRupees } from '@shuttle-adda/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Entry } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { QrCode } from '@/components/qr-code';
import { Text } from '@/components/text';
import { openUrl } from '@/platform/open-url';
import { showErrorToast, showToast } from '@/platform/toast';
import { getPartnerName } from '../entry-labels';

const QR_CODE_SIZE = 104;
/** In a narrower window the ID goes below the QR code, instead of breaking in the middle. */
const MIN_ROW_WINDOW_WIDTH = 380;

/** UPI apps often refuse a link to a personal ID, so the QR code and the ID are always shown too. */
export function UpiCard({ entry, upiId }: { entry: Entry; upiId: string }): ReactElement {
  const { tournament, feePaise } = entry;
  const link = buildUpiLink({ upiId, payeeName: tournament.name, amountPaise: feePaise });
  const isStacked = useWindowDimensions().width < MIN_ROW_WINDOW_WIDTH;
  const partnerName = getPartnerName(entry);

  function openUpiApp(): void {
    openUrl(link, 'No UPI app opened. Copy the UPI ID and pay in your app.');
  }

  function copyUpiId(): void {
    setStringAsync(upiId).then(
      () => showToast('UPI ID copied'),
      () => showErrorToast('The UPI ID was not copied. Type it into your UPI app.'),
    );
  }

  return (
    <Card>
      <Column gap="none" align="center">
        <Text variant="caption" color="textSecondary" align="center">
          {partnerName ? `${tournament.name} · you and ${partnerName}` : tournament.name}
        </Text>
        <Text variant="display" isTabular>
          {formatRupees(feePaise)}
        </Text>
      </Column>
      <Button icon="openExternal" title="Pay with a UPI app" onPress={openUpiApp} />
      <Divider />
      <Row style={isStacked && styles.stacked}>
        <QrCode value={link} label="UPI payment QR code" size={QR_CODE_SIZE} />
        <Column
          gap="none"
          align={isStacked ? 'center' : 'flex-start'}
          isFlexible={!isStacked}
          style={styles.details}
        >
          <Text variant="caption" color="textSecondary">
            Or scan, or pay to this UPI ID
          </Text>
          <Text variant="button" selectable style={styles.upiId}>
            {upiId}
          </Text>
          <Button variant="text" icon="copy" title="Copy UPI ID" isCompact onPress={copyUpiId} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  details: { maxWidth: '100%' },
  upiId: { maxWidth: '100%' },
});
