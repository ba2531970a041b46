import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack } from '@/platform/navigation';
import { useHardwareBack } from '@/platform/use-hardware-back';
import { spacing } from '@/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

// The header never scrolls away, so larger text would leave little room for the content.
const MAX_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads after a deep link, when there is no history. A tab has none. */
  parentHref?: Href;
  /** Replaces leaving the screen, for a form that has steps. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  parentHref,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  // Without this, Android's back button closes the app on a screen that a link opened.
  const handleBack = onBack ?? (parentHref ? () => goBack(parentHref) : undefined);
  useHardwareBack(handleBack);
  return (
    <Row gap="xs" style={[styles.header, parentHref !== undefined && styles.withBack]}>
      {parentHref && handleBack && (
        <IconButton icon="back" label="Back" color="text" onPress={handleBack} />
      )}
      <Column gap="none" isFlexible>
        <Text
          variant={parentHref ? 'screenTitle' : 'title'}
          role="heading"
          numberOfLines={parentHref ? 2 : 1}
          adjustsFontSizeToFit={!parentHref}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="none" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  withBack: { paddingLeft: 6, paddingRight: spacing.sm },
  actions: { maxWidth: '65%' },
});
