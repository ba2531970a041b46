import { formatTimeAgo } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InboxItem } from '@/api/schema';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { createStyles, radius, spacing } from '@/theme';
import { getKindIcon } from './inbox-kinds';

interface InboxCardProps {
  item: InboxItem;
  now: Date;
  onPress: () => void;
}

export function InboxCard({ item, now, onPress }: InboxCardProps): ReactElement {
  const styles = useStyles();
  const { kind, title, body, isRead } = item;
  const { icon, tone } = getKindIcon(kind);
  const timeText = formatTimeAgo(new Date(item.createdAt), now);
  return (
    <Card
      label={`${isRead ? '' : 'Unread: '}${title}. ${body} ${timeText}`}
      onPress={onPress}
      style={styles.card}
    >
      <IconCircle icon={icon} tone={isRead ? 'neutral' : tone} />
      <Column gap="none" isFlexible>
        <Row justify="space-between" align="flex-start">
          <Text variant={isRead ? 'bodyLarge' : 'cardTitle'}>{title}</Text>
          {!isRead && <View style={styles.unreadDot} />}
        </Row>
        <Text color={isRead ? 'textSecondary' : 'neutral'}>{body}</Text>
        <Text variant="caption" color={isRead ? 'textSecondary' : 'primary'} style={styles.time}>
          {timeText}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  time: { marginTop: spacing.xs },
}));
