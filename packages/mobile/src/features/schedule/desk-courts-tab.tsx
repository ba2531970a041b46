import { hasTournamentEnded, isMatchResolved } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { List } from '@/components/list';
import { ScrollBody } from '@/components/screen';
import { Section } from '@/components/section';
import { StateMessage } from '@/components/state-message';
import { formatStaffName, useStaff } from '@/features/desk/staff-queries';
import { FinishCard } from '@/features/draws/finish-card';
import { CardGrid } from '@/features/live/card-grid';
import { CheckInNotice } from './check-in-notice';
import { DayState } from './day-state';
import { DeskCourtCard } from './desk-court-card';
import { hasIdleCourt, listDeskSlots } from './desk-courts';
import { DeskMenuView } from './desk-menu-view';
import type { DeskMenu } from './desk-menus';
import { QueueRow } from './queue-row';
import { QueueSettings } from './queue-settings';
import { useResetQueueOrder } from './schedule-queries';
import { listWaitingMatches, type TournamentDay } from './tournament-day';

function CourtsAndQueue({
  day,
  onRefresh,
}: {
  day: TournamentDay;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { tournament, schedule } = day;
  const [menu, setMenu] = useState<DeskMenu | null>(null);
  const resetOrder = useResetQueueOrder(tournament.id);
  const staff = useStaff(tournament.id).data;
  const findScorerName = (staffId: string | null | undefined): string | undefined => {
    const member = staff?.find(({ id }) => id === staffId);
    return member && formatStaffName(member);
  };
  const hasOwnOrder = schedule.queue.some((item) => item.isPinned);

  return (
    <>
      <List
        items={listWaitingMatches(day)}
        getKey={({ fixture }) => fixture.id}
        renderItem={(item, index) => (
          <QueueRow
            {...item}
            day={day}
            index={index}
            scorerName={findScorerName(item.fixture.staffId)}
            onPress={() => setMenu({ type: 'match', id: item.fixture.id })}
          />
        )}
        onRefresh={onRefresh}
        header={
          <>
            <QueueSettings schedule={schedule} />
            {hasIdleCourt(day) && <CheckInNotice day={day} />}
            <CardGrid>
              {listDeskSlots(day).map((slot) => (
                <DeskCourtCard
                  key={slot.id}
                  day={day}
                  slot={slot}
                  scorerName={findScorerName(slot.court?.staffId)}
                  onOpenMenu={setMenu}
                />
              ))}
            </CardGrid>
            <Section
              title="Queue"
              action={
                hasOwnOrder && (
                  <Button
                    variant="text"
                    isCompact
                    title="Use the automatic order"
                    isLoading={resetOrder.isPending}
                    onPress={() => resetOrder.mutate()}
                  />
                )
              }
            />
          </>
        }
        empty={
          <StateMessage
            icon="checkCircleOutline"
            title="No match is waiting"
            message="You can finish the tournament here once the last result is in."
          />
        }
        footer={
          <Button
            variant="outline"
            icon="television"
            title="Open the hall display"
            onPress={() => router.push(`/tournaments/${tournament.id}/display`)}
          />
        }
      />
      {menu && <DeskMenuView day={day} menu={menu} onChange={setMenu} />}
    </>
  );
}

export function DeskCourtsTab({ tournament }: { tournament: Tournament }): ReactElement {
  if (hasTournamentEnded(tournament.status)) {
    return (
      <ScrollBody>
        <StateMessage
          icon="flag"
          title="Play is over"
          message={`This tournament is ${tournament.status}, so there are no matches to call.`}
          action={{
            title: 'See the results',
            onPress: () => router.push(`/tournaments/${tournament.id}?tab=schedule`),
          }}
        />
      </ScrollBody>
    );
  }
  return (
    <DayState
      tournament={tournament}
      empty={
        <StateMessage
          icon="court"
          title="No matches to call yet"
          message="Make a draw, and each court gets its next match here."
          action={{ title: 'Go to Draws', onPress: () => router.setParams({ tab: 'draws' }) }}
        />
      }
    >
      {(day, refetch) =>
        day.fixtures.length > 0 && day.fixtures.every(isMatchResolved) ? (
          <ScrollBody onRefresh={refetch}>
            <FinishCard tournament={tournament} />
          </ScrollBody>
        ) : (
          <CourtsAndQueue day={day} onRefresh={refetch} />
        )
      }
    </DayState>
  );
}
