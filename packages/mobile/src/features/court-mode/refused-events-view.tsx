import {
  formatCount,
  formatGames,
  replayQueuedMatch,
  type DeviceEvent,
  type QueuedMatch,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Scoresheet } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirmAction } from '@/components/confirm-dialog';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ScoreTable } from '@/features/matches/score-table';
import { formatSideName, formatSideNames } from './court-labels';
import { useScoringStore } from './scoring-store';

function formatEvent(match: QueuedMatch, event: DeviceEvent): string {
  switch (event.type) {
    case 'rally':
      return `Rally for ${formatSideName(match, event.side)}`;
    case 'undo':
      return 'Undo';
    case 'setScore':
      return `Score set to ${formatGames(event.games) || '0–0'}`;
    case 'retire':
      return `${formatSideName(match, event.side)} retired`;
    case 'service':
      return `${match.playerNames[event.side][event.serverIndex]} to serve`;
    case 'confirm':
      return 'Result confirmed';
  }
}

function sendAgain(matchId: string): void {
  const { queue } = useScoringStore.getState();
  queue?.retryRefusedEvents(matchId);
  void queue?.sync();
}

async function askToDiscard(matchId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Discard this phone's score?",
    message: 'Note it down or show the organiser first. It cannot be brought back.',
    confirmTitle: 'Discard score',
    isDestructive: true,
  });
  if (isConfirmed) useScoringStore.getState().queue?.discardRefusedEvents(matchId);
}

interface RefusedEventsViewProps {
  match: QueuedMatch;
  /** Absent if the match was removed or is no longer this user's. */
  scoresheet: Scoresheet | undefined;
}

export function RefusedEventsView({ match, scoresheet }: RefusedEventsViewProps): ReactElement {
  const { matchId, scoring, pendingEvents } = match;
  return (
    <Screen
      title="Score not accepted"
      subtitle={match.title}
      parentHref="/me/scoring"
      footer={
        <Row>
          <Button
            isFlexible
            variant="outline"
            title="Send again"
            onPress={() => sendAgain(matchId)}
          />
          <Button
            isFlexible
            variant="danger"
            title="Discard"
            onPress={() => void askToDiscard(matchId)}
          />
        </Row>
      }
    >
      <Notice
        tone="danger"
        icon="alert"
        title={match.refusalMessage ?? undefined}
        text={`${formatCount(pendingEvents.length, 'change')} from this phone did not count. Show this screen to the organiser, who can set the right score.`}
      />
      <Section title="On this phone">
        <Card>
          <ScoreTable
            scoring={scoring}
            games={replayQueuedMatch(match).games}
            sideNames={formatSideNames(match)}
          />
        </Card>
      </Section>
      {scoresheet && (
        <Section title="Official score">
          <Card>
            <ScoreTable {...scoresheet.match} sideNames={formatSideNames(scoresheet)} />
          </Card>
        </Section>
      )}
      <Section title="Not counted">
        <Card>
          {pendingEvents.map((event, index) => (
            <Text key={index}>{`${index + 1}. ${formatEvent(match, event)}`}</Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
