import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueuedMatch, Tournament } from '@/api/schema';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import { MatchScore } from '@/features/live/match-score';
import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import { spacing } from '@/theme';
import {
  describeMatch,
  findCourtName,
  formatQueuedMatch,
  formatStage,
  getMatchTag,
} from './match-labels';
import { useScoredMatch } from './tournament-day';

interface MatchCardProps {
  tournament: Tournament;
  matchId: string;
  entries: EntriesById;
  queued?: QueuedMatch;
}

function getQueueTag(queued: QueuedMatch | undefined, tournament: Tournament): TagProps | null {
  const text = queued && formatQueuedMatch(queued, tournament);
  return text ? { text, tone: queued.upNextCourtId ? 'primary' : 'neutral' } : null;
}

/** One match in a list, with its score, or with its court and time while it waits. */
export const MatchCard = memo(function MatchCard({
  tournament,
  matchId,
  entries,
  queued,
}: MatchCardProps): ReactElement | null {
  const match = useScoredMatch(tournament.id, matchId);
  if (!match) return null;
  const tag = getMatchTag(match) ?? getQueueTag(queued, tournament);
  const courtName = queued?.upNextCourtId ? undefined : findCourtName(match.courtId, tournament);
  const caption = [courtName, formatStage(match, tournament.categories)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      label={[describeMatch(match, entries), caption, tag?.text].filter(Boolean).join(', ')}
      onPress={() => router.push(`/matches/${match.id}`)}
      isHighlighted={[match.entryA, match.entryB].some(
        (entryId) => entryId && entries.get(entryId)?.isMine,
      )}
      style={styles.card}
    >
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {tag && <Tag {...tag} />}
      </Row>
      <MatchScore match={match} entries={entries} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
