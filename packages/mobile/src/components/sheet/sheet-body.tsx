import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import type { SheetProps } from './sheet-parts';

interface SheetBodyProps extends Pick<SheetProps, 'footer' | 'isTall' | 'children'> {
  header: ReactNode;
  /** Handles the screen reader's gesture for leaving a dialog. */
  onEscape: () => void;
}

/**
 * A tall sheet keeps its header and footer in view. Any other sheet takes its height from its
 * scrolling content, so they must be part of it.
 */
export function SheetBody({
  header,
  footer,
  isTall,
  onEscape,
  children,
}: SheetBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sectionStyle = {
    gap: spacing.md,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  const lastSectionStyle = [sectionStyle, { paddingBottom: insets.bottom + spacing.lg }];

  if (!isTall) {
    return (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={lastSectionStyle} onAccessibilityEscape={onEscape}>
          {header}
          {children}
          {footer}
        </View>
      </BottomSheetScrollView>
    );
  }
  return (
    <View style={styles.tall} onAccessibilityEscape={onEscape}>
      <View style={sectionStyle}>{header}</View>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[footer ? sectionStyle : lastSectionStyle, styles.tallContent]}
      >
        {children}
      </BottomSheetScrollView>
      {footer && <View style={lastSectionStyle}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { flex: 1, gap: spacing.sm },
  tallContent: { paddingTop: spacing.xs },
});
