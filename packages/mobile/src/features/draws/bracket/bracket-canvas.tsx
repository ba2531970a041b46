import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useInitialScroll } from '@/components/use-initial-scroll';
import { useRefreshControl } from '@/components/use-refresh-control';
import { createStyles, spacing } from '@/theme';
import { formatRoundHeading } from '../draw-labels';
import type { DrawView } from '../use-draw-view';
import type { GetMatchCaption } from '../use-match-caption';
import { useLayoutScale } from '../use-scroll-window';
import { BracketCard } from './bracket-card';
import { BracketConnector } from './bracket-connector';
import { COLUMN_GAP, createBracketGeometry } from './bracket-geometry';
import type { BracketNode, BracketRound } from './bracket-nodes';

const ROWS_ABOVE_INITIAL_ROW = 2;

export interface StageProps {
  view: DrawView;
  getCaption: GetMatchCaption;
  isDoubles: boolean;
  onRefresh: () => Promise<unknown>;
}

export interface BracketCanvasProps extends StageProps {
  rounds: BracketRound[];
  initialColumnIndex: number;
  initialRowIndex: number;
}

/** Draws `rounds` side by side. */
export function BracketCanvas({
  rounds,
  initialColumnIndex,
  initialRowIndex,
  view,
  getCaption,
  isDoubles,
  onRefresh,
}: BracketCanvasProps): ReactElement {
  const styles = useStyles();
  const { cardWidth, cardHeight, rowHeight, getCardLeft, getCentreY } = createBracketGeometry(
    isDoubles,
    useLayoutScale(),
  );
  const canvasHeight =
    2 ** (rounds.length - 1) * rowHeight + useSafeAreaInsets().bottom + spacing.lg;

  const horizontalScroll = useInitialScroll({
    x: Math.max(0, getCardLeft(initialColumnIndex) - COLUMN_GAP),
  });
  const verticalScroll = useInitialScroll({
    y: Math.max(0, initialRowIndex - ROWS_ABOVE_INITIAL_ROW) * rowHeight,
  });

  function renderNode(node: BracketNode, columnIndex: number): ReactElement {
    const left = getCardLeft(columnIndex);
    const centreY = getCentreY(columnIndex, node.position);
    return (
      <Fragment key={`${columnIndex}:${node.position}`}>
        {columnIndex < rounds.length - 1 && (
          <BracketConnector
            left={left + cardWidth}
            startY={centreY}
            endY={getCentreY(columnIndex + 1, Math.floor(node.position / 2))}
          />
        )}
        <BracketCard
          node={node}
          entries={view.entries}
          getCaption={getCaption}
          hasLabels={view.draw.pools.length > 0}
          frame={{ left, top: centreY - cardHeight / 2, width: cardWidth, height: cardHeight }}
        />
      </Fragment>
    );
  }

  return (
    <ScrollView
      {...horizontalScroll}
      horizontal
      directionalLockEnabled
      contentContainerStyle={styles.columns}
    >
      <Row gap="xxxl" style={styles.headings}>
        {rounds.map(({ round }) => (
          <Text
            key={round}
            variant="overline"
            color="textSecondary"
            role="heading"
            style={{ width: cardWidth }}
          >
            {formatRoundHeading(round)}
          </Text>
        ))}
      </Row>
      <ScrollView
        {...verticalScroll}
        testID="bracket"
        style={styles.rows}
        nestedScrollEnabled
        refreshControl={useRefreshControl(onRefresh)}
      >
        <View style={{ height: canvasHeight }}>
          {rounds.flatMap(({ nodes }, columnIndex) =>
            nodes.map((node) => renderNode(node, columnIndex)),
          )}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  // A browser scrolls an opaque element without painting it again.
  rows: { backgroundColor: colors.background },
  columns: { flexDirection: 'column', flexGrow: 1 },
  headings: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
