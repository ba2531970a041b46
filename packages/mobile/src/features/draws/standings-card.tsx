import {
  formatPoolName,
  listDecidedTies,
  QUALIFIERS_PER_POOL,
  type DecidedTie,
  type PoolTable,
  type StandingsRow,
  type TieCriterion,
} from '@shuttle-adda/domain';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CategoryDraw } from '@/api/schema';
import { Card } from '@/components/card';
import { Divider, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatEntryName, type EntriesById } from '@/features/tournaments/named-entry-queries';
import { createStyles, radius, spacing, useIsWide } from '@/theme';
import { getAbsenceTag } from './draw-labels';
import { EntryName } from './entry-name';

const COLUMN_TITLES = ['W–L', 'Games', 'Points'];

const CRITERION_PHRASES: Record<TieCriterion, string> = {
  gameDifference: 'on game difference',
  pointDifference: 'on point difference',
  headToHead: 'on head-to-head',
  lot: 'by drawing lots',
};

interface StandingsCardProps {
  table: PoolTable;
  draw: CategoryDraw;
  entries: EntriesById;
}

function formatSigned(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}

function listFigures(row: StandingsRow): string[] {
  return [
    `${row.wins}–${row.losses}`,
    formatSigned(row.gameDifference),
    formatSigned(row.pointDifference),
  ];
}

function formatRanks({ firstRank, lastRank }: DecidedTie): string {
  return firstRank === lastRank ? `Place ${firstRank}` : `Places ${firstRank}–${lastRank}`;
}

/** While matches remain, the lot has decided nothing and the other criteria are provisional. */
function formatFootnote({ rows, unresolvedMatchCount }: PoolTable): string {
  const isComplete = unresolvedMatchCount === 0;
  const tieSentences = listDecidedTies(rows)
    .filter((tie) => isComplete || tie.criterion !== 'lot')
    .map(
      (tie) =>
        `${formatRanks(tie)} ${isComplete ? 'decided' : 'so far'} ${CRITERION_PHRASES[tie.criterion]}.`,
    );
  const qualification =
    rows.length === 1 ? 'The only entry goes through.' : `Top ${QUALIFIERS_PER_POOL} go through.`;
  return [qualification, ...tieSentences].join(' ');
}

function TableRow({
  row,
  rank,
  isQualifying,
  draw,
  entries,
}: Omit<StandingsCardProps, 'table'> & {
  row: StandingsRow;
  rank: number;
  isQualifying: boolean;
}): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const entry = entries.get(row.entryId);
  const label = [
    `${rank}. ${formatEntryName(entry)}`,
    getAbsenceTag(entry, draw)?.text,
    `won ${row.wins}, lost ${row.losses}, games ${formatSigned(row.gameDifference)}, points ${formatSigned(row.pointDifference)}`,
    isQualifying && 'in a qualifying place',
  ];
  return (
    <Row
      gap="none"
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={[styles.rank, isQualifying && styles.qualifyingRank]}>
        <Text variant="label" color={isQualifying ? 'primary' : 'textSecondary'} isTabular>
          {rank}
        </Text>
      </View>
      <EntryName entry={entry} draw={draw} isEmphasised={isQualifying} isStacked={!isWide} />
      {listFigures(row).map((figure, index) => (
        <Text key={index} align="center" isTabular style={styles.figure}>
          {figure}
        </Text>
      ))}
    </Row>
  );
}

export function StandingsCard({ table, ...props }: StandingsCardProps): ReactElement {
  const styles = useStyles();
  const { rows, unresolvedMatchCount } = table;
  // Until the pool's first result, the order is only the lot's.
  const isRanked = unresolvedMatchCount === 0 || rows.some((row) => row.wins + row.losses > 0);
  return (
    <Card isFlush>
      <Row gap="none" style={styles.heading}>
        <Row isFlexible isWrapping>
          <Text variant="cardTitle" role="heading">
            {formatPoolName(table.poolIndex)}
          </Text>
          {unresolvedMatchCount === 0 ? (
            <Tag text="Complete" tone="success" />
          ) : (
            <Tag text={`${unresolvedMatchCount} to play`} tone="warning" />
          )}
        </Row>
        {COLUMN_TITLES.map((title) => (
          <Text
            key={title}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            isTabular
            style={styles.figure}
          >
            {title}
          </Text>
        ))}
      </Row>
      {rows.map((row, index) => (
        <Fragment key={row.entryId}>
          {index > 0 && <Divider />}
          <TableRow
            row={row}
            rank={index + 1}
            isQualifying={isRanked && index < QUALIFIERS_PER_POOL}
            {...props}
          />
        </Fragment>
      ))}
      <Text variant="caption" color="neutral" style={styles.footnote}>
        {formatFootnote(table)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  heading: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  row: {
    minHeight: 46,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  rank: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    borderRadius: radius.tag,
  },
  qualifyingRank: { backgroundColor: colors.primaryContainer },
  figure: { minWidth: 46 },
  footnote: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.surfaceVariant,
  },
}));
