import type { ReactElement, ReactNode } from 'react';
import { createStyles, radius, spacing } from '@/theme';
import { HorizontalScroller, useCenterWhenSelected } from './horizontal-scroller';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  title: string;
  onPress: () => void;
  label?: string;
  isSelected?: boolean;
  icon?: IconName;
  /** `menu` opens a sheet and shows a chevron; `radio` and `checkbox` announce `isSelected`. */
  kind?: 'radio' | 'checkbox' | 'menu' | 'button';
  isDisabled?: boolean;
}

export function Chip({
  title,
  onPress,
  label = title,
  isSelected = false,
  icon,
  kind = 'radio',
  isDisabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  const onLayout = useCenterWhenSelected(kind === 'radio' && isSelected);
  return (
    <Touchable
      label={label}
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={() => onPress()}
      disabled={isDisabled}
      onLayout={onLayout}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? color : 'primary'} />}
      <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {kind === 'menu' && <Icon name="chevronDown" size={16} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <HorizontalScroller style={styles.row} contentContainerStyle={styles.rowContent}>
      {children}
    </HorizontalScroller>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { fontWeight: '500' },
  disabled: { opacity: 0.45 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
