import { formatCount } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DeletionPreview } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list-row';

interface Consequence {
  key: keyof DeletionPreview;
  icon: IconName;
  noun: [singular: string, plural?: string];
  outcome: string;
}

const CONSEQUENCES: Consequence[] = [
  {
    key: 'activeTournamentCount',
    icon: 'trophy',
    noun: ['unfinished tournament'],
    outcome: 'Cancelled, and the players are told. Refund their fees first.',
  },
  { key: 'draftTournamentCount', icon: 'edit', noun: ['draft tournament'], outcome: 'Deleted' },
  {
    key: 'activeEntryCount',
    icon: 'ticket',
    noun: ['tournament entry', 'tournament entries'],
    outcome: 'Withdrawn. Ask about any refund first.',
  },
  {
    key: 'hostedGameCount',
    icon: 'shuttle',
    noun: ['game that you host', 'games that you host'],
    outcome: 'Cancelled, and the players are told',
  },
  {
    key: 'joinedGameCount',
    icon: 'accounts',
    noun: ['game that you joined', 'games that you joined'],
    outcome: 'Your place is freed',
  },
  { key: 'bookingCount', icon: 'calendar', noun: ['court booking'], outcome: 'Cancelled' },
  { key: 'venueCount', icon: 'venue', noun: ['venue'], outcome: 'No longer listed' },
  {
    key: 'venueBookingCount',
    icon: 'calendarCheck',
    noun: ['booking at your venues', 'bookings at your venues'],
    outcome: 'Cancelled. Players with the app are told.',
  },
  {
    key: 'rankingPoints',
    icon: 'podium',
    noun: ['ranking point'],
    outcome: 'Cannot be moved to a new account',
  },
];

/** What deletion does to any account and, with `preview`, to this one. */
export function DeletionConsequences({ preview }: { preview?: DeletionPreview }): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="accountOff"
        title="Your profile and photo"
        subtitle="Erased, with your email, sign-in, payment and contact details"
      />
      {preview &&
        CONSEQUENCES.filter(({ key }) => preview[key] > 0).map(({ key, icon, noun, outcome }) => (
          <ListRow
            key={key}
            icon={icon}
            title={formatCount(preview[key], ...noun)}
            subtitle={outcome}
          />
        ))}
      <ListRow
        icon="history"
        title="Past matches and rankings"
        subtitle="Stay, under the name “Deleted player”"
      />
    </ListGroup>
  );
}
