import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, spacing, useColors } from '@/theme';

/** Dark on white in both schemes, since many scanners cannot read an inverted code. */
export function QrCode({
  value,
  label,
  size,
}: {
  value: string;
  label: string;
  size: number;
}): ReactElement {
  const { paper, ink } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding: spacing.sm, borderRadius: radius.field, backgroundColor: paper }}
    >
      <QRCode value={value} size={size} color={ink} backgroundColor={paper} />
    </View>
  );
}
