import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/platform/keyboard';
import { useDocumentTitle } from '@/platform/use-document-title';
import { createStyles, layout, spacing } from '@/theme';
import { OfflineBanner } from './offline-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useRefreshControl } from './use-refresh-control';

const MAX_WIDTHS = {
  form: layout.formWidth,
  content: layout.contentWidth,
  wide: layout.wideContentWidth,
};

interface ScreenProps extends ScreenHeaderProps {
  /** Stays below the header while the content scrolls: search, filters, tabs or a progress bar. */
  toolbar?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** False when the content scrolls by itself. It then gets no padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** The content scrolls back to the top when this changes, as between the steps of a form. */
  scrollKey?: string;
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    toolbar,
    footer,
    floatingAction,
    isScrollable = true,
    onRefresh,
    scrollKey,
    width = 'content',
    children,
    ...header
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useDocumentTitle(header.title);

  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  // Below a tab, the tab bar covers the bottom inset.
  const bottomInset = header.parentHref ? insets.bottom : 0;
  const body = isScrollable ? (
    <ScrollBody key={scrollKey} onRefresh={onRefresh} keyboardOffset={footer ? footerHeight : 0}>
      {children}
    </ScrollBody>
  ) : (
    children
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <OfflineBanner />
      <View style={[columnStyle, styles.body]}>
        <ScreenHeader {...header} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <View style={styles.body}>{body}</View>
        {floatingAction && (
          <View style={[styles.floatingAction, { bottom: bottomInset + spacing.lg }]}>
            {floatingAction}
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  keyboardOffset?: number;
  children: ReactNode;
}

/** The padded, scrolling body of a screen. Use it directly for one tab of a screen. */
export function ScrollBody({
  onRefresh,
  keyboardOffset = 0,
  children,
}: ScrollBodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useStyles().scrollContent, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  body: { flex: 1 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  floatingAction: { position: 'absolute', right: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
