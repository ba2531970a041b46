import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { createStyles, radius, spacing } from '@/theme';
import { useUnreadCount } from './inbox-queries';

const MAX_BADGE_COUNT = 9;

/** The bell for a screen's header, with the number of unread items. */
export function InboxButton(): ReactElement {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      onPress={() => router.push('/inbox')}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" color="surface" allowFontScaling={false} isTabular>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.background,
    backgroundColor: colors.danger,
  },
}));
