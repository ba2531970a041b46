import { findHoursOverlap, MAX_PERIODS_PER_DAY } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { SwitchField } from '@/components/form/inline-fields';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useSaveHours } from '@/features/venues/venue-mutations';
import { finishEdit, type EditorSheetProps } from './editor-props';
import { addPeriod, DEFAULT_PERIOD } from './hours-form';
import { isValidTimeRange, TimeRangeFields, type TimeRange } from './time-range-fields';
import { WeekdayField } from './weekday-field';

export function HoursSheet(props: EditorSheetProps & { initialWeekdays: number[] }): ReactElement {
  const { venue, initialWeekdays } = props;
  const [weekdays, setWeekdays] = useState(initialWeekdays);
  const [initialPeriods] = useState<TimeRange[]>(() => {
    const saved = venue.hours.filter(({ weekday }) => weekday === initialWeekdays[0]);
    return saved.length > 0 ? saved.map(({ open, close }) => [open, close]) : [DEFAULT_PERIOD];
  });
  const [periods, setPeriods] = useState(initialPeriods);
  const saveHours = useSaveHours(venue.id);

  const hours = [
    ...venue.hours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => periods.map(([open, close]) => ({ weekday, open, close }))),
  ];
  const hasValidTimes = periods.every(isValidTimeRange);
  const overlap = hasValidTimes ? findHoursOverlap(hours) : null;

  return (
    <Sheet
      title="Opening hours"
      hasUnsavedInput={periods !== initialPeriods || weekdays !== initialWeekdays}
      onClose={props.onClose}
      footer={
        <Button
          title="Save"
          isDisabled={!hasValidTimes || overlap !== null || weekdays.length === 0}
          isLoading={saveHours.isPending}
          onPress={() => saveHours.mutate(hours, { onSuccess: (edit) => finishEdit(props, edit) })}
        />
      }
    >
      <WeekdayField
        label="Days"
        error={weekdays.length === 0 ? 'Choose at least one day.' : undefined}
        value={weekdays}
        onChange={setWeekdays}
      />
      <SwitchField
        label="Open on these days"
        value={periods.length > 0}
        onChange={(isOpen) => setPeriods(isOpen ? [DEFAULT_PERIOD] : [])}
      />
      {periods.map((period, index) => (
        <TimeRangeFields
          key={index}
          labels={index === 0 ? ['Opens', 'Closes'] : ['Opens again', 'Closes again']}
          value={period}
          onChange={(changed) =>
            setPeriods(periods.map((other, otherIndex) => (otherIndex === index ? changed : other)))
          }
        />
      ))}
      {overlap && <Notice tone="danger" icon="error" text={overlap.message} />}
      <Row justify="space-between" isWrapping>
        {periods.length > 0 && periods.length < MAX_PERIODS_PER_DAY && (
          <Button
            variant="text"
            isCompact
            icon="add"
            title="Add a session"
            isDisabled={!hasValidTimes}
            onPress={() => setPeriods(addPeriod(periods))}
          />
        )}
        {periods.length > 1 && (
          <Button
            variant="text"
            isCompact
            icon="minus"
            title="Remove the last"
            onPress={() => setPeriods(periods.slice(0, -1))}
          />
        )}
      </Row>
    </Sheet>
  );
}
