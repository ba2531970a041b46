import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { StateMessage } from '@/components/state-message';
import { MatchCard } from '@/features/schedule/match-card';
import { NextMatchCard } from '@/features/schedule/next-match-card';
import {
  listAnnouncedMatches,
  listResults,
  type TournamentDay,
} from '@/features/schedule/tournament-day';
import { CardGrid } from './card-grid';
import { CourtCard } from './court-card';
import { listPublicCourtSlots } from './court-slots';
import { findIdleMessage } from './idle-message';

const PREVIEW_COUNT = 3;

export function LiveBoard({ day }: { day: TournamentDay }): ReactElement {
  const { tournament, entries } = day;
  const openTab = (tab: string): void => router.push(`/tournaments/${tournament.id}?tab=${tab}`);
  const idleMessage = findIdleMessage(day);
  const slots = listPublicCourtSlots(day);
  const laterMatches = listAnnouncedMatches(day)
    .filter(({ fixture }) => !slots.some(({ nextMatch }) => nextMatch === fixture))
    .slice(0, PREVIEW_COUNT);
  const results = listResults(day).slice(0, PREVIEW_COUNT);

  return (
    <>
      <NextMatchCard tournamentId={tournament.id} />
      {idleMessage ? (
        <StateMessage
          {...idleMessage}
          action={{ title: idleMessage.link.title, onPress: () => openTab(idleMessage.link.tab) }}
        />
      ) : (
        <CardGrid>
          {slots.map((slot) => (
            <CourtCard
              key={slot.id}
              {...slot}
              tournamentId={tournament.id}
              categories={tournament.categories}
              entries={entries}
            />
          ))}
        </CardGrid>
      )}
      {laterMatches.length > 0 && (
        <Section
          title="Coming up"
          action={
            <Button
              variant="text"
              isCompact
              title="Full schedule"
              onPress={() => openTab('schedule')}
            />
          }
        >
          <CardGrid>
            {laterMatches.map(({ fixture, queued }) => (
              <MatchCard
                key={fixture.id}
                tournament={tournament}
                matchId={fixture.id}
                entries={entries}
                queued={queued}
              />
            ))}
          </CardGrid>
        </Section>
      )}
      {results.length > 0 && (
        <Section
          title="Latest results"
          action={
            <Button variant="text" isCompact title="See the draw" onPress={() => openTab('draw')} />
          }
        >
          <CardGrid>
            {results.map(({ id }) => (
              <MatchCard key={id} tournament={tournament} matchId={id} entries={entries} />
            ))}
          </CardGrid>
        </Section>
      )}
    </>
  );
}
