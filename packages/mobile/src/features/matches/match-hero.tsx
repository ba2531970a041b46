import {
  formatDecidingPoint,
  formatGames,
  getCurrentGame,
  getDecidingPoint,
  getMatchWinner,
  getSidePoints,
  type Side,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Match } from '@/api/schema';
import { HeroCard } from '@/components/hero-card';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Pulse } from '@/components/pulse';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { stackLongPair } from '@/features/live/match-score';
import { createStyles, radius, spacing } from '@/theme';
import { getStatusTag } from './match-labels';

const NOTE_ICON_SIZE = 16;
const MAX_LARGE_NAME_LENGTH = 28;

function getSideNote(match: Match, side: Side): { text: string; icon?: IconName } | null {
  if (match.retiredSide === side) return { text: 'Retired' };
  if (getMatchWinner(match.scoring, match.games) === side)
    return { text: 'Winner', icon: 'trophy' };
  const icon = match.servingSide === side ? 'shuttle' : undefined;
  const decidingPoint = getDecidingPoint(match.scoring, match.games, side);
  if (decidingPoint) return { text: formatDecidingPoint(decidingPoint), icon };
  return icon ? { text: 'Serving', icon } : null;
}

function SideRow({ match, side, name }: { match: Match; side: Side; name: string }): ReactElement {
  const styles = useStyles();
  const currentGame = getCurrentGame(match.scoring, match.games);
  const points = getSidePoints(currentGame, side);
  const note = getSideNote(match, side);
  return (
    <Row style={match.games.length > 0 && styles.sideRow}>
      <Column gap="none" isFlexible>
        <Text
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'cardTitle' : 'screenTitle'}
          color="onHero"
        >
          {stackLongPair(name)}
        </Text>
        <Row gap="xs" style={match.status === 'live' && styles.liveNote}>
          {note?.icon && <Icon name={note.icon} size={NOTE_ICON_SIZE} color="gold" />}
          {note && (
            <Text variant="overline" color="onHeroSecondary">
              {note.text}
            </Text>
          )}
        </Row>
      </Column>
      {match.games.slice(0, currentGame.index).map((game, index) => (
        <Text
          key={index}
          variant="heading"
          color="onHeroSecondary"
          isTabular
          align="right"
          style={styles.pastPoints}
        >
          {getSidePoints(game, side)}
        </Text>
      ))}
      {match.games.length > 0 && (
        <View style={styles.currentPoints}>
          <Pulse value={points}>
            <Text
              testID={`points-${side}`}
              variant="display"
              color="onHero"
              isTabular
              maxFontSizeMultiplier={1.3}
            >
              {points}
            </Text>
          </Pulse>
        </View>
      )}
    </Row>
  );
}

interface MatchHeroProps {
  match: Match;
  sideNames: Record<Side, string>;
  courtName: string | undefined;
}

export function MatchHero({ match, sideNames, courtName }: MatchHeroProps): ReactElement {
  const styles = useStyles();
  const gameLabel =
    match.status === 'live' && `Game ${getCurrentGame(match.scoring, match.games).index + 1}`;
  return (
    <HeroCard contentStyle={styles.content}>
      <Row isWrapping>
        <Tag {...getStatusTag(match.status, match.calledAt !== null)} />
        {match.isCorrected && <Tag tone="info" text="Corrected" />}
        <Text variant="overline" color="onHeroSecondary">
          {[courtName, gameLabel].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Column
        accessible
        role="status"
        aria-live="polite"
        aria-label={`${sideNames.A} vs ${sideNames.B}. ${formatGames(match.games)}`}
      >
        <SideRow match={match} side="A" name={sideNames.A} />
        {match.games.length === 0 ? (
          <Text variant="overline" color="onHeroSecondary">
            vs
          </Text>
        ) : (
          <View style={styles.divider} />
        )}
        <SideRow match={match} side="B" name={sideNames.B} />
      </Column>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.lg },
  sideRow: { minHeight: 60 },
  // The card keeps its height when the serve changes sides.
  liveNote: { minHeight: NOTE_ICON_SIZE },
  pastPoints: { minWidth: spacing.xxl + spacing.xs },
  divider: { height: 1, backgroundColor: colors.heroOverlay },
  currentPoints: {
    minWidth: 68,
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.button,
    backgroundColor: colors.heroOverlay,
  },
}));
