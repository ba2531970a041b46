import { isMatchResolved } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import { createStyles, radius, spacing } from '@/theme';
import { describeMatch, MatchSummary, type SideSummary } from '../match-summary';
import type { GetMatchCaption } from '../use-match-caption';
import type { BracketNode, BracketSide } from './bracket-nodes';

interface BracketCardProps {
  node: BracketNode;
  entries: EntriesById;
  getCaption: GetMatchCaption;
  hasLabels: boolean;
  frame: { left: number; top: number; width: number; height: number };
}

/** The viewer's next match is highlighted. */
export function BracketCard({
  node,
  entries,
  getCaption,
  hasLabels,
  frame,
}: BracketCardProps): ReactElement {
  const styles = useStyles();
  const { match } = node;
  const toSummary = (side: BracketSide | null): SideSummary => ({
    entry: entries.get(side?.entryId ?? ''),
    placeholder: side?.placeholder ?? 'Bye',
    label: hasLabels ? (side?.label ?? '') : undefined,
  });
  const summary = {
    match,
    caption: match ? getCaption(match) : 'Goes straight through',
    shortName: match && node.shortName,
    sides: { A: toSummary(node.sideA), B: toSummary(node.sideB) },
  };

  if (!match) {
    return (
      <View style={[styles.card, styles.bye, frame]}>
        <MatchSummary {...summary} />
      </View>
    );
  }
  const isMine = Object.values(summary.sides).some((side) => side.entry?.isMine);
  return (
    <Card
      isFlush
      isHighlighted={isMine && !isMatchResolved(match)}
      label={describeMatch(summary)}
      onPress={() => router.push(`/matches/${match.id}`)}
      style={[styles.card, frame]}
    >
      <MatchSummary {...summary} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  bye: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
