import {
  formatGame,
  getCurrentGame,
  type GameScore,
  type MatchLog,
  type MatchState,
  type PlayBreak,
  type Side,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/platform/use-now';
import { createStyles, layout, radius, spacing } from '@/theme';
import { formatBreak, isDoubles } from './court-labels';
import { useMatchState } from './scoring-store';

const BREAK_SECONDS = { interval: 60, betweenGames: 120 };

/** Counts down from when it appears. The next rally ends it; it never blocks scoring. */
function BreakPill({ playBreak }: { playBreak: PlayBreak }): ReactElement {
  const styles = useStyles();
  const now = useNow(1000);
  const [startTime] = useState(now);
  const elapsedSeconds = Math.round((now.getTime() - startTime.getTime()) / 1000);
  const seconds = Math.max(0, BREAK_SECONDS[playBreak.type] - elapsedSeconds);
  return (
    <Row style={[styles.pill, styles.breakPill]}>
      <Text variant="bodyStrong" color="ink">
        {formatBreak(playBreak)}
      </Text>
      <Text variant="bodyStrong" color="ink" isTabular>
        {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
      </Text>
    </Row>
  );
}

function listFinishedGames({ scoring }: MatchLog, { games, winner }: MatchState): GameScore[] {
  return winner ? games : games.slice(0, getCurrentGame(scoring, games).index);
}

function formatProgress({ scoring }: MatchLog, { games, winner }: MatchState): string {
  return winner ? 'Match over' : `Game ${getCurrentGame(scoring, games).index + 1}`;
}

/** True at the start of a game whose server is unknown. */
function isServerMissing(log: MatchLog, { games, service }: MatchState): boolean {
  const isServerKnown = isDoubles(log) ? Boolean(service?.players) : service !== null;
  return !isServerKnown && getCurrentGame(log.scoring, games).index === games.length;
}

interface GameStripProps {
  log: MatchLog;
  firstSide: Side;
  /** Absent when this device cannot score. */
  onChooseServer?: () => void;
}

/** The finished games, then the current game or break. */
export function GameStrip({ log, firstSide, onChooseServer }: GameStripProps): ReactElement {
  const styles = useStyles();
  const gameScores = useMatchState(
    log,
    useShallow((state) => listFinishedGames(log, state).map((game) => formatGame(game, firstSide))),
  );
  const playBreak = useMatchState(
    log,
    useShallow((state) => state.playBreak),
  );
  const progress = useMatchState(log, (state) => formatProgress(log, state));
  const needsServer = useMatchState(log, (state) => isServerMissing(log, state));

  return (
    <Row gap="md" justify="center" isWrapping style={styles.strip}>
      {playBreak?.type !== 'interval' &&
        gameScores.map((gameScore, index) => (
          <Text key={index} variant="cardTitle" color="onCourtSecondary" isTabular>
            {gameScore}
          </Text>
        ))}
      {playBreak ? (
        <BreakPill playBreak={playBreak} />
      ) : (
        <View style={styles.pill}>
          <Text variant="bodyStrong" color="ink">
            {progress}
          </Text>
        </View>
      )}
      {onChooseServer && needsServer && (
        <Touchable label="Choose server" onPress={onChooseServer} style={styles.serverButton}>
          <Icon name="shuttle" size={18} color="onCourt" />
          <Text variant="bodyStrong" color="onCourt">
            {playBreak ? 'Server' : 'Choose server'}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { minHeight: layout.touchTarget + spacing.xs, alignContent: 'center', rowGap: 0 },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.paper,
  },
  breakPill: { backgroundColor: colors.gold },
  serverButton: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
