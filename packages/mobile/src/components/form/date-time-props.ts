import type { PlainDate } from '@shuttle-adda/domain';
import type { FieldProps } from './field';

export interface DateFieldProps extends FieldProps {
  value: PlainDate | null;
  onChange: (date: PlainDate) => void;
  minDate?: PlainDate;
  maxDate?: PlainDate;
}

export interface TimeFieldProps extends FieldProps {
  /** `HH:MM` in India. */
  value: string | null;
  onChange: (clockTime: string) => void;
  minuteInterval?: 5 | 15 | 30;
}
