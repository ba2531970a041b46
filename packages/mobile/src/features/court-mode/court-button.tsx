import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, layout, radius, spacing } from '@/theme';

interface CourtButtonProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Leaves room for a longer neighbour. A screen reader still says `title`. */
  isTitleHidden?: boolean;
}

/** Court mode is dark in both colour schemes, so it cannot use the themed button. */
export function CourtButton(props: CourtButtonProps): ReactElement {
  const { title, icon, onPress, isPrimary, isDisabled, isTitleHidden } = props;
  const styles = useStyles();
  const color = isPrimary ? 'ink' : 'onCourt';
  return (
    <Touchable
      label={title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primary, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={color} />
      {!isTitleHidden && (
        <Text variant="button" color={color} align="center" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.touchTarget,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.courtControl,
  },
  primary: { flexGrow: 3, backgroundColor: colors.paper },
  disabled: { opacity: 0.45 },
}));
