import {
  getCurrentGame,
  getOpposingSide,
  getSidePoints,
  isMatchResolved,
  SIDES,
  type GameScore,
  type Side,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Match } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Pulse } from '@/components/pulse';
import { Text } from '@/components/text';
import { formatSideName } from '@/features/schedule/match-labels';
import type { EntriesById } from '@/features/tournaments/named-entry-queries';
import { createStyles, radius, spacing, type ColorName } from '@/theme';

const MAX_ONE_LINE_LENGTH = 20;

interface MatchScoreProps {
  match: Match;
  entries: EntriesById;
}

interface SideScore {
  entryId: string | null;
  isServing: boolean;
  /** The games before the current one; all of them once the match is over. */
  earlierGames: GamePoints[];
  currentGame: GamePoints | null;
}

interface GamePoints {
  points: number;
  isLeading: boolean;
}

export function getSideScore(match: Match, side: Side): SideScore {
  const toGamePoints = (game: GameScore): GamePoints => {
    const points = getSidePoints(game, side);
    return { points, isLeading: points > getSidePoints(game, getOpposingSide(side)) };
  };
  const isInPlay = match.status === 'live' || match.status === 'pendingConfirm';
  const currentGame = isInPlay ? getCurrentGame(match.scoring, match.games) : null;
  return {
    entryId: side === 'A' ? match.entryA : match.entryB,
    isServing: match.status === 'live' && match.servingSide === side,
    earlierGames: match.games.slice(0, currentGame?.index).map(toGamePoints),
    currentGame: currentGame && toGamePoints(currentGame),
  };
}

/** One partner to a line, so that the row keeps its height when the serving mark moves. */
export function stackLongPair(name: string): string {
  return name.length > MAX_ONE_LINE_LENGTH ? name.replace(' / ', ' /\n') : name;
}

function getNameColor({ match, entries }: MatchScoreProps, entryId: string | null): ColorName {
  if (!entryId || (isMatchResolved(match) && match.winner !== entryId)) return 'textSecondary';
  return entries.get(entryId)?.isMine ? 'primary' : 'text';
}

function SideRow({ side, ...props }: MatchScoreProps & { side: Side }): ReactElement {
  const styles = useStyles();
  const { entryId, isServing, earlierGames, currentGame } = getSideScore(props.match, side);
  const isWinner = entryId !== null && props.match.winner === entryId;
  const name = formatSideName(entryId, props.entries);
  return (
    <Row gap="xs">
      <Row isFlexible>
        <Text
          variant={isServing || isWinner ? 'cardTitle' : 'bodyLarge'}
          color={getNameColor(props, entryId)}
          numberOfLines={3}
        >
          {currentGame ? stackLongPair(name) : name}
        </Text>
        {isServing && <Icon name="shuttle" size={16} color="primary" />}
      </Row>
      {earlierGames.map(({ points, isLeading }, index) => (
        <Text
          key={index}
          variant={isLeading ? 'bodyStrong' : 'body'}
          color={isLeading ? 'text' : 'textSecondary'}
          align="center"
          isTabular
          style={styles.earlierGame}
        >
          {points}
        </Text>
      ))}
      {currentGame && (
        <Pulse value={currentGame.points}>
          <View style={[styles.currentGame, currentGame.isLeading && styles.leading]}>
            <Text
              variant="heading"
              color={currentGame.isLeading ? 'primary' : 'neutral'}
              align="center"
              isTabular
            >
              {currentGame.points}
            </Text>
          </View>
        </Pulse>
      )}
    </Row>
  );
}

/** Both sides with their game scores and the serving mark. */
export function MatchScore(props: MatchScoreProps): ReactElement {
  return (
    <Column gap="sm">
      {SIDES.map((side) => (
        <SideRow key={side} side={side} {...props} />
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  earlierGame: { minWidth: 28 },
  currentGame: {
    minWidth: 44,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.field,
    backgroundColor: colors.neutralContainer,
  },
  leading: { backgroundColor: colors.primaryContainer },
}));
