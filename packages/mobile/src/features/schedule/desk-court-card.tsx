import { formatTime } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueuedMatch } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import type { CourtSlot } from '@/features/live/court-slots';
import { CourtSummary } from '@/features/live/court-summary';
import { spacing } from '@/theme';
import type { DeskMenu } from './desk-menus';
import { formatPairing } from './match-labels';
import { useScoredMatch, type TournamentDay } from './tournament-day';
import { useCallAction } from './use-call-action';

interface DeskCourtCardProps {
  day: TournamentDay;
  slot: CourtSlot;
  scorerName: string | undefined;
  onOpenMenu: (menu: DeskMenu) => void;
}

export function getBlockerTag(queued: QueuedMatch | undefined): TagProps | null {
  if (queued?.isHeld) return { text: 'On hold', tone: 'danger', icon: 'pause' };
  if (queued?.restEndsAt)
    return { text: `Resting until ${formatTime(new Date(queued.restEndsAt))}`, tone: 'blue' };
  if (queued?.blocker === 'playing') return { text: 'A player is on court' };
  return queued?.blocker === 'notCheckedIn' ? { text: 'Not checked in', tone: 'warning' } : null;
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
  const blockerTag = match ? null : getBlockerTag(queued);

  return (
    <Card style={styles.card}>
      <CourtSummary
        court={court}
        match={match}
        nextMatch={nextMatch}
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
      {(scorerName !== undefined || blockerTag !== null) && (
        <Row isWrapping>
          {blockerTag && <Tag {...blockerTag} />}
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
