import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { getOwnEntryTag, getPartnerName } from './entry-labels';
import { useOwnEntries } from './entry-queries';

export function MyTournamentEntries({
  tournament,
}: {
  tournament: Tournament;
}): ReactElement | null {
  const { data: entries = [] } = useOwnEntries('upcoming', tournament.id);
  if (entries.length === 0) return null;
  return (
    <Section title="Your entries">
      <ListGroup>
        {entries.map((entry) => {
          const { text, tone } = getOwnEntryTag(entry);
          const partnerName = getPartnerName(entry);
          return (
            <ListRow
              key={entry.id}
              leading={
                <IconCircle icon={entry.passText ? 'qrCode' : 'ticket'} tone={tone} size={36} />
              }
              title={entry.category.name}
              subtitle={partnerName ? `${text} · with ${partnerName}` : text}
              onPress={() => router.push(`/entries/${entry.id}`)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
