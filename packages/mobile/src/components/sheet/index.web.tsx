import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { createStyles, radius, spacing, useIsWide } from '@/theme';
import { useIsConfirming } from '../confirm-dialog';
import { SheetHeader, useCloseOnBlur, useCloseRequest, type SheetProps } from './sheet-parts';

/** Sits at the bottom of a narrow window, and is a centred dialog in a wide one. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  isTall,
  hasUnsavedInput,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const requestClose = useCloseRequest(onClose, hasUnsavedInput);
  const isConfirming = useIsConfirming();
  useCloseOnBlur(onClose);
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      aria-hidden={isConfirming}
      onRequestClose={requestClose}
    >
      <View style={[styles.backdrop, isWide && styles.wideBackdrop]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <View style={[styles.sheet, isWide && styles.wideSheet, isTall && styles.tall]}>
          <View style={styles.section}>
            <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
          </View>
          <ScrollView contentContainerStyle={styles.section}>{children}</ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  wideBackdrop: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    paddingVertical: 10,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  wideSheet: { borderRadius: radius.sheet },
  tall: { height: '85%' },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 6 },
}));
