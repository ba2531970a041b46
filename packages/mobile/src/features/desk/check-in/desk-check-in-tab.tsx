import { hasTournamentEnded } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { DeskEntry, Tournament } from '@/api/schema';
import { Chip, ChipRow } from '@/components/chip';
import { SearchField } from '@/components/form/search-field';
import { StateMessage } from '@/components/state-message';
import { useInviteAction } from '@/features/tournaments/use-invite-action';
import { DeskList } from '../desk-list';
import { useDeskEntries } from '../desk-queries';
import {
  canCheckIn,
  CHECK_IN_FILTERS,
  searchEntries,
  type CheckInFilter,
} from './check-in-filters';
import { CheckInRow } from './check-in-row';
import { CheckInSheet } from './check-in-sheet';
import { useDeskEntryMenu } from './use-desk-entry-menu';

const FILTER_NAMES = Object.keys(CHECK_IN_FILTERS) as CheckInFilter[];

export function DeskCheckInTab({ tournament }: { tournament: Tournament }): ReactElement {
  const query = useDeskEntries(tournament.id);
  const entries = query.data ?? [];
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<CheckInFilter>('All');
  const [offeredEntries, setOfferedEntries] = useState<DeskEntry[] | null>(null);
  const { openMenu, sheets } = useDeskEntryMenu(tournament.id, entries);
  const inviteAction = useInviteAction(tournament);
  const hasEntries = entries.some(CHECK_IN_FILTERS.All);

  function renderRow(entry: DeskEntry): ReactElement {
    const relatedEntries = entries.filter(
      (other) => entry.relatedEntryIds.includes(other.id) && canCheckIn(other),
    );
    return (
      <CheckInRow
        tournamentId={tournament.id}
        entry={entry}
        isReadOnly={hasTournamentEnded(tournament.status)}
        onOfferRelated={
          relatedEntries.length > 0
            ? () => setOfferedEntries([entry, ...relatedEntries])
            : undefined
        }
        onOpenMenu={() => openMenu(entry)}
      />
    );
  }

  const header = (
    <>
      <SearchField
        label="Search name or entry number"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            title={`${name} ${entries.filter(CHECK_IN_FILTERS[name]).length}`}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );
  const empty = hasEntries ? (
    <StateMessage
      icon="search"
      tone="neutral"
      title="No entry matches"
      message="Try part of a name, the entry number or another filter."
    />
  ) : (
    <StateMessage
      icon="accounts"
      title="No entries yet"
      message="Share the tournament, or add a player with Desk entry."
      action={inviteAction}
    />
  );

  return (
    <>
      <DeskList
        query={query}
        items={searchEntries(entries.filter(CHECK_IN_FILTERS[filter]), searchText)}
        renderItem={renderRow}
        header={hasEntries ? header : null}
        empty={empty}
      />
      {offeredEntries && (
        <CheckInSheet
          tournamentId={tournament.id}
          entries={offeredEntries}
          onClose={() => setOfferedEntries(null)}
        />
      )}
      {sheets}
    </>
  );
}
