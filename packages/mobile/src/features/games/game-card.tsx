import { formatGameCost } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { GameSummary } from '@/api/schema';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { LEVEL_TONES, useIsNarrow } from '@/theme';
import { describeDistance, DistanceLine } from './distance-line';
import { describeGameTime, getGameStatusTag, getRoleLabel } from './game-labels';
import { PlayerAvatars } from './player-avatars';

const SKELETON_CARD_COUNT = 4;
/** Below this window width, a long time such as `Wed 20 Jan, 11:30 am – 1:00 pm` needs a whole line. */
const MIN_WIDTH_FOR_COST_BESIDE_TIME = 375;

export function GameCard({ game, now }: { game: GameSummary; now: Date }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isCostBesideTime = width / fontScale >= MIN_WIDTH_FOR_COST_BESIDE_TIME;
  const { venue, distanceKm, level } = game;
  const time = describeGameTime(game, now);
  const cost = formatGameCost(game.costPerPlayerPaise);
  const costUnit = game.costPerPlayerPaise > 0 ? 'per player' : 'to play';
  const statusTag = getGameStatusTag(game, now);
  const role = getRoleLabel(game, now);
  const place = `${venue.name}, ${describeDistance(venue, distanceKm)}`;
  const label = [time, place, level, `${cost} ${costUnit}`, statusTag.text, role];
  const heading = (
    <>
      {role && (
        <Text variant="overline" color="primary">
          {role}
        </Text>
      )}
      <Text variant="cardTitle">{time}</Text>
    </>
  );
  return (
    <Card label={label.filter(Boolean).join(', ')} onPress={() => router.push(`/games/${game.id}`)}>
      <Column gap="none">
        {!isCostBesideTime && heading}
        <Row align="flex-start">
          <Column gap="none" isFlexible>
            {isCostBesideTime && heading}
            <Text numberOfLines={2}>{venue.name}</Text>
            <DistanceLine venue={venue} distanceKm={distanceKm} />
          </Column>
          <Column gap="none" align="flex-end">
            <Text variant={isCostBesideTime ? 'heading' : 'cardTitle'} isTabular>
              {cost}
            </Text>
            <Text variant="caption" color="textSecondary">
              {costUnit}
            </Text>
          </Column>
        </Row>
      </Column>
      <Row isWrapping>
        <PlayerAvatars game={game} maxCircleCount={isNarrow ? 2 : 4} />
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

const styles = StyleSheet.create({ tags: { marginLeft: 'auto', flexShrink: 1 } });
