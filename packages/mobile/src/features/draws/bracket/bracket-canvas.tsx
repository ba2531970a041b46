import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useRefreshControl } from '@/components/use-refresh-control';
import { createStyles, spacing } from '@/theme';
import { formatRoundHeading } from '../draw-labels';
import type { DrawView } from '../use-draw-view';
import type { GetMatchCaption } from '../use-match-caption';
import { useLayoutScale, useScrollWindow } from '../use-scroll-window';
import { BracketCard } from './bracket-card';
import type { BracketNode, BracketRound } from './bracket-nodes';

const SINGLES_CARD_WIDTH = 220;
const DOUBLES_CARD_WIDTH = 288;
const CARD_HEIGHT = 86;
const ROW_GAP = spacing.lg;
const COLUMN_GAP = spacing.xxxl;
const LINE_WIDTH = 1.5;

export interface StageProps {
  view: DrawView;
  getCaption: GetMatchCaption;
  isDoubles: boolean;
  onRefresh: () => Promise<unknown>;
}

interface ConnectorProps {
  left: number;
  startY: number;
  endY: number;
}

/** The elbow from a card to the card of the next round. */
function Connector({ left, startY, endY }: ConnectorProps): ReactElement {
  const styles = useStyles();
  const elbowFrame = { left, top: Math.min(startY, endY), height: Math.abs(endY - startY) };
  return (
    <>
      <View style={[styles.line, startY < endY ? styles.downElbow : styles.upElbow, elbowFrame]} />
      <View
        style={[
          styles.line,
          styles.stem,
          { left: left + COLUMN_GAP / 2, top: endY - LINE_WIDTH / 2 },
        ]}
      />
    </>
  );
}

/** Draws `rounds` side by side. Only the cards near the viewport are mounted. */
export function BracketCanvas({
  rounds,
  view,
  getCaption,
  isDoubles,
  onRefresh,
}: StageProps & { rounds: BracketRound[] }): ReactElement {
  const styles = useStyles();
  const scale = useLayoutScale();
  const { setOffset, isInWindow } = useScrollWindow();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolledToViewer = useRef(false);

  const width = (isDoubles ? DOUBLES_CARD_WIDTH : SINGLES_CARD_WIDTH) * scale;
  const height = CARD_HEIGHT * scale;
  const rowHeight = height + ROW_GAP;
  const getCentreY = (columnIndex: number, position: number): number =>
    (position + 0.5) * 2 ** columnIndex * rowHeight;
  const canvasHeight =
    2 ** (rounds.length - 1) * rowHeight + useSafeAreaInsets().bottom + spacing.lg;

  function scrollToViewer(): void {
    if (hasScrolledToViewer.current) return;
    hasScrolledToViewer.current = true;
    const ownNode = rounds[0]?.nodes.find(({ sideA, sideB }) =>
      [sideA, sideB].some((side) => view.entries.get(side?.entryId ?? '')?.isMine),
    );
    if (ownNode)
      scrollView.current?.scrollTo({
        y: Math.max(0, ownNode.position - 2) * rowHeight,
        animated: false,
      });
  }

  function renderNode(node: BracketNode, columnIndex: number): ReactElement | null {
    const left = spacing.lg + columnIndex * (width + COLUMN_GAP);
    const centreY = getCentreY(columnIndex, node.position);
    const span = 2 ** columnIndex * rowHeight;
    if (!isInWindow(centreY - span / 2, span)) return null;
    return (
      <Fragment key={`${columnIndex}:${node.position}`}>
        {columnIndex < rounds.length - 1 && (
          <Connector
            left={left + width}
            startY={centreY}
            endY={getCentreY(columnIndex + 1, Math.floor(node.position / 2))}
          />
        )}
        <View style={[styles.cardFrame, { left, top: centreY - height / 2, width, height }]}>
          <BracketCard
            node={node}
            entries={view.entries}
            getCaption={getCaption}
            hasLabels={view.draw.pools.length > 0}
          />
        </View>
      </Fragment>
    );
  }

  return (
    <ScrollView horizontal directionalLockEnabled contentContainerStyle={styles.columns}>
      <Row gap="xxxl" style={styles.headings}>
        {rounds.map(({ round }) => (
          <Text
            key={round}
            variant="overline"
            color="textSecondary"
            role="heading"
            style={{ width }}
          >
            {formatRoundHeading(round)}
          </Text>
        ))}
      </Row>
      <ScrollView
        ref={scrollView}
        testID="bracket"
        nestedScrollEnabled
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onContentSizeChange={scrollToViewer}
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
  columns: { flexDirection: 'column', flexGrow: 1 },
  headings: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  cardFrame: { position: 'absolute' },
  line: { position: 'absolute', width: COLUMN_GAP / 2, borderColor: colors.borderStrong },
  downElbow: { borderTopWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
  upElbow: { borderBottomWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
  stem: { borderTopWidth: LINE_WIDTH },
}));
