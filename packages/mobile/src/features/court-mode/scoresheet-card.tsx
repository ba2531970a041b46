import { formatScoring, getMatchStatus, type MatchLog } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import { getStatusTag } from '@/features/matches/match-labels';
import { ScoreTable } from '@/features/matches/score-table';
import { formatPairing, formatSideNames } from './court-labels';
import { useMatchState, useScoringStore } from './scoring-store';

interface ScoresheetCardProps {
  log: MatchLog;
  subtitle?: string;
  isCalled?: boolean;
}

function useQueueTag(matchId: string): TagProps | null {
  const queuedMatch = useScoringStore((store) => store.matches.get(matchId));
  if (queuedMatch?.refusalMessage) return { text: 'Not accepted', tone: 'danger', icon: 'alert' };
  if (!queuedMatch?.pendingEvents.length) return null;
  return { text: 'Not sent yet', tone: 'warning', icon: 'cloudUpload' };
}

/** Opens court mode. It shows this device's score, which may be ahead of the server's. */
export function ScoresheetCard({
  log,
  subtitle,
  isCalled = false,
}: ScoresheetCardProps): ReactElement {
  const state = useMatchState(log, (state) => state);
  const tag = useQueueTag(log.matchId) ?? getStatusTag(getMatchStatus(state), isCalled);
  return (
    <Card
      label={`${formatPairing(log)}, ${log.title}, ${tag.text}`}
      onPress={() => router.push(`/matches/${log.matchId}/court`)}
    >
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="cardTitle">{log.title}</Text>
          <Text variant="caption" color="textSecondary">
            {[subtitle, formatScoring(log.scoring)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Tag {...tag} />
      </Row>
      <ScoreTable scoring={log.scoring} games={state.games} sideNames={formatSideNames(log)} />
    </Card>
  );
}
