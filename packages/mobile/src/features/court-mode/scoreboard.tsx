import { getOpposingSide, type MatchLog, type Side } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout';
import { GameStrip } from './game-strip';
import { SidePanel } from './side-panel';
import { useFirstSide } from './swapped-ends';

interface ScoreboardProps {
  log: MatchLog;
  isLandscape: boolean;
  isReadOnly: boolean;
  onChooseServer: () => void;
}

/** Only the layout. Each part selects what it shows, so a rally re-renders what it changed. */
export function Scoreboard(props: ScoreboardProps): ReactElement {
  const { log, isLandscape, isReadOnly, onChooseServer } = props;
  const firstSide = useFirstSide(log.matchId);

  const renderPanel = (side: Side): ReactElement => (
    <SidePanel key={side} log={log} side={side} isReadOnly={isReadOnly} />
  );
  const strip = (
    <GameStrip
      log={log}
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
