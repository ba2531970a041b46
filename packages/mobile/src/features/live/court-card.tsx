import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Category } from '@/api/schema';
import { Card, type CardAction } from '@/components/card';
import { describeMatch, formatPairing } from '@/features/schedule/match-labels';
import { useScoredMatch } from '@/features/schedule/tournament-day';
import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import { spacing } from '@/theme';
import type { CourtSlot } from './court-slots';
import { CourtSummary, getCourtTag } from './court-summary';

interface CourtCardProps extends CourtSlot {
  tournamentId: string;
  categories: Category[];
  entries: EntriesById;
}

/** Reads its own match, so an event re-renders this card alone. */
export const CourtCard = memo(function CourtCard({
  tournamentId,
  court,
  matchId,
  nextMatch,
  categories,
  entries,
}: CourtCardProps): ReactElement {
  const match = useScoredMatch(tournamentId, matchId);
  const action: CardAction = match
    ? {
        label: [
          court?.name,
          describeMatch(match, entries),
          getCourtTag(court, match).text,
          nextMatch && `Up next: ${formatPairing(nextMatch, entries)}`,
        ]
          .filter(Boolean)
          .join(', '),
        onPress: () => router.push(`/matches/${match.id}`),
      }
    : {};
  return (
    <Card {...action} style={styles.card}>
      <CourtSummary
        court={court}
        match={match}
        nextMatch={nextMatch}
        categories={categories}
        entries={entries}
        idleText={court?.isClosed ? 'Not in use for now' : 'Waiting for the next call'}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm + 2, paddingVertical: spacing.md },
});
