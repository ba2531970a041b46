import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { PagedQuery } from '@/api/paging';
import type { RankingRow } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { RowsSkeleton, SkeletonBlock } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { Text } from '@/components/text';
import { BoardPicker } from './board-picker';
import { toBoard, useBoardSelection } from './board-selection';
import { GuestRankCard, OwnRankCard } from './own-rank-card';
import { PointsGuideSheet } from './points-guide-sheet';
import { RankingListRow } from './rank-row';
import { formatBoardArea } from './ranking-labels';
import { useOwnRank, useRankings } from './ranking-queries';
import { TOP_THREE_HEIGHT, TopThree } from './top-three';

const TOP_ROW_COUNT = 3;

export function RankingsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const [selection, setSelection] = useBoardSelection();
  const board = toBoard(selection);
  const rankingsQuery = useRankings(board);
  const ownRankQuery = useOwnRank(board);
  const topRows = rankingsQuery.data?.slice(0, TOP_ROW_COUNT) ?? [];
  const otherRows = rankingsQuery.data?.slice(TOP_ROW_COUNT);
  const hasRows = topRows.length > 0;

  const emptyBoard = (
    <StateMessage
      icon="podium"
      title={`No ${board.level} rankings in ${formatBoardArea(board)} yet`}
      message={`Play an ${board.level} category to be the first on this list.`}
      action={
        board.state
          ? {
              title: 'See all of India',
              onPress: () => setSelection({ ...selection, scope: 'country' }),
            }
          : { title: 'Find a tournament', onPress: () => router.navigate('/tournaments') }
      }
    />
  );
  const periodNote = (
    <Text variant="caption" color="textSecondary" align="center">
      Points from the last 12 months
    </Text>
  );

  return (
    <Screen
      title="Rankings"
      isScrollable={false}
      actions={
        <IconButton icon="info" label="How points work" onPress={() => setIsGuideOpen(true)} />
      }
      toolbar={<BoardPicker selection={selection} onChange={setSelection} />}
    >
      <PagedList
        // A new board starts at its top.
        key={JSON.stringify(board)}
        query={{ ...rankingsQuery, data: otherRows } as PagedQuery<RankingRow>}
        getKey={(row) => row.key}
        renderItem={(row, index) => (
          <RankingListRow
            row={row}
            showsCity={!board.city}
            isFirst={index === 0}
            isLast={row === otherRows?.at(-1)}
          />
        )}
        hasGaps={false}
        header={hasRows ? <TopThree rows={topRows} /> : null}
        footer={hasRows ? periodNote : null}
        empty={hasRows ? <></> : emptyBoard}
        skeleton={
          <Column>
            <SkeletonBlock height={TOP_THREE_HEIGHT} shape="card" />
            <RowsSkeleton count={4} />
          </Column>
        }
        onRefresh={() =>
          Promise.all([rankingsQuery.refetch(), isSignedIn && ownRankQuery.refetch()])
        }
      />
      {hasRows && !isSignedIn && <GuestRankCard />}
      {hasRows && isSignedIn && ownRankQuery.data && (
        <OwnRankCard ownRank={ownRankQuery.data} board={board} />
      )}
      {isGuideOpen && <PointsGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </Screen>
  );
}
