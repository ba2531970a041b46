import { formatDuration, formatGameCost, isGameUpcoming } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Game } from '@/api/schema';
import { Card } from '@/components/card';
import { HeroCard } from '@/components/hero-card';
import { Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { StatRow } from '@/components/stat-row';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { DirectionsButton } from '@/features/venues/directions-button';
import { formatAddress, formatLocality } from '@/features/venues/venue-labels';
import { LEVEL_TONES, spacing } from '@/theme';
import {
  describeGameTime,
  describeStartedGame,
  getCurrentStatus,
  getGameStatusTag,
  getRoleLabel,
} from './game-labels';
import { GamePlayers } from './game-players';
import { ReminderSwitch } from './reminder-switch';

export function GameDetails({ game, now }: { game: Game; now: Date }): ReactElement {
  const { venue, notes } = game;
  const status = getCurrentStatus(game, now);
  const role = getRoleLabel(game, now);
  return (
    <>
      {status === 'cancelled' && (
        <Notice
          tone="danger"
          icon="closeCircle"
          text={`${game.viewerRole === 'host' ? 'You' : 'The host'} cancelled this game.`}
        />
      )}
      {status === 'done' && <Notice icon="history" text={describeStartedGame(game, now)} />}
      <HeroCard>
        <Row isWrapping style={styles.tags}>
          <Tag text={`${game.level} level`} tone={LEVEL_TONES[game.level]} />
          <Tag {...getGameStatusTag(game, now)} />
          {role && <Tag text={role} tone="success" icon="check" />}
        </Row>
        <Text variant="heading" color="onHero" role="heading">
          {describeGameTime(game, now)}
        </Text>
        <Text variant="bodyStrong" color="onHero">
          {venue.name}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {formatLocality(venue)}
        </Text>
      </HeroCard>
      <StatRow
        stats={[
          {
            label: game.costPerPlayerPaise > 0 ? 'Per player' : 'To play',
            value: formatGameCost(game.costPerPlayerPaise),
          },
          { label: 'Length', value: formatDuration(game.durationMin) },
          { label: 'Players', value: `${game.playerCount} of ${game.slots}` },
        ]}
      />
      {role && isGameUpcoming(status) && <ReminderSwitch />}
      {notes !== '' && (
        <Section title="From the host">
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      <GamePlayers game={game} isOpen={status === 'open'} />
      <Section
        title="Venue"
        action={<DirectionsButton venue={{ ...venue, location: game.position }} />}
      >
        <ListGroup>
          <ListRow
            icon="location"
            title={venue.name}
            subtitle={formatAddress(venue)}
            onPress={venue.isListed ? () => router.push(`/venues/${venue.id}`) : undefined}
          />
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ tags: { marginBottom: spacing.lg } });
