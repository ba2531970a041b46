import { formatRelativeDate, formatTime, getIndiaDate } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DrawHistoryItem } from '@/api/schema';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { Text } from '@/components/text';
import type { Tone } from '@/theme';
import { useDrawHistory } from './draw-queries';
import { getDeskHref, OrganiserCategoryGate } from './organiser-category-gate';

const TITLE = 'History';

const KIND_ICONS: Record<DrawHistoryItem['kind'], { icon: IconName; tone: Tone }> = {
  draw: { icon: 'bracket', tone: 'primary' },
  lock: { icon: 'lock', tone: 'neutral' },
  absence: { icon: 'accountOff', tone: 'warning' },
  result: { icon: 'scoreboard', tone: 'info' },
};

function HistoryCard({ item }: { item: DrawHistoryItem }): ReactElement {
  const createdAt = new Date(item.createdAt);
  const actorName = item.actor.isViewer ? 'You' : item.actor.name;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle {...KIND_ICONS[item.kind]} />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong">{item.summary}</Text>
          {item.entryNames.length > 0 && (
            <Text color="neutral">
              {item.entryNames.join(item.kind === 'result' ? ' vs ' : ', ')}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {actorName} · {formatRelativeDate(getIndiaDate(createdAt), new Date())},{' '}
            {formatTime(createdAt)}
          </Text>
        </Column>
      </Row>
      {item.reason !== null && <Notice icon="note" text={item.reason} />}
    </Card>
  );
}

function HistoryList({ categoryId }: { categoryId: string }): ReactElement {
  return (
    <PagedList
      query={useDrawHistory(categoryId)}
      getKey={(item) => String(item.id)}
      renderItem={(item) => <HistoryCard item={item} />}
      empty={
        <StateMessage
          icon="history"
          title="No changes yet"
          message="Draw edits, no-shows and corrected results are listed here with who made them."
        />
      }
    />
  );
}

export function HistoryScreen({ categoryId }: { categoryId: string }): ReactElement {
  return (
    <OrganiserCategoryGate categoryId={categoryId} title={TITLE}>
      {({ tournament, category }) => (
        <Screen
          title={TITLE}
          subtitle={`${category.name} · ${tournament.name}`}
          parentHref={getDeskHref(tournament.id)}
          isScrollable={false}
        >
          <HistoryList categoryId={categoryId} />
        </Screen>
      )}
    </OrganiserCategoryGate>
  );
}
