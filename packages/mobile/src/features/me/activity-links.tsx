import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';

const LINKS_BY_SECTION: Record<string, { title: string; icon: IconName; href: Href }[]> = {
  Playing: [
    { title: 'My games', icon: 'shuttle', href: '/me/games' },
    { title: 'My entries', icon: 'ticket', href: '/me/entries' },
    { title: 'My bookings', icon: 'calendar', href: '/me/bookings' },
  ],
  Organising: [
    { title: 'My tournaments', icon: 'trophy', href: '/me/tournaments' },
    { title: 'Matches to score', icon: 'scoreboard', href: '/me/scoring' },
    { title: 'My venues', icon: 'venue', href: '/me/venues' },
  ],
};

export function ActivityLinks(): ReactElement[] {
  return Object.entries(LINKS_BY_SECTION).map(([sectionTitle, links]) => (
    <Section key={sectionTitle} title={sectionTitle}>
      <ListGroup>
        {links.map(({ title, icon, href }) => (
          <ListRow key={title} title={title} icon={icon} onPress={() => router.push(href)} />
        ))}
      </ListGroup>
    </Section>
  ));
}
