import {
  formatDuration,
  getIndiaDate,
  getLastGameDate,
  MAX_GAME_MINUTES,
  MAX_GAME_SLOTS,
  MIN_GAME_MINUTES,
  MIN_GAME_SLOTS,
  PLAYER_LEVELS,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { GameInput } from '@/api/schema';
import { Card } from '@/components/card';
import { FormChoiceField } from '@/components/form/choice-field';
import { DateField, TimeField } from '@/components/form/date-time-fields';
import { FieldMessage } from '@/components/form/field';
import { StepperField } from '@/components/form/inline-fields';
import { AMOUNT_INPUT, FormTextField } from '@/components/form/text-field';
import { Column, Row } from '@/components/layout';
import { createOptions } from '@/components/option';
import { VenueChoiceField } from '@/features/venue-choice/venue-choice-field';
import { useIsNarrow } from '@/theme';
import type { GameFormValues } from './game-form-values';

type GameControl = Control<GameFormValues, unknown, GameInput>;

const DURATION_STEP_MINUTES = 30;
const LEVEL_OPTIONS = createOptions(PLAYER_LEVELS);

function StartFields({ control }: { control: GameControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const now = new Date();
  const fieldStyle = { flexGrow: 1, flexBasis: useIsNarrow() ? '100%' : 0 } as const;
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start" isWrapping>
        <Column style={fieldStyle}>
          <DateField
            label="Day"
            value={field.value.date}
            minDate={getIndiaDate(now)}
            maxDate={getLastGameDate(now)}
            onChange={(date) => field.onChange({ ...field.value, date })}
          />
        </Column>
        <Column style={fieldStyle}>
          <TimeField
            label="Start time"
            value={field.value.time}
            onChange={(time) => field.onChange({ ...field.value, time })}
          />
        </Column>
      </Row>
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}

interface GameFieldsProps {
  control: GameControl;
  playerCount: number;
  isCourtBooked: boolean;
}

export function GameFields({ control, playerCount, isCourtBooked }: GameFieldsProps): ReactElement {
  const venue = useController({ control, name: 'venue' });
  const duration = useController({ control, name: 'durationMin' });
  const slots = useController({ control, name: 'slots' });
  return (
    <>
      <Card>
        <VenueChoiceField
          value={venue.field.value}
          onChange={venue.field.onChange}
          error={venue.fieldState.error?.message}
          isCourtBooked={isCourtBooked}
        />
        <StartFields control={control} />
        <StepperField
          label="Length"
          value={duration.field.value}
          onChange={duration.field.onChange}
          min={MIN_GAME_MINUTES}
          max={MAX_GAME_MINUTES}
          step={DURATION_STEP_MINUTES}
          formatValue={formatDuration}
        />
      </Card>
      <Card>
        <FormChoiceField control={control} name="level" label="Level" options={LEVEL_OPTIONS} />
        <StepperField
          label="Players"
          hint={playerCount > 1 ? `${playerCount} are in, including you` : 'Including you'}
          error={slots.fieldState.error?.message}
          value={slots.field.value}
          onChange={slots.field.onChange}
          min={Math.max(MIN_GAME_SLOTS, playerCount)}
          max={MAX_GAME_SLOTS}
        />
        <FormTextField
          control={control}
          name="costPerPlayerPaise"
          label="Cost per player"
          hint="Players pay you at the game. Enter 0 if it is free."
          {...AMOUNT_INPUT}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes (optional)"
          placeholder="Format, shuttles, what to bring"
          hint="Anyone who opens the game can read this."
          multiline
        />
      </Card>
    </>
  );
}
