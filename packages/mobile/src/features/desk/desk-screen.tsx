import { hasTournamentEnded, sumBy } from '@shuttle-adda/domain';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { UnderlineTabs } from '@/components/underline-tabs';
import { DeskDrawsTab } from '@/features/draws/desk-draws-tab';
import { DeskCheckInTab } from '@/features/entries/desk-check-in-tab';
import { DeskMoneyTab } from '@/features/entries/desk-money-tab';
import { DeskPaymentsTab } from '@/features/entries/desk-payments-tab';
import { DeskSummary } from '@/features/entries/desk-summary';
import { DeskCourtsTab } from '@/features/schedule/desk-courts-tab';
import { OrganiserGate } from '@/features/tournaments/organiser-gate';
import { STATUS_TAGS } from '@/features/tournaments/tournament-labels';
import { DeskMenu } from './desk-menu';
import { StaffTab } from './staff-tab';

const TITLE = 'Organiser desk';

const TABS = [
  { value: 'payments', label: 'Payments', Content: DeskPaymentsTab },
  { value: 'check-in', label: 'Check-in', Content: DeskCheckInTab },
  { value: 'draws', label: 'Draws', Content: DeskDrawsTab },
  { value: 'courts', label: 'Courts', Content: DeskCourtsTab },
  { value: 'staff', label: 'Staff', Content: StaffTab },
  { value: 'money', label: 'Money', Content: DeskMoneyTab },
] as const;

function Desk({ tournament, tab }: { tournament: Tournament; tab?: string }): ReactElement {
  const { id, name, status, categories } = tournament;
  if (status === 'draft') return <Redirect href={`/tournaments/${id}/edit`} />;

  const { value, Content } = TABS.find((candidate) => candidate.value === tab) ?? TABS[0];
  const submittedCount = sumBy(categories, (category) => category.submittedCount);
  const tabs = TABS.map((item) => ({
    ...item,
    badgeCount: item.value === 'payments' ? submittedCount : 0,
  }));
  const isTakingEntries =
    !hasTournamentEnded(status) && (value === 'payments' || value === 'check-in');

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
          <DeskSummary tournament={tournament} />
          <UnderlineTabs tabs={tabs} value={value} onChange={(tab) => router.setParams({ tab })} />
        </>
      }
      footer={
        isTakingEntries && (
          <Row>
            <Button
              variant="outline"
              icon="accountAdd"
              title="Desk entry"
              isFlexible
              onPress={() => router.push(`/tournaments/${id}/desk-entry`)}
            />
            <Button
              variant="outline"
              icon="scan"
              title="Scan check-in"
              isFlexible
              onPress={() => router.push(`/tournaments/${id}/scan`)}
            />
          </Row>
        )
      }
    >
      <Content tournament={tournament} />
    </Screen>
  );
}

export function DeskScreen({ id, tab }: { id: string; tab?: string }): ReactElement {
  return (
    <OrganiserGate tournamentId={id} title={TITLE}>
      {(tournament) => <Desk tournament={tournament} tab={tab} />}
    </OrganiserGate>
  );
}
