import DateTimePicker from '@react-native-community/datetimepicker';
import {
  createIndiaInstant,
  formatTime,
  getIndiaDate,
  getIndiaMinuteOfDay,
  parseClockTime,
  toClockTime,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from '@/platform/use-stable-callback';
import { useColors } from '@/theme';
import { Button } from '../button';
import { Sheet } from '../sheet';
import type { DateFieldProps, TimeFieldProps } from './date-time-props';
import { PickerField, type FieldProps } from './field';
import { formatDateValue } from './format-date-value';

const NOON_MINUTE = 12 * 60;
const DEFAULT_TIME = '18:00';

interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: TimeFieldProps['minuteInterval'];
}

interface SystemPickerProps {
  title: string;
  options: PickerOptions;
  onPick: (instant: Date) => void;
  onClose: () => void;
}

const PICKER_PROPS = { timeZoneName: 'Asia/Kolkata', testID: 'system-picker' };

/** A changed handler or value reopens the dialog and resets its selection, so all stay the same. */
function AndroidPicker({ options, onPick, onClose }: SystemPickerProps): ReactElement {
  const [initialValue] = useState(options.value);
  const handleValueChange = useStableCallback((_event: unknown, instant: Date) => onPick(instant));
  const handleDismiss = useStableCallback(onClose);
  return (
    <DateTimePicker
      {...PICKER_PROPS}
      {...options}
      value={initialValue}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** The iOS picker is a plain view, so it goes in a sheet. */
function IosPicker({ title, options, onPick, onClose }: SystemPickerProps): ReactElement {
  const [draft, setDraft] = useState(options.value);
  const { primary } = useColors();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title="Done" onPress={() => onPick(draft)} />}
    >
      <DateTimePicker
        {...PICKER_PROPS}
        {...options}
        value={draft}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, instant) => setDraft(instant)}
      />
    </Sheet>
  );
}

const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

type SystemPickerFieldProps = FieldProps &
  Pick<SystemPickerProps, 'options' | 'onPick'> & { valueText: string | null };

function SystemPickerField({ options, onPick, ...field }: SystemPickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  function pick(instant: Date): void {
    setIsOpen(false);
    onPick(instant);
  }
  return (
    <>
      <PickerField
        {...field}
        placeholder="Choose"
        icon={options.mode === 'date' ? 'calendar' : 'clock'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SystemPicker
          title={field.label}
          options={options}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...field
}: DateFieldProps): ReactElement {
  const toInstant = (date?: string | null): Date | undefined =>
    date ? createIndiaInstant(date, NOON_MINUTE) : undefined;
  return (
    <SystemPickerField
      {...field}
      valueText={value ? formatDateValue(value) : null}
      options={{
        mode: 'date',
        value: toInstant(value || minDate) ?? new Date(),
        minimumDate: toInstant(minDate),
        maximumDate: toInstant(maxDate),
      }}
      onPick={(instant) => onChange(getIndiaDate(instant))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  minuteInterval = 5,
  ...field
}: TimeFieldProps): ReactElement {
  const instant = createIndiaInstant(
    getIndiaDate(new Date()),
    parseClockTime(value || DEFAULT_TIME),
  );
  return (
    <SystemPickerField
      {...field}
      valueText={value ? formatTime(instant) : null}
      options={{ mode: 'time', value: instant, minuteInterval }}
      onPick={(pickedInstant) => onChange(toClockTime(getIndiaMinuteOfDay(pickedInstant)))}
    />
  );
}
