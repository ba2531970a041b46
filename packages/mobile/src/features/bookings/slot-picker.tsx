import {
  formatDate,
  formatDuration,
  MAX_APP_BOOKING_MINUTES,
  MIN_APP_BOOKING_MINUTES,
  SLOT_MINUTES,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { SURFACE_LABELS } from '@/features/venues/venue-labels';
import { DayPicker } from './day-picker';
import { StartTimeGrid, StartTimeSkeleton } from './start-time-grid';
import type { SlotChoice, SlotSelection } from './use-slot-selection';

interface SlotPickerProps {
  selection: SlotSelection;
  onChange: (change: Partial<SlotChoice>) => void;
}

export function SlotPicker({ selection, onChange }: SlotPickerProps): ReactElement {
  const { dates, date, durationMin, options, freeCourts, slot } = selection;
  return (
    <>
      <Section title="Pick a day" action={<Text color="textSecondary">{formatDate(date)}</Text>}>
        <DayPicker
          dates={dates}
          value={date}
          onChange={(date) => onChange({ date, startMs: undefined })}
        />
      </Section>
      <Section
        title="Start time"
        action={
          <Stepper
            label="Length"
            value={durationMin}
            min={MIN_APP_BOOKING_MINUTES}
            max={MAX_APP_BOOKING_MINUTES}
            step={SLOT_MINUTES}
            formatValue={formatDuration}
            onChange={(durationMin) => onChange({ durationMin })}
          />
        }
      >
        <QueryState query={options} skeleton={<StartTimeSkeleton />}>
          {(startOptions) => (
            <StartTimeGrid
              date={date}
              options={startOptions}
              selectedStart={slot?.start}
              onSelect={(start) => onChange({ date, startMs: start.getTime() })}
            />
          )}
        </QueryState>
      </Section>
      {slot && (
        <Section title="Court">
          <Row isWrapping role="radiogroup" aria-label="Court">
            {freeCourts.map(({ id, name, surface }) => (
              <Chip
                key={id}
                title={`${name} · ${SURFACE_LABELS[surface]}`}
                isSelected={id === slot.court.id}
                onPress={() => onChange({ courtId: id })}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
