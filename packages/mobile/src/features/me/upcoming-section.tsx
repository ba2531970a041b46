import { formatDate, getIndiaDate } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { combineQueries } from '@/api/query-view';
import { DateTile } from '@/components/date-tile';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { RowsSkeleton } from '@/components/skeleton';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useOwnBookings } from '@/features/bookings/booking-queries';
import { useScoresheets } from '@/features/court-mode/scoresheet-queries';
import { useOwnEntries } from '@/features/entries/entry-queries';
import { useJoinedGames } from '@/features/games/game-queries';
import { useOrganisedTournaments } from '@/features/tournaments/tournament-queries';
import { spacing } from '@/theme';
import { listUpcomingItems, type UpcomingItem } from './upcoming-items';

function UpcomingRow({ item }: { item: UpcomingItem }): ReactElement {
  const { href, title, detail, tag } = item;
  const date = getIndiaDate(item.startsAt);
  return (
    <Touchable
      label={`${formatDate(date)}, ${title}, ${detail}, ${tag.text}`}
      onPress={() => router.push(href)}
      style={styles.row}
    >
      <DateTile date={date} />
      <Column gap="xs" isFlexible>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
          <Tag {...tag} />
        </Row>
      </Column>
    </Touchable>
  );
}

function UpcomingList({ items }: { items: UpcomingItem[] }): ReactElement {
  return (
    <ListGroup>
      {items.map((item) => (
        <UpcomingRow key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <ListRow
          leading={<IconCircle icon="calendar" />}
          title="Nothing planned yet"
          subtitle="Find a game or a court near you"
          onPress={() => router.navigate('/')}
        />
      )}
    </ListGroup>
  );
}

export function UpcomingSection(): ReactElement {
  const query = combineQueries({
    games: useJoinedGames('upcoming'),
    entries: useOwnEntries('upcoming'),
    bookings: useOwnBookings('upcoming'),
  });
  // Few users have either, so the section does not wait for them.
  const organisedTournaments = useOrganisedTournaments().data;
  const scoresheets = useScoresheets(undefined).data;
  return (
    <Section title="Coming up">
      <QueryState query={query} skeleton={<RowsSkeleton count={2} />}>
        {(lists) => (
          <UpcomingList
            items={listUpcomingItems({ ...lists, organisedTournaments, scoresheets })}
          />
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
