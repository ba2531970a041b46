import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radius, spacing, useColors, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  filled: { content: 'onPrimary', background: 'primary' },
  outline: { content: 'primary', background: 'surface', border: 'primary' },
  tonal: { content: 'neutral', background: 'neutralContainer' },
  text: { content: 'primary' },
  danger: { content: 'danger', background: 'dangerContainer' },
} as const;

interface VariantColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** For a screen reader, where `title` alone is ambiguous. */
  label?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { title, onPress, label = title, variant = 'filled', icon, isLoading, isDisabled } = props;
  const colors = useColors();
  const { content, background, border }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        props.isCompact && styles.compact,
        variant === 'text' && styles.textOnly,
        props.isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text variant={props.isCompact ? 'bodyStrong' : 'button'} color={content} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: spacing.lg, gap: 6 },
  textOnly: { minWidth: layout.touchTarget, paddingHorizontal: spacing.xs },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
});
