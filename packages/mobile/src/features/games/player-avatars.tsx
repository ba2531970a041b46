import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GameSummary } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { createStyles, radius, spacing } from '@/theme';

const AVATAR_SIZE = 28;

interface PlayerAvatarsProps {
  game: Pick<GameSummary, 'players' | 'playerCount'>;
  /** With more players than this, the last circle counts the rest. */
  maxCircleCount: number;
}

export function PlayerAvatars({ game, maxCircleCount }: PlayerAvatarsProps): ReactElement {
  const styles = useStyles();
  const avatarCount = game.playerCount > maxCircleCount ? maxCircleCount - 1 : game.playerCount;
  const otherPlayerCount = game.playerCount - avatarCount;
  return (
    <Row gap="none">
      {game.players.slice(0, avatarCount).map((player, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar player={player} size={AVATAR_SIZE} />
        </View>
      ))}
      {otherPlayerCount > 0 && (
        <View style={[styles.ring, styles.overlapping]}>
          <View style={styles.counter}>
            <Text variant="tag" color="neutral" allowFontScaling={false} isTabular>
              +{otherPlayerCount}
            </Text>
          </View>
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  ring: { borderWidth: 2, borderColor: colors.surface, borderRadius: radius.full },
  overlapping: { marginLeft: -spacing.xs - 2 },
  counter: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.neutralContainer,
  },
}));
