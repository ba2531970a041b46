import type { ReactElement, ReactNode } from 'react';
import { createStyles, radius, spacing } from '@/theme';
import { Icon, type IconName } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>): ReactElement | null {
  if (error)
    return (
      <Text variant="caption" color="danger" role="alert">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="none" style={useFieldStyles().field}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

interface PickerValueProps {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
}

/** The content of a picker's box. The control around it carries the label. */
export function PickerValue({
  valueText,
  placeholder,
  icon = 'chevronDown',
}: PickerValueProps): ReactElement {
  return (
    <>
      <Text
        variant="bodyLarge"
        color={valueText ? 'text' : 'textSecondary'}
        style={useFieldStyles().value}
      >
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={20} color="textSecondary" />
    </>
  );
}

type PickerFieldProps = FieldProps & PickerValueProps & { onPress: () => void };

/** A field that opens a sheet or a system picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.box, styles.pickerBox, Boolean(field.error) && styles.invalidBox]}
      >
        <PickerValue valueText={valueText} placeholder={placeholder} icon={icon} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  // Two dates fit side by side, each on one line, at width 320.
  pickerBox: { gap: spacing.xs, paddingRight: spacing.sm },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
