import { isMatchCalled, type Side } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Match } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Pulse } from '@/components/pulse';
import {
  formatPairing,
  formatSideName,
  formatStackedPairing,
  formatStage,
} from '@/features/schedule/match-labels';
import { useScoredMatch, type TournamentDay } from '@/features/schedule/tournament-day';
import { radius, spacing, useColors } from '@/theme';
import type { CourtSlot } from '../court-slots';
import { getCourtTag } from '../court-summary';
import { getSideScore, stackLongPair } from '../match-score';
import { DisplayText } from './display-text';

/** A name of up to this many characters fits one line in the larger type. */
const MAX_LARGE_NAME_LENGTHS = { besideScore: 16, alone: 26 };
const SCORE_WIDTHS = { tall: 60, short: 48 };
const SERVE_ICON_SIZE = 16;

interface DisplayCourtProps {
  day: TournamentDay;
  slot: CourtSlot;
  scale: number;
  isTall: boolean;
}

function SideLine({
  day,
  scale,
  isTall,
  match,
  side,
}: Omit<DisplayCourtProps, 'slot'> & { match: Match; side: Side }): ReactElement {
  const colors = useColors();
  const { entryId, isServing, earlierGames, currentGame } = getSideScore(match, side);
  const name = formatSideName(entryId, day.entries);
  // Both sides use one size, so that neither looks more important.
  const isLong = [match.entryA, match.entryB].some(
    (id) =>
      formatSideName(id, day.entries).length >
      MAX_LARGE_NAME_LENGTHS[currentGame ? 'besideScore' : 'alone'],
  );
  const longNameVariant = isTall ? 'screenTitle' : 'button';
  const gap = { gap: spacing.sm * scale };
  return (
    <Row style={gap}>
      <Row isFlexible style={gap}>
        <DisplayText
          variant={isLong ? longNameVariant : 'heading'}
          scale={scale}
          numberOfLines={isLong ? 2 : 1}
        >
          {isLong ? stackLongPair(name) : name}
        </DisplayText>
        {isServing && <Icon name="shuttle" size={SERVE_ICON_SIZE * scale} color="gold" />}
      </Row>
      {earlierGames.map(({ points, isLeading }, index) => (
        <DisplayText
          key={index}
          variant={isLeading ? 'cardTitle' : 'bodyLarge'}
          scale={scale}
          color="onCourtSecondary"
          isTabular
        >
          {points}
        </DisplayText>
      ))}
      {currentGame && (
        <Pulse value={currentGame.points}>
          <View
            style={{
              width: SCORE_WIDTHS[isTall ? 'tall' : 'short'] * scale,
              alignItems: 'center',
              borderRadius: radius.tag * scale,
              backgroundColor: currentGame.isLeading ? colors.courtSideA : colors.courtBackground,
            }}
          >
            <DisplayText variant={isTall ? 'display' : 'title'} scale={scale} isTabular>
              {currentGame.points}
            </DisplayText>
          </View>
        </Pulse>
      )}
    </Row>
  );
}

export function DisplayCourt({
  day,
  slot: { court, matchId, nextMatch },
  scale,
  isTall,
}: DisplayCourtProps): ReactElement {
  const colors = useColors();
  const match = useScoredMatch(day.tournament.id, matchId);
  const isCalled = match !== undefined && isMatchCalled(match);
  const formatNextPairing = isTall ? formatStackedPairing : formatPairing;
  const gap = { gap: spacing.sm * scale };
  return (
    <Column
      gap="none"
      isFlexible
      justify="space-between"
      style={{
        padding: spacing.sm * scale,
        paddingHorizontal: spacing.md * scale,
        borderRadius: radius.field * scale,
        backgroundColor: isCalled ? colors.heroStart : colors.courtControl,
        boxShadow: isCalled ? `inset 0 0 0 ${2 * scale}px ${colors.gold}` : undefined,
      }}
    >
      <Row style={gap}>
        <DisplayText variant="cardTitle" scale={scale} color="gold" isTabular>
          {court?.name ?? 'On court'}
        </DisplayText>
        <Row isFlexible>
          <DisplayText variant="caption" scale={scale} color="onCourtSecondary">
            {match && formatStage(match, day.tournament.categories)}
          </DisplayText>
        </Row>
        {match && (
          <DisplayText variant="tag" scale={scale} color="gold">
            {isCalled ? 'Come to court' : getCourtTag(court, match).text}
          </DisplayText>
        )}
      </Row>
      {match ? (
        <Column style={{ gap: (spacing.xs / 2) * scale }}>
          <SideLine day={day} scale={scale} isTall={isTall} match={match} side="A" />
          <View style={{ height: 1, backgroundColor: colors.heroOverlay }} />
          <SideLine day={day} scale={scale} isTall={isTall} match={match} side="B" />
        </Column>
      ) : (
        <DisplayText variant="title" scale={scale} color="onCourtSecondary">
          {getCourtTag(court, match).text}
        </DisplayText>
      )}
      <DisplayText
        variant="label"
        scale={scale}
        color="onCourtSecondary"
        numberOfLines={isTall ? 2 : 1}
      >
        {nextMatch ? `Up next: ${formatNextPairing(nextMatch, day.entries)}` : ' '}
      </DisplayText>
    </Column>
  );
}
