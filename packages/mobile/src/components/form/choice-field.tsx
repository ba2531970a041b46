import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { createStyles, radius, spacing } from '@/theme';
import { Chip } from '../chip';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import type { Option } from '../option';
import { Text } from '../text';
import { Touchable } from '../touchable';
import type { ControlProps } from './control-props';
import { Field, type FieldProps } from './field';

type Choice<Value> = Option<Value> & { description?: string };

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function ChoiceCard({
  option,
  isSelected,
  onPress,
}: {
  option: Choice<unknown>;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${option.label}. ${option.description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'radioChecked' : 'radio'}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <Column gap="none" isFlexible>
        <Text variant="button">{option.label}</Text>
        <Text variant="caption" color="textSecondary">
          {option.description}
        </Text>
      </Column>
    </Touchable>
  );
}

/** One of a few options: chips, or cards if the options have descriptions. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row isWrapping role="radiogroup" aria-label={field.label}>
        {options.map((option) => {
          const props = {
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          };
          return option.description ? (
            <ChoiceCard key={option.label} option={option} {...props} />
          ) : (
            <Chip key={option.label} title={option.label} {...props} />
          );
        })}
      </Row>
    </Field>
  );
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> &
  Omit<ChoiceFieldProps<unknown>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField<unknown>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.highlight },
}));
