import {
  getGameWinner,
  getOpposingSide,
  getSidePoints,
  SIDES,
  type GameScore,
  type Scoring,
  type Side,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { spacing } from '@/theme';
import { PairName } from './pair-name';

interface ScoreTableProps {
  scoring: Scoring;
  games: GameScore[];
  sideNames: Record<Side, string>;
}

/** A row for each side, with its points in every game. A lost game is muted. */
export function ScoreTable({ scoring, games, sideNames }: ScoreTableProps): ReactElement {
  return (
    <Column gap="sm">
      {SIDES.map((side) => (
        <Row key={side}>
          <PairName variant="button" name={sideNames[side] || 'To be decided'} />
          {games.map((game, index) => {
            const isLost = getGameWinner(scoring, game) === getOpposingSide(side);
            return (
              <Text
                key={index}
                variant={isLost ? 'bodyLarge' : 'cardTitle'}
                color={isLost ? 'textSecondary' : 'text'}
                align="right"
                isTabular
                style={styles.points}
              >
                {getSidePoints(game, side)}
              </Text>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ points: { minWidth: spacing.xxl } });
