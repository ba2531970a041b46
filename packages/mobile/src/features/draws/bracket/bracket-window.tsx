import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import type { DrawView } from '../use-draw-view';
import type { GetMatchCaption } from '../use-match-caption';
import { useScrollWindow } from '../use-scroll-window';
import { BracketCard } from './bracket-card';
import { BracketConnector } from './bracket-connector';
import type { BracketGeometry } from './bracket-geometry';
import type { BracketNode, BracketRound } from './bracket-nodes';

export interface BracketWindowHandle {
  setOffset: (offset: number) => void;
}

interface BracketWindowProps {
  ref: Ref<BracketWindowHandle>;
  rounds: BracketRound[];
  geometry: BracketGeometry;
  view: DrawView;
  getCaption: GetMatchCaption;
}

/** The cards near the viewport. It holds the offset, so that a scroll renders nothing above it. */
export function BracketWindow(props: BracketWindowProps): ReactElement {
  const { ref, rounds, view, getCaption } = props;
  const { cardWidth, cardHeight, rowHeight, getCardLeft, getCentreY } = props.geometry;
  // Cards of different rounds are at least half a row apart, so a step mounts at most one.
  const { setOffset, isInWindow } = useScrollWindow(rowHeight / 2);
  useImperativeHandle(ref, () => ({ setOffset }));

  function renderConnector({ position }: BracketNode, columnIndex: number): ReactElement[] {
    const startY = getCentreY(columnIndex, position);
    const endY = getCentreY(columnIndex + 1, Math.floor(position / 2));
    if (!isInWindow(Math.min(startY, endY), Math.abs(endY - startY))) return [];
    const left = getCardLeft(columnIndex) + cardWidth;
    return [
      <BracketConnector
        key={`${columnIndex}:${position}`}
        left={left}
        startY={startY}
        endY={endY}
      />,
    ];
  }

  function renderCard(node: BracketNode, columnIndex: number): ReactElement[] {
    const top = getCentreY(columnIndex, node.position) - cardHeight / 2;
    if (!isInWindow(top, cardHeight)) return [];
    return [
      <BracketCard
        key={`${columnIndex}:${node.position}`}
        node={node}
        entries={view.entries}
        getCaption={getCaption}
        hasLabels={view.draw.pools.length > 0}
        left={getCardLeft(columnIndex)}
        top={top}
        width={cardWidth}
        height={cardHeight}
      />,
    ];
  }

  return (
    <>
      {rounds
        .slice(0, -1)
        .flatMap(({ nodes }, columnIndex) =>
          nodes.flatMap((node) => renderConnector(node, columnIndex)),
        )}
      {rounds.flatMap(({ nodes }, columnIndex) =>
        nodes.flatMap((node) => renderCard(node, columnIndex)),
      )}
    </>
  );
}
