import {
  formatGame,
  getCurrentGame,
  type MatchLog,
  type MatchState,
  type PlayBreak,
  type Side,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/platform/use-now';
import { createStyles, layout, radius, spacing } from '@/theme';
import { isDoubles } from './court-labels';

const BREAK_SECONDS = { interval: 60, betweenGames: 120 };

/** Counts down from when it appears. The next rally ends it; it never blocks scoring. */
function BreakPill({ playBreak }: { playBreak: PlayBreak }): ReactElement {
  const styles = useStyles();
  const now = useNow(1000);
  const [startTime] = useState(now);
  const elapsedSeconds = Math.round((now.getTime() - startTime.getTime()) / 1000);
  const seconds = Math.max(0, BREAK_SECONDS[playBreak.type] - elapsedSeconds);
  const parts = [
    playBreak.type === 'interval' && 'Interval',
    playBreak.isChangeOfEnds && 'Change ends',
  ];
  return (
    <Row style={[styles.pill, styles.breakPill]}>
      <Text variant="bodyStrong" color="ink" role="alert">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="bodyStrong" color="ink" isTabular>
        {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
      </Text>
    </Row>
  );
}

interface GameStripProps {
  log: MatchLog;
  state: MatchState;
  firstSide: Side;
  /** Absent when this device cannot score. */
  onChooseServer?: () => void;
}

/** The finished games, then the current game or break. */
export function GameStrip({ log, state, firstSide, onChooseServer }: GameStripProps): ReactElement {
  const styles = useStyles();
  const { games, winner, playBreak, service } = state;
  const gameIndex = getCurrentGame(log.scoring, games).index;
  const finishedGames = winner ? games : games.slice(0, gameIndex);
  const isServerKnown = isDoubles(log) ? Boolean(service?.players) : service !== null;
  const isGameStart = gameIndex === games.length;

  return (
    <Row gap="md" justify="center" isWrapping style={styles.strip}>
      {playBreak?.type !== 'interval' &&
        finishedGames.map((game, index) => (
          <Text key={index} variant="cardTitle" color="onCourtSecondary" isTabular>
            {formatGame(game, firstSide)}
          </Text>
        ))}
      {playBreak ? (
        <BreakPill playBreak={playBreak} />
      ) : (
        <View style={styles.pill}>
          <Text variant="bodyStrong" color="ink">
            {winner ? 'Match over' : `Game ${gameIndex + 1}`}
          </Text>
        </View>
      )}
      {onChooseServer && isGameStart && !isServerKnown && (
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
