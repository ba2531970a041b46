import { SLOT_MINUTES, SLOT_TIME_MESSAGE, SLOT_TIME_PATTERN } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { TimeField } from '@/components/form/date-time-fields';
import { Column, Row } from '@/components/layout';

export type TimeRange = [startTime: string, endTime: string];

interface TimeRangeFieldsProps {
  labels: TimeRange;
  value: TimeRange;
  onChange: (value: TimeRange) => void;
}

export function isValidTimeRange(range: TimeRange): boolean {
  return range.every((time) => SLOT_TIME_PATTERN.test(time));
}

export function TimeRangeFields({ labels, value, onChange }: TimeRangeFieldsProps): ReactElement {
  const [startTime, endTime] = value;
  const getError = (time: string): string | undefined =>
    SLOT_TIME_PATTERN.test(time) ? undefined : SLOT_TIME_MESSAGE;
  const overnightHint = endTime === startTime ? '24 hours' : 'On the next day';
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>
        <TimeField
          label={labels[0]}
          value={startTime}
          minuteInterval={SLOT_MINUTES}
          error={getError(startTime)}
          onChange={(time) => onChange([time, endTime])}
        />
      </Column>
      <Column isFlexible>
        <TimeField
          label={labels[1]}
          value={endTime}
          minuteInterval={SLOT_MINUTES}
          hint={endTime <= startTime ? overnightHint : undefined}
          error={getError(endTime)}
          onChange={(time) => onChange([startTime, time])}
        />
      </Column>
    </Row>
  );
}
