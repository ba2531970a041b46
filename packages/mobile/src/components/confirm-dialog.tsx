import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { createStyles, radius, spacing } from '@/theme';
import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Asks the user, and resolves with whether they confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

/** Asks whether unsaved input may be lost. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
    isDestructive: true,
  });
}

export function useIsConfirming(): boolean {
  return useConfirmationStore((state) => state.pending !== null);
}

export function ConfirmDialogHost(): ReactElement | null {
  const styles = useStyles();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={pending.title}
      onRequestClose={() => settleConfirmation(false)}
    >
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {pending.title}
          </Text>
          <Text variant="bodyLarge" color="neutral">
            {pending.message}
          </Text>
          <Column gap="sm" style={styles.actions}>
            <Button
              variant={pending.isDestructive ? 'danger' : 'filled'}
              title={pending.confirmTitle}
              onPress={() => settleConfirmation(true)}
            />
            <Button
              variant="text"
              title={pending.cancelTitle ?? 'Go back'}
              onPress={() => settleConfirmation(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    // In the dark scheme, the scrim alone does not separate the dialog from a sheet below it.
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: { marginTop: spacing.md },
}));
