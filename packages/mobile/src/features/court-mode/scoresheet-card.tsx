import {
  formatScoring,
  getMatchStatus,
  type MatchLog,
  type QueuedMatch,
  replayQueuedMatch,
  selectCurrentMatch,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import { getStatusTag } from '@/features/matches/match-labels';
import { ScoreTable } from '@/features/matches/score-table';
import { preventLineBreaks } from '@/platform/line-breaks';
import { formatPairing, formatSideNames } from './court-labels';
import { useScoringStore } from './scoring-store';

interface ScoresheetCardProps {
  log: MatchLog;
  subtitle?: string;
  isCalled?: boolean;
}

function getQueueTag(queuedMatch: QueuedMatch | undefined): TagProps | null {
  if (queuedMatch?.refusalMessage) return { text: 'Not accepted', tone: 'danger', icon: 'alert' };
  if (!queuedMatch?.pendingEvents.length) return null;
  return { text: 'Not sent yet', tone: 'warning', icon: 'cloudUpload' };
}

const MatchLogCard = memo(function MatchLogCard({
  log,
  queuedMatch,
  subtitle,
  isCalled = false,
}: ScoresheetCardProps & { queuedMatch: QueuedMatch | undefined }): ReactElement {
  const state = replayQueuedMatch(selectCurrentMatch(queuedMatch, log));
  const tag = getQueueTag(queuedMatch) ?? getStatusTag(getMatchStatus(state), isCalled);
  return (
    <Card
      label={`${formatPairing(log)}, ${log.title}, ${tag.text}`}
      onPress={() => router.push(`/matches/${log.matchId}/court`)}
    >
      <Column gap="xs">
        <Row align="flex-start" justify="space-between">
          <Text variant="cardTitle">{log.title}</Text>
          <Tag {...tag} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {[subtitle, preventLineBreaks(formatScoring(log.scoring))].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <ScoreTable scoring={log.scoring} games={state.games} sideNames={formatSideNames(log)} />
    </Card>
  );
});

/** Opens court mode. It shows this device's score, which may be ahead of the server's. */
export function ScoresheetCard(props: ScoresheetCardProps): ReactElement {
  const queuedMatch = useScoringStore((store) => store.matches.get(props.log.matchId));
  // The list stays mounted under court mode, where its render must not delay a rally's.
  return <MatchLogCard {...props} queuedMatch={useDeferredValue(queuedMatch)} />;
}
