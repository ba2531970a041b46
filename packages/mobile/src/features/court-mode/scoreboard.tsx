import {
  countGamesWon,
  getCurrentGame,
  getDecidingPoint,
  getGamesToWin,
  getOpposingSide,
  getSidePoints,
  type MatchLog,
  type MatchState,
  type Side,
} from '@shuttle-adda/domain';
import { useCallback, type ReactElement } from 'react';
import type { IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { formatService, formatSideName } from './court-labels';
import { GameStrip } from './game-strip';
import { recordEvent } from './record-event';
import { useMatchState } from './scoring-store';
import { SidePanel } from './side-panel';

interface ScoreboardProps {
  log: MatchLog;
  /** The side at the top, or on the left in landscape. */
  firstSide: Side;
  isLandscape: boolean;
  isReadOnly: boolean;
  onChooseServer: () => void;
}

function getCaption(
  { log, isReadOnly }: ScoreboardProps,
  state: MatchState,
  side: Side,
): { caption: string; captionIcon?: IconName } {
  if (state.winner === side) return { caption: 'Winner', captionIcon: 'trophy' };
  if (state.retiredSide === side) return { caption: 'Retired', captionIcon: 'injury' };
  const service = formatService(log, state, side);
  if (service) return { caption: service, captionIcon: 'shuttle' };
  return { caption: isReadOnly || state.winner ? '' : 'Tap to add a rally' };
}

/** The only part of court mode that re-renders on every rally. */
export function Scoreboard(props: ScoreboardProps): ReactElement {
  const { log, firstSide, isLandscape, isReadOnly, onChooseServer } = props;
  const { scoring } = log;
  const state = useMatchState(log, (state) => state);
  const addRally = useCallback((side: Side) => recordEvent(log, { type: 'rally', side }), [log]);

  const renderPanel = (side: Side): ReactElement => (
    <SidePanel
      key={side}
      side={side}
      name={formatSideName(log, side)}
      points={getSidePoints(getCurrentGame(scoring, state.games), side)}
      gamesWon={countGamesWon(scoring, state.games, side)}
      gamesToWin={getGamesToWin(scoring)}
      decidingPoint={getDecidingPoint(scoring, state.games, side)}
      isLocked={isReadOnly || state.winner !== null}
      onRally={addRally}
      {...getCaption(props, state, side)}
    />
  );
  const strip = (
    <GameStrip
      log={log}
      state={state}
      firstSide={firstSide}
      onChooseServer={isReadOnly ? undefined : onChooseServer}
    />
  );

  return isLandscape ? (
    <Column gap="none" isFlexible>
      <Row gap="md" align="stretch" isFlexible>
        {renderPanel(firstSide)}
        {renderPanel(getOpposingSide(firstSide))}
      </Row>
      {strip}
    </Column>
  ) : (
    <Column gap="none" isFlexible>
      {renderPanel(firstSide)}
      {strip}
      {renderPanel(getOpposingSide(firstSide))}
    </Column>
  );
}
