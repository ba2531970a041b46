import type { RankingBoard } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnRank } from '@/api/schema';
import { openSignIn } from '@/api/sign-in-guard';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { spacing } from '@/theme';
import { RankRow } from './rank-row';
import { formatBoardArea } from './ranking-labels';

function describeStanding({ standing }: OwnRank, board: RankingBoard): string {
  if (!standing) return `No ${board.level} points in ${formatBoardArea(board)} yet`;
  if (standing.pointsBehind === null) return `Top of ${formatBoardArea(board)}`;
  return `${standing.pointsBehind} points to move up`;
}

export function OwnRankCard({
  ownRank,
  board,
}: {
  ownRank: OwnRank;
  board: RankingBoard;
}): ReactElement {
  return (
    <Card isFlush isHighlighted style={styles.card}>
      <RankRow
        player={ownRank.player}
        rank={ownRank.standing?.rank ?? null}
        points={ownRank.standing?.points ?? 0}
        detail={describeStanding(ownRank, board)}
      />
    </Card>
  );
}

export function GuestRankCard(): ReactElement {
  return (
    <Card isFlush isHighlighted style={styles.card}>
      <ListRow icon="account" title="Sign in to see your rank" onPress={openSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
