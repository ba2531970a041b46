import { formatMonth, getDayOfMonth, type PlainDate } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/theme';
import { Text } from './text';

export function DateTile({ date }: { date: PlainDate }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Text variant="overline" color="primary">
        {formatMonth(date)}
      </Text>
      <Text variant="heading" color="primary" isTabular>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.xs,
    paddingBottom: 2,
    borderRadius: radius.field,
    backgroundColor: colors.primaryContainer,
  },
}));
