import {
  countDaysBetween,
  formatCount,
  formatDateWithYear,
  getIndiaDate,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PagedQuery } from '@/api/paging';
import type { Award } from '@/api/schema';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { RowsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { Text } from '@/components/text';
import { FinishIcon } from '@/features/rankings/finish-icon';
import { FINISH_LABELS } from '@/features/rankings/ranking-labels';

const EXPIRY_WARNING_DAYS = 30;

function AwardRow({ award }: { award: Award }): ReactElement {
  const { tournamentId, tournamentName, categoryName, finish, fieldSize, points } = award;
  const expiryDate = getIndiaDate(new Date(award.expiresAt));
  const isExpiring = countDaysBetween(getIndiaDate(new Date()), expiryDate) <= EXPIRY_WARNING_DAYS;
  // No-break spaces keep the date on one line.
  const expiryText = formatDateWithYear(expiryDate).replaceAll(' ', '\u00A0');
  const subtitle = `${FINISH_LABELS[finish]} · ${categoryName}\n${formatCount(fieldSize, 'entry', 'entries')} · Expires ${expiryText}`;
  return (
    <ListRow
      title={tournamentName}
      subtitle={subtitle}
      label={`${tournamentName}, ${points} points, ${subtitle}`}
      leading={<FinishIcon finish={finish} />}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="heading" isTabular>
            {points}
          </Text>
          {isExpiring && (
            <Text variant="tag" color="warning">
              Expiring
            </Text>
          )}
        </Column>
      }
      onPress={() => router.push(`/tournaments/${tournamentId}`)}
    />
  );
}

export function AwardList({
  query,
  isOwn,
}: {
  query: PagedQuery<Award>;
  isOwn: boolean;
}): ReactElement {
  const empty = (
    <StateMessage
      icon="podium"
      title="No ranking points yet"
      message="Points come from Advanced, Open and Elite categories, and count for 12 months."
      action={
        isOwn
          ? { title: 'Find a tournament', onPress: () => router.dismissTo('/tournaments') }
          : undefined
      }
    />
  );
  return (
    <>
      <QueryState query={query} skeleton={<RowsSkeleton count={3} />}>
        {(awards) =>
          awards.length === 0 ? (
            empty
          ) : (
            <ListGroup>
              {awards.map((award) => (
                <AwardRow key={award.categoryId} award={award} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tonal"
          title="Show earlier tournaments"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
