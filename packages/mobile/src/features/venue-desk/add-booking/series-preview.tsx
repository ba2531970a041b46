import { formatCount, formatDate, getIndiaDate } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { QueryView } from '@/api/query-view';
import type { SeriesWeek } from '@/api/schema';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';

function formatWeek({ start }: SeriesWeek): string {
  return formatDate(getIndiaDate(new Date(start)));
}

function WeekList({ weeks }: { weeks: SeriesWeek[] }): ReactElement {
  const freeWeeks = weeks.filter((week) => week.conflict === null);
  return (
    <>
      <Text variant="label" aria-live="polite">
        {freeWeeks.length} of {formatCount(weeks.length, 'week')} will be booked
      </Text>
      <Row isWrapping>
        {freeWeeks.map((week) => (
          <Tag key={week.start} icon="check" tone="success" text={formatWeek(week)} />
        ))}
      </Row>
      {weeks.map(
        (week) =>
          week.conflict !== null && (
            <Notice
              key={week.start}
              tone="warning"
              icon="alert"
              title={`${formatWeek(week)} is skipped`}
              text={week.conflict}
            />
          ),
      )}
    </>
  );
}

export function SeriesPreview({ query }: { query: QueryView<SeriesWeek[]> }): ReactElement {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={80} shape="field" />
    </Skeleton>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {(weeks) => <WeekList weeks={weeks} />}
    </QueryState>
  );
}
