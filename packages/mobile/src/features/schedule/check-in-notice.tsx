import { formatCount, isMatchWaiting } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { listUncheckedEntries } from './blockers';
import type { TournamentDay } from './tournament-day';

/** Explains a free court without a match, if missing check-ins are a cause. */
export function CheckInNotice({ day }: { day: TournamentDay }): ReactElement | null {
  const { length } = listUncheckedEntries(day, day.fixtures.filter(isMatchWaiting));
  if (length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert"
      text={`${formatCount(length, 'entry has', 'entries have')} not checked in, so their matches cannot be called.`}
      action={
        <Button
          isCompact
          variant="text"
          title="Check in"
          label="Go to Check-in"
          onPress={() => router.setParams({ tab: 'check-in' })}
        />
      }
    />
  );
}
