import { formatMinuteOfDay, MAX_REST_MINUTES, parseClockTime } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schedule, ScheduleSettings } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TimeField } from '@/components/form/date-time-fields';
import { StepperField, SwitchField } from '@/components/form/inline-fields';
import { Divider } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { spacing } from '@/theme';
import { formatEstimate } from './match-labels';
import { useChangeScheduleSettings } from './schedule-queries';

const REST_STEP_MINUTES = 5;

function formatTimings({ minRestMinutes, dailyStartTime }: ScheduleSettings): string {
  const start = dailyStartTime
    ? `Starts at ${formatMinuteOfDay(parseClockTime(dailyStartTime))}`
    : 'No start time';
  return `${start} · ${minRestMinutes} min rest`;
}

function TimingsSheet({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose: () => void;
}): ReactElement {
  const { settings } = schedule;
  const [minRestMinutes, setMinRestMinutes] = useState(settings.minRestMinutes);
  const [dailyStartTime, setDailyStartTime] = useState(settings.dailyStartTime);
  const { mutate, isPending } = useChangeScheduleSettings(schedule.tournamentId);
  return (
    <Sheet
      title="Start time and rest"
      onClose={onClose}
      hasUnsavedInput={
        minRestMinutes !== settings.minRestMinutes || dailyStartTime !== settings.dailyStartTime
      }
      footer={
        <Button
          title="Save"
          isLoading={isPending}
          onPress={() => mutate({ minRestMinutes, dailyStartTime }, { onSuccess: onClose })}
        />
      }
    >
      <TimeField
        label="First match of each day"
        hint="With a start time, players see their estimated times before play begins."
        value={dailyStartTime}
        onChange={setDailyStartTime}
        minuteInterval={15}
      />
      {dailyStartTime !== null && (
        <Button
          variant="text"
          isCompact
          title="Remove the start time"
          onPress={() => setDailyStartTime(null)}
        />
      )}
      <StepperField
        label="Minimum rest"
        hint="Between two matches of one player."
        value={minRestMinutes}
        min={0}
        max={MAX_REST_MINUTES}
        step={REST_STEP_MINUTES}
        formatValue={(minutes) => `${minutes} min`}
        onChange={setMinRestMinutes}
      />
    </Sheet>
  );
}

export function QueueSettings({ schedule }: { schedule: Schedule }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending, variables } = useChangeScheduleSettings(schedule.tournamentId);
  const { settings, estimatedEndAt } = schedule;
  return (
    <Card isFlush>
      <View style={styles.switchRow}>
        <SwitchField
          label="Call matches automatically"
          hint="A free court gets the next ready match."
          value={(isPending ? variables.isAutoCalling : undefined) ?? settings.isAutoCalling}
          onChange={(isAutoCalling) => mutate({ isAutoCalling })}
        />
      </View>
      <Divider />
      <ListRow
        icon="clock"
        title={estimatedEndAt ? `Finish: ${formatEstimate(estimatedEndAt)}` : 'Start time and rest'}
        subtitle={formatTimings(settings)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TimingsSheet schedule={schedule} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
