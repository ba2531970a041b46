import { getMatchStatus, type MatchLog } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { confirmAction } from '@/components/confirm-dialog';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { CourtButton } from './court-button';
import { recordEvent } from './record-event';
import { useTakeOverMatch } from './scoresheet-queries';
import { countPendingEvents, useMatchState, useScoringStore } from './scoring-store';
import { swapEnds } from './swapped-ends';

function ControlsWithMessage(props: { message: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="bodyStrong" color="onCourt" align="center" role="status">
        {props.message}
      </Text>
      <Row>{props.children}</Row>
    </Column>
  );
}

function ConfirmedControls({ matchId }: { matchId: string }): ReactElement {
  const isSent = useScoringStore((store) => countPendingEvents(store, matchId) === 0);
  return (
    <ControlsWithMessage
      message={isSent ? 'Result confirmed' : 'Result saved on this phone. It will be sent for you.'}
    >
      <CourtButton
        isPrimary
        icon="arrowRight"
        title="Next match"
        onPress={() => router.dismissTo('/me/scoring')}
      />
    </ControlsWithMessage>
  );
}

function ReadOnlyControls({ matchId }: { matchId: string }): ReactElement {
  const takeOver = useTakeOverMatch(matchId);
  async function askToTakeOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Score on this phone?',
      message:
        'The other phone stops scoring, and rallies that it has not sent will not count. Check the score with the players first.',
      confirmTitle: 'Take over scoring',
    });
    if (isConfirmed) takeOver.mutate();
  }
  return (
    <ControlsWithMessage message="Another phone is scoring this match">
      <CourtButton
        isPrimary
        icon="phoneDevice"
        title="Take over"
        isDisabled={takeOver.isPending}
        onPress={() => void askToTakeOver()}
      />
    </ControlsWithMessage>
  );
}

interface CourtControlsProps {
  log: MatchLog;
  isLandscape: boolean;
  isReadOnly: boolean;
  onOpenMenu: () => void;
}

export function CourtControls(props: CourtControlsProps): ReactElement {
  const { log } = props;
  const status = useMatchState(log, getMatchStatus);
  const canUndo = useMatchState(log, (state) => state.undoState !== null);

  if (status === 'done') return <ConfirmedControls matchId={log.matchId} />;
  if (props.isReadOnly) return <ReadOnlyControls matchId={log.matchId} />;
  return (
    <Row align="stretch">
      <CourtButton
        icon="undo"
        title="Undo"
        isDisabled={!canUndo}
        onPress={() => recordEvent(log, { type: 'undo' })}
      />
      {status === 'pendingConfirm' ? (
        <CourtButton
          isPrimary
          icon="check"
          title="Confirm result"
          onPress={() => recordEvent(log, { type: 'confirm' })}
        />
      ) : (
        <CourtButton
          icon={props.isLandscape ? 'swapHorizontal' : 'swap'}
          title="Swap ends"
          onPress={() => swapEnds(log.matchId)}
        />
      )}
      <CourtButton
        icon="more"
        title="More"
        isTitleHidden={status === 'pendingConfirm'}
        onPress={props.onOpenMenu}
      />
    </Row>
  );
}
