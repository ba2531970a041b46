import {
  countGamesWon,
  formatCount,
  formatDecidingPoint,
  getCurrentGame,
  getDecidingPoint,
  getGamesToWin,
  getSidePoints,
  type MatchLog,
  type MatchState,
  type Side,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing } from '@/theme';
import { formatService, formatSideName } from './court-labels';
import { recordEvent } from './record-event';
import { useMatchState } from './scoring-store';
import { SideCaption, SideHeading, SidePoints, type SideCaptionProps } from './side-panel-parts';

interface SidePanelProps {
  log: MatchLog;
  side: Side;
  isReadOnly: boolean;
}

function getCaption(
  { log, side, isReadOnly }: SidePanelProps,
  state: MatchState,
): SideCaptionProps {
  if (state.winner === side) return { text: 'Winner', icon: 'trophy' };
  if (state.retiredSide === side) return { text: 'Retired', icon: 'injury' };
  const service = formatService(log, state, side);
  if (service) return { text: service, icon: 'shuttle' };
  return { text: isReadOnly || state.winner ? '' : 'Tap to add a rally' };
}

/** One side's score, which is also its rally button. */
export function SidePanel(props: SidePanelProps): ReactElement {
  const { log, side, isReadOnly } = props;
  const { scoring } = log;
  const styles = useStyles();
  const { points, gamesWon, decidingPoint, isDecided, ...caption } = useMatchState(
    log,
    useShallow((state) => ({
      points: getSidePoints(getCurrentGame(scoring, state.games), side),
      gamesWon: countGamesWon(scoring, state.games, side),
      decidingPoint: getDecidingPoint(scoring, state.games, side),
      isDecided: state.winner !== null,
      ...getCaption(props, state),
    })),
  );
  const name = formatSideName(log, side);
  const gamesToWin = getGamesToWin(scoring);
  const details = [
    formatCount(points, 'point'),
    gamesToWin > 1 && `${formatCount(gamesWon, 'game')} won`,
    decidingPoint && formatDecidingPoint(decidingPoint),
    caption.icon && caption.text,
  ];

  return (
    <Touchable
      label={`Add a rally for ${name}. ${details.filter(Boolean).join('. ')}`}
      disabled={isReadOnly || isDecided}
      onPress={() => recordEvent(log, { type: 'rally', side })}
      style={[styles.panel, styles[side]]}
    >
      <SideHeading name={name} gamesWon={gamesWon} gamesToWin={gamesToWin} />
      <SidePoints side={side} points={points} />
      {decidingPoint && (
        <Row justify="center">
          <Tag tone="warning" text={formatDecidingPoint(decidingPoint)} />
        </Row>
      )}
      <SideCaption {...caption} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    flex: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet + spacing.xs,
    userSelect: 'none',
  },
  A: { backgroundColor: colors.courtSideA },
  B: { backgroundColor: colors.courtSideB },
}));
