import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TournamentSummary } from '@/api/schema';
import { Icon } from '@/components/icon';
import { MenuSheet } from '@/components/menu-sheet';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTournamentDay } from '@/features/schedule/tournament-day';
import { formatLocality } from '@/features/venues/venue-labels';
import { layout, spacing } from '@/theme';
import { BoardSkeleton } from './board-skeleton';
import { LiveActions } from './live-actions';
import { LiveBoard } from './live-board';

const MENU_TOURNAMENT_COUNT = 4;

interface TournamentLiveProps {
  tournamentId: string;
  runningTournaments: TournamentSummary[];
  onSelect: (tournamentId: string) => void;
  onBrowse: () => void;
}

export function TournamentLive({
  tournamentId,
  runningTournaments,
  onSelect,
  onBrowse,
}: TournamentLiveProps): ReactElement {
  const query = useTournamentDay(tournamentId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = query.data?.tournament.name ?? 'Choose a tournament';
  const otherTournaments = runningTournaments
    .filter(({ id }) => id !== tournamentId)
    .slice(0, MENU_TOURNAMENT_COUNT);

  return (
    <Screen
      title="Live"
      width="wide"
      onRefresh={query.refetch}
      actions={query.data && <LiveActions tournamentId={tournamentId} />}
      toolbar={
        <Touchable
          label={`${name}, change tournament`}
          onPress={() => setIsMenuOpen(true)}
          style={styles.selector}
        >
          <Text variant="cardTitle" color="primary" numberOfLines={1}>
            {name}
          </Text>
          <Icon name="chevronDown" size={20} color="primary" />
        </Touchable>
      }
    >
      <QueryState query={query} skeleton={<BoardSkeleton />}>
        {(day) => <LiveBoard day={day} />}
      </QueryState>
      {isMenuOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          items={[
            query.data !== undefined && {
              title: 'Draws, schedule and standings',
              icon: 'bracket',
              onPress: () => router.push(`/tournaments/${tournamentId}?tab=draw`),
            },
            ...otherTournaments.map(({ id, name, venue }) => ({
              title: name,
              subtitle: formatLocality(venue),
              icon: 'live' as const,
              onPress: () => onSelect(id),
            })),
            { title: 'All live tournaments', icon: 'list', onPress: onBrowse },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
  },
});
