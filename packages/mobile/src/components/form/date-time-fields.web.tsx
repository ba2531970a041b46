import type { InputHTMLAttributes, ReactElement } from 'react';
import { View } from 'react-native';
import { typography, useColors, useIsDark } from '@/theme';
import type { DateFieldProps, TimeFieldProps } from './date-time-props';
import { Field, useFieldStyles, type FieldProps } from './field';

interface BrowserPickerFieldProps extends FieldProps {
  input: InputHTMLAttributes<HTMLInputElement>;
  value: string | null;
  onChange: (value: string) => void;
}

function BrowserPickerField({
  input,
  value,
  onChange,
  ...field
}: BrowserPickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  const inputStyle = {
    flex: 1,
    minWidth: 0,
    height: 46,
    padding: 0,
    border: 0,
    background: 'none',
    font: `${typography.bodyLarge.fontSize}px -apple-system, 'Segoe UI', Roboto, sans-serif`,
    color: useColors().text,
    colorScheme: useIsDark() ? 'dark' : 'light',
  };
  return (
    <Field {...field}>
      <View style={[styles.box, Boolean(field.error) && styles.invalidBox]}>
        <input
          {...input}
          aria-label={field.label}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

export function DateField({ minDate, maxDate, ...props }: DateFieldProps): ReactElement {
  return <BrowserPickerField input={{ type: 'date', min: minDate, max: maxDate }} {...props} />;
}

export function TimeField({ minuteInterval = 5, ...props }: TimeFieldProps): ReactElement {
  return <BrowserPickerField input={{ type: 'time', step: minuteInterval * 60 }} {...props} />;
}
