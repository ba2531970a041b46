import { formatRound } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PlayerResult } from '@/api/schema';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { StateMessage } from '@/components/state-message';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';

function ResultRow({ result }: { result: PlayerResult }): ReactElement {
  const { matchId, opponentName, tournamentName, categoryName, round, isWin, games } = result;
  const outcome = isWin ? 'Won' : 'Lost';
  const scoreText = games.map(({ a, b }) => `${a}–${b}`).join(', ');
  const subtitle = `${scoreText} · ${formatRound(round)}\n${categoryName} · ${tournamentName}`;
  return (
    <ListRow
      title={`vs ${opponentName}`}
      subtitle={subtitle}
      label={`${outcome} against ${opponentName}, ${subtitle}`}
      trailing={
        <Column gap="xs" align="flex-end">
          <Tag text={outcome} tone={isWin ? 'success' : 'neutral'} />
          {result.isRetirement && (
            <Text variant="caption" color="textSecondary">
              {isWin ? 'Opponent retired' : 'Retired'}
            </Text>
          )}
        </Column>
      }
      onPress={() => router.push(`/matches/${matchId}`)}
    />
  );
}

export function ResultList({ results }: { results: PlayerResult[] }): ReactElement {
  if (results.length === 0) {
    return (
      <StateMessage
        icon="scoreboard"
        title="No results yet"
        message="Tournament matches appear here once they are played."
      />
    );
  }
  return (
    <ListGroup>
      {results.map((result) => (
        <ResultRow key={result.matchId} result={result} />
      ))}
    </ListGroup>
  );
}
