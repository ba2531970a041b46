import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** A tinted message inside a screen. */
export function Notice({
  text,
  title,
  tone = 'neutral',
  icon = 'info',
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Column gap="none" isFlexible>
        {title && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text color={tone}>{text}</Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radius.field },
});
