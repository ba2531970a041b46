import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Button } from './button';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Column } from './layout';
import { Text } from './text';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
}

/** An empty, error, signed-out or success state, with the next step. */
export function StateMessage({
  icon,
  title,
  message,
  tone,
  action,
}: StateMessageProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={80} />
      <Column gap="xs" align="center" style={styles.texts}>
        <Text variant="screenTitle" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {action && <Button title={action.title} onPress={action.onPress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 40, paddingHorizontal: spacing.lg },
  texts: { maxWidth: 320 },
  message: { maxWidth: 260 },
});
