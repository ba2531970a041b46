import { formatTime, isMatchCalled } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import type { CourtSlot } from '@/features/live/court-slots';
import { CourtSummary } from '@/features/live/court-summary';
import { spacing } from '@/theme';
import { getBlockerTag } from './blockers';
import type { DeskMenu } from './desk-menus';
import { formatPairing, formatStackedPairing, formatStage } from './match-labels';
import { useScoredMatch, type Fixture, type TournamentDay } from './tournament-day';
import { useCallAction } from './use-call-action';

interface DeskCourtCardProps {
  day: TournamentDay;
  slot: CourtSlot;
  scorerName: string | undefined;
  onOpenMenu: (menu: DeskMenu) => void;
}

/** The match for a free court, with everything that the organiser announces. */
function ProposedMatch({ day, match }: { day: TournamentDay; match: Fixture }): ReactElement {
  return (
    <Column gap="none">
      <Text variant="bodyStrong">{formatStackedPairing(match, day.entries)}</Text>
      <Text variant="caption" color="textSecondary">
        Up next · {formatStage(match, day.tournament.categories)}
      </Text>
    </Column>
  );
}

function getCallTimeTag(match: Fixture): TagProps | null {
  return isMatchCalled(match) && match.calledAt
    ? { text: `Called at ${formatTime(new Date(match.calledAt))}`, icon: 'clock' }
    : null;
}

export function DeskCourtCard({
  day,
  slot,
  scorerName,
  onOpenMenu,
}: DeskCourtCardProps): ReactElement {
  const { tournament, entries, schedule } = day;
  const { court, nextMatch } = slot;
  const match = useScoredMatch(tournament.id, slot.matchId);
  const { callMatch, isCalling } = useCallAction(tournament.id);
  const queued = schedule.queue.find(({ matchId }) => matchId === nextMatch?.id);
  const statusTag = match ? getCallTimeTag(match) : getBlockerTag(queued);

  return (
    <Card style={styles.card}>
      <CourtSummary
        court={court}
        match={match}
        nextMatch={match && nextMatch}
        categories={tournament.categories}
        entries={entries}
        idleText={nextMatch || court?.isClosed ? undefined : 'No match is ready'}
        action={
          court && (
            <Row style={styles.menuButton}>
              <IconButton
                icon="moreVertical"
                label={`Options for ${court.name}`}
                onPress={() => onOpenMenu({ type: 'court', id: court.id })}
              />
            </Row>
          )
        }
      />
      {!match && nextMatch && <ProposedMatch day={day} match={nextMatch} />}
      {(scorerName !== undefined || statusTag !== null) && (
        <Row isWrapping>
          {statusTag && <Tag {...statusTag} />}
          {scorerName !== undefined && <Tag icon="whistle" text={scorerName} />}
        </Row>
      )}
      {match && (
        <Row>
          <Button
            isCompact
            isFlexible
            variant="tonal"
            title="Change"
            label={`Change ${formatPairing(match, entries)}`}
            onPress={() => onOpenMenu({ type: 'match', id: match.id })}
          />
          <Button
            isCompact
            isFlexible
            variant="outline"
            icon="scoreboard"
            title="Score"
            label={`Score ${formatPairing(match, entries)}`}
            onPress={() => router.push(`/matches/${match.id}/court`)}
          />
        </Row>
      )}
      {!match && court && nextMatch && (
        <Button
          isCompact
          icon="bellRing"
          title={`Call to ${court.name}`}
          variant={queued?.blocker ? 'outline' : 'filled'}
          isLoading={isCalling}
          isDisabled={queued?.blocker === 'playing'}
          onPress={() => callMatch({ matchId: nextMatch.id, courtId: court.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm + 2, paddingVertical: spacing.md },
  menuButton: { margin: -spacing.md, marginLeft: -spacing.sm },
});
