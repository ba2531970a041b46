import { hasTournamentEnded } from '@shuttle-adda/domain';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Tournament } from '@/api/schema';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { UnderlineTabs } from '@/components/underline-tabs';
import { DeskDrawsTab } from '@/features/draws/desk-draws-tab';
import { DeskCourtsTab } from '@/features/schedule/desk-courts-tab';
import { OrganiserGate } from '@/features/tournaments/organiser-gate';
import { countEntriesToReview, STATUS_TAGS } from '@/features/tournaments/tournament-labels';
import { DeskCheckInTab } from './check-in/desk-check-in-tab';
import { DeskFooter } from './desk-footer';
import { DeskMenu } from './desk-menu';
import { DeskSummary } from './desk-summary';
import { DeskMoneyTab } from './payments/desk-money-tab';
import { DeskPaymentsTab } from './payments/desk-payments-tab';
import { StaffTab } from './staff-tab';
import { useIsKeyboardOpen } from './use-is-keyboard-open';

const TITLE = 'Organiser desk';
/** In a shorter window, the summary would leave room for only one card. */
const MIN_SUMMARY_WINDOW_HEIGHT = 700;
const SUMMARY_HEIGHT = 68;

const TABS = [
  { value: 'payments', label: 'Payments', Content: DeskPaymentsTab },
  { value: 'check-in', label: 'Check-in', Content: DeskCheckInTab },
  { value: 'draws', label: 'Draws', Content: DeskDrawsTab },
  { value: 'courts', label: 'Courts', Content: DeskCourtsTab },
  { value: 'staff', label: 'Staff', Content: StaffTab },
  { value: 'money', label: 'Money', Content: DeskMoneyTab },
] as const;

function Desk({ tournament, tab }: { tournament: Tournament; tab?: string }): ReactElement {
  const { id, name, status } = tournament;
  const isKeyboardOpen = useIsKeyboardOpen();
  const { height } = useWindowDimensions();
  if (status === 'draft') return <Redirect href={`/tournaments/${id}/edit`} />;

  const { value, Content } = TABS.find((candidate) => candidate.value === tab) ?? TABS[0];
  const hasEnded = hasTournamentEnded(status);
  const tabs = TABS.map((item) => ({
    ...item,
    badgeCount: item.value === 'payments' ? countEntriesToReview(tournament) : 0,
  }));
  // Above a keyboard, the search results need the room of the summary and the footer.
  const hasSummary = height >= MIN_SUMMARY_WINDOW_HEIGHT && !isKeyboardOpen;
  const hasFooter = !hasEnded && !isKeyboardOpen && (value === 'payments' || value === 'check-in');

  return (
    <Screen
      title={TITLE}
      subtitle={`${name} · ${STATUS_TAGS[status].text}`}
      parentHref={`/tournaments/${id}`}
      width="wide"
      isScrollable={false}
      actions={<DeskMenu tournament={tournament} />}
      toolbar={
        <>
          {hasSummary && <DeskSummary tournament={tournament} />}
          <UnderlineTabs tabs={tabs} value={value} onChange={(tab) => router.setParams({ tab })} />
        </>
      }
      footer={hasFooter && <DeskFooter tournamentId={id} />}
    >
      <Content tournament={tournament} />
    </Screen>
  );
}

export function DeskScreen({ id, tab }: { id: string; tab?: string }): ReactElement {
  return (
    <OrganiserGate
      tournamentId={id}
      title={TITLE}
      skeleton={<CardsSkeleton heroHeight={SUMMARY_HEIGHT} />}
    >
      {(tournament) => <Desk tournament={tournament} tab={tab} />}
    </OrganiserGate>
  );
}
