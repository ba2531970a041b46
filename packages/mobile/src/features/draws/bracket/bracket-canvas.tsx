import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useInitialScroll } from '@/components/use-initial-scroll';
import { useRefreshControl } from '@/components/use-refresh-control';
import { spacing } from '@/theme';
import { formatRoundHeading } from '../draw-labels';
import type { DrawView } from '../use-draw-view';
import type { GetMatchCaption } from '../use-match-caption';
import { useLayoutScale } from '../use-scroll-window';
import { COLUMN_GAP, createBracketGeometry } from './bracket-geometry';
import type { BracketRound } from './bracket-nodes';
import { BracketWindow, type BracketWindowHandle } from './bracket-window';

const ROWS_ABOVE_OWN_MATCH = 2;

export interface StageProps {
  view: DrawView;
  getCaption: GetMatchCaption;
  isDoubles: boolean;
  onRefresh: () => Promise<unknown>;
}

interface BracketCanvasProps extends StageProps {
  rounds: BracketRound[];
  initialColumnIndex: number;
}

/** Draws `rounds` side by side, scrolled to the viewer's own match. */
export function BracketCanvas({
  rounds,
  initialColumnIndex,
  view,
  getCaption,
  isDoubles,
  onRefresh,
}: BracketCanvasProps): ReactElement {
  const geometry = createBracketGeometry(isDoubles, useLayoutScale());
  const { cardWidth, rowHeight, getCardLeft } = geometry;
  const bracketWindow = useRef<BracketWindowHandle>(null);
  const canvasHeight =
    2 ** (rounds.length - 1) * rowHeight + useSafeAreaInsets().bottom + spacing.lg;

  const ownNode = rounds[0]?.nodes.find(({ sideA, sideB }) =>
    [sideA, sideB].some((side) => view.entries.get(side?.entryId ?? '')?.isMine),
  );
  const horizontalScroll = useInitialScroll({
    x: Math.max(0, getCardLeft(initialColumnIndex) - COLUMN_GAP),
  });
  const verticalScroll = useInitialScroll({
    y: Math.max(0, (ownNode?.position ?? 0) - ROWS_ABOVE_OWN_MATCH) * rowHeight,
  });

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
        nestedScrollEnabled
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          bracketWindow.current?.setOffset(nativeEvent.contentOffset.y)
        }
        refreshControl={useRefreshControl(onRefresh)}
      >
        <View style={{ height: canvasHeight }}>
          <BracketWindow
            ref={bracketWindow}
            rounds={rounds}
            geometry={geometry}
            view={view}
            getCaption={getCaption}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'column', flexGrow: 1 },
  headings: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
