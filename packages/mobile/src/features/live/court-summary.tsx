import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Category, Match, TournamentCourt } from '@/api/schema';
import { Divider, Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import {
  formatSideName,
  formatStage,
  getMatchTag,
  isLongPairing,
} from '@/features/schedule/match-labels';
import type { Fixture } from '@/features/schedule/tournament-day';
import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import { createStyles, radius, spacing } from '@/theme';
import { MatchScore } from './match-score';

interface CourtSummaryProps {
  court: TournamentCourt | undefined;
  match: Match | undefined;
  nextMatch: Fixture | undefined;
  categories: Category[];
  entries: EntriesById;
  /** Shown in place of the score while the court has no match. */
  idleText?: string;
  action?: ReactNode;
}

export function getCourtTag(
  court: TournamentCourt | undefined,
  match: Match | undefined,
): TagProps {
  const matchTag = match && getMatchTag(match);
  return (
    matchTag ??
    (court?.isClosed ? { text: 'Closed' } : { text: 'Free', tone: 'success', hasDot: true })
  );
}

function UpNext({ match, entries }: { match: Fixture; entries: EntriesById }): ReactElement {
  const [nameA, nameB] = [match.entryA, match.entryB].map((entryId) => {
    const isMine = entries.get(entryId ?? '')?.isMine;
    return (
      <Text variant={isMine ? 'tag' : 'caption'} color={isMine ? 'primary' : 'neutral'}>
        {formatSideName(entryId, entries)}
      </Text>
    );
  });
  return (
    <Row align="baseline">
      <Text variant="overline" color="textSecondary" style={useStyles().fixedWidth}>
        Up next
      </Text>
      <Text variant="caption" color="textSecondary">
        {nameA}
        {isLongPairing(match, entries) ? '\nvs ' : ' vs '}
        {nameB}
      </Text>
    </Row>
  );
}

/** The content of a court's card, in Live and at the desk. */
export function CourtSummary({
  court,
  match,
  nextMatch,
  categories,
  entries,
  idleText,
  action,
}: CourtSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row>
        <Row isFlexible isWrapping gap="none" align="baseline">
          <Text variant="cardTitle" style={styles.title}>
            {court?.name ?? 'On court'}
          </Text>
          {match && (
            <Text variant="caption" color="textSecondary">
              {formatStage(match, categories)}
            </Text>
          )}
        </Row>
        <Tag {...getCourtTag(court, match)} />
        {action}
      </Row>
      {match && <MatchScore match={match} entries={entries} />}
      {!match && idleText !== undefined && (
        <View style={styles.idle}>
          <Text color="textSecondary" align="center">
            {idleText}
          </Text>
        </View>
      )}
      {nextMatch && (
        <>
          <Divider />
          <UpNext match={nextMatch} entries={entries} />
        </>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  title: { marginRight: spacing.sm },
  fixedWidth: { flexShrink: 0 },
  idle: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.field,
  },
}));
