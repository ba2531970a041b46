import type { ReactElement } from 'react';
import { createStyles, radius, spacing } from '@/theme';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface DashedTileProps {
  title: string;
  icon: IconName;
  /** A tile with a subtitle is tall, as for a photo. */
  subtitle?: string;
  onPress: () => void;
}

/** The slot for something that the user has yet to add. */
export function DashedTile({ title, icon, subtitle, onPress }: DashedTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      onPress={() => onPress()}
      style={[styles.tile, subtitle ? styles.tall : styles.short]}
    >
      <Icon name={icon} size={subtitle ? 32 : 20} color="primary" />
      <Text variant="button" color="primary">
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary" align="center">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  short: { minHeight: 48, flexDirection: 'row', gap: spacing.sm },
  tall: { minHeight: 124, gap: spacing.xs },
}));
