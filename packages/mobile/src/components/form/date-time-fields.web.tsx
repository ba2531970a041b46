import { formatMinuteOfDay, parseClockTime } from '@shuttle-adda/domain';
import { useState, type InputHTMLAttributes, type ReactElement } from 'react';
import { View } from 'react-native';
import { typography, useColors, useIsDark } from '@/theme';
import type { IconName } from '../icon';
import type { DateFieldProps, TimeFieldProps } from './date-time-props';
import { Field, PickerValue, useFieldStyles, type FieldProps } from './field';
import { formatDateValue } from './format-date-value';

// Without a maximum, a browser accepts a year of six digits.
const LAST_DATE = '9999-12-31';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 14px',
  border: 0,
  borderRadius: 'inherit',
  outline: 0,
  cursor: 'pointer',
  font: `${typography.bodyLarge.fontSize}px -apple-system, 'Segoe UI', Roboto, sans-serif`,
} as const;

interface BrowserPickerFieldProps extends FieldProps {
  input: InputHTMLAttributes<HTMLInputElement>;
  icon: IconName;
  formatValue: (value: string) => string;
  value: string | null;
  onChange: (value: string) => void;
}

/**
 * Shows the value in the app's format, under a transparent input that opens the browser's picker.
 * The input, which has the browser's format, is visible only while the user types in it.
 */
function BrowserPickerField({
  input,
  icon,
  formatValue,
  value,
  onChange,
  ...field
}: BrowserPickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  const [state, setState] = useState<'idle' | 'focused' | 'typing'>('idle');
  return (
    <Field {...field}>
      <View
        style={[
          styles.box,
          styles.pickerBox,
          state !== 'idle' && styles.focusedBox,
          Boolean(field.error) && styles.invalidBox,
        ]}
      >
        <PickerValue
          valueText={value ? formatValue(value) : null}
          placeholder="Choose"
          icon={icon}
        />
        <input
          {...input}
          aria-label={field.label}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker?.()}
          onFocus={() => setState('focused')}
          onKeyDown={() => setState('typing')}
          onBlur={() => setState('idle')}
          style={{
            ...INPUT_STYLE,
            opacity: state === 'typing' ? 1 : 0,
            color: colors.text,
            background: colors.surface,
            colorScheme,
          }}
        />
      </View>
    </Field>
  );
}

export function DateField({
  minDate,
  maxDate = LAST_DATE,
  ...props
}: DateFieldProps): ReactElement {
  return (
    <BrowserPickerField
      input={{ type: 'date', min: minDate, max: maxDate }}
      icon="calendar"
      formatValue={formatDateValue}
      {...props}
    />
  );
}

export function TimeField({ minuteInterval = 5, ...props }: TimeFieldProps): ReactElement {
  return (
    <BrowserPickerField
      input={{ type: 'time', step: minuteInterval * 60 }}
      icon="clock"
      formatValue={(clockTime) => formatMinuteOfDay(parseClockTime(clockTime))}
      {...props}
    />
  );
}
