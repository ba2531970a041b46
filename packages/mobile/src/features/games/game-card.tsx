import { formatGameCost } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GameSummary } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { createStyles, LEVEL_TONES, radius, spacing } from '@/theme';
import { describeDistance, DistanceLine } from './distance-line';
import { describeGameTime, getGameStatusTag, ROLE_LABELS } from './game-labels';

const SKELETON_CARD_COUNT = 4;

function PlayerAvatars({ game }: { game: GameSummary }): ReactElement {
  const styles = useStyles();
  const otherPlayerCount = game.playerCount - game.players.length;
  return (
    <Row gap="none">
      {game.players.map((player, index) => (
        <View key={index} style={[styles.avatar, index > 0 && styles.overlapping]}>
          <Avatar player={player} size={28} />
        </View>
      ))}
      {otherPlayerCount > 0 && (
        <Text variant="tag" color="textSecondary" isTabular>{` +${otherPlayerCount}`}</Text>
      )}
    </Row>
  );
}

export function GameCard({ game, now }: { game: GameSummary; now: Date }): ReactElement {
  const styles = useStyles();
  const { venue, distanceKm, level } = game;
  const time = describeGameTime(game, now);
  const cost = formatGameCost(game.costPerPlayerPaise);
  const costUnit = game.costPerPlayerPaise > 0 ? 'per player' : 'to play';
  const statusTag = getGameStatusTag(game, now);
  const role = ROLE_LABELS[game.viewerRole];
  const place = `${venue.name}, ${describeDistance(venue, distanceKm)}`;
  const label = [time, place, level, `${cost} ${costUnit}`, statusTag.text, role];
  return (
    <Card label={label.filter(Boolean).join(', ')} onPress={() => router.push(`/games/${game.id}`)}>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          {role && (
            <Text variant="overline" color="primary">
              {role}
            </Text>
          )}
          <Text variant="cardTitle">{time}</Text>
          <Text numberOfLines={2}>{venue.name}</Text>
          <DistanceLine venue={venue} distanceKm={distanceKm} />
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="heading" isTabular>
            {cost}
          </Text>
          <Text variant="caption" color="textSecondary">
            {costUnit}
          </Text>
        </Column>
      </Row>
      <Row isWrapping>
        <PlayerAvatars game={game} />
        <Row isWrapping style={styles.tags}>
          {/* Beside the status tag, `Open` alone would read as a status. */}
          <Tag text={level === 'Open' ? 'Open level' : level} tone={LEVEL_TONES[level]} />
          <Tag {...statusTag} />
        </Row>
      </Row>
    </Card>
  );
}

export function GameCardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_item, index) => (
        <Card key={index}>
          <Row align="flex-start">
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="75%" height={18} />
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="40%" height={12} />
            </Column>
            <SkeletonBlock width={52} height={24} />
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width={76} height={28} shape="full" />
            <SkeletonBlock width={150} height={22} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: { borderWidth: 2, borderColor: colors.surface, borderRadius: radius.full },
  overlapping: { marginLeft: -spacing.xs - 2 },
  tags: { marginLeft: 'auto', flexShrink: 1 },
}));
