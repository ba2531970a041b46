import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

/** Says what a short form is for. It is low, so that the fields stay above a small phone's keyboard. */
export function FormIntro({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md" style={styles.intro}>
      <IconCircle icon={icon} size={48} />
      <Text color="neutral">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ intro: { marginBottom: spacing.sm } });
