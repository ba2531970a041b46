import { zodResolver } from '@hookform/resolvers/zod';
import {
  CATEGORY_LEVELS,
  CATEGORY_TYPES,
  formatAmountInput,
  MAX_CATEGORY_ENTRIES,
  MAX_TITLE_LENGTH,
  MIN_CATEGORY_ENTRIES,
  normaliseSearchText,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormChoiceField } from '@/components/form/choice-field';
import { amountSchema, createTextSchema } from '@/components/form/field-schemas';
import { AMOUNT_INPUT, FormTextField } from '@/components/form/text-field';
import { Column, Row } from '@/components/layout';
import { createOptions } from '@/components/option';
import { Sheet } from '@/components/sheet';
import {
  CATEGORY_TYPE_LABELS,
  CATEGORY_TYPE_OPTIONS,
} from '@/features/tournaments/tournament-labels';
import type { WizardCategory } from './wizard-form';

const CAP_MESSAGE = `Enter ${MIN_CATEGORY_ENTRIES} to ${MAX_CATEGORY_ENTRIES}.`;

const categorySchema = z
  .object({
    name: createTextSchema(MAX_TITLE_LENGTH),
    level: z.enum(CATEGORY_LEVELS),
    type: z.enum(CATEGORY_TYPES),
    feePaise: amountSchema,
    cap: z
      .string()
      .transform(Number)
      .pipe(
        z
          .int(CAP_MESSAGE)
          .min(MIN_CATEGORY_ENTRIES, CAP_MESSAGE)
          .max(MAX_CATEGORY_ENTRIES, CAP_MESSAGE),
      ),
  })
  .transform((category) => ({ ...category, name: category.name || getDefaultName(category) }));

function getDefaultName({ level, type }: Pick<WizardCategory, 'level' | 'type'>): string {
  return level === 'Other' ? CATEGORY_TYPE_LABELS[type] : `${level} ${CATEGORY_TYPE_LABELS[type]}`;
}

interface CategorySheetProps {
  title: string;
  category: WizardCategory;
  otherCategories: WizardCategory[];
  onSave: (category: WizardCategory) => void;
  onClose: () => void;
}

export function CategorySheet({
  title,
  category,
  otherCategories,
  onSave,
  onClose,
}: CategorySheetProps): ReactElement {
  const { name, level, type, feePaise, cap } = category;
  const otherNames = otherCategories.map((other) => normaliseSearchText(other.name));
  const uniqueCategorySchema = categorySchema.refine(
    (changes) => !otherNames.includes(normaliseSearchText(changes.name)),
    { path: ['name'], error: 'Another category has this name.' },
  );
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(uniqueCategorySchema),
    defaultValues: { name, level, type, feePaise: formatAmountInput(feePaise), cap: String(cap) },
  });
  const values = watch();
  const save = handleSubmit((changes) => {
    onSave({ ...category, ...changes });
    onClose();
  });

  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button title="Save category" onPress={() => void save()} />}
    >
      <FormChoiceField
        control={control}
        name="level"
        label="Level"
        options={createOptions(CATEGORY_LEVELS)}
        hint={
          values.level === 'Other'
            ? 'Earns no ranking points.'
            : 'Results count towards the rankings.'
        }
      />
      <FormChoiceField control={control} name="type" label="Type" options={CATEGORY_TYPE_OPTIONS} />
      <FormTextField
        control={control}
        name="name"
        label="Category name"
        placeholder={getDefaultName(values)}
        autoCapitalize="words"
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormTextField
            control={control}
            name="feePaise"
            label="Entry fee"
            hint={
              values.type === 'doubles' ? 'Per pair, or 0 if free.' : 'Per player, or 0 if free.'
            }
            selectTextOnFocus
            {...AMOUNT_INPUT}
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="cap"
            label="Maximum entries"
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      </Row>
    </Sheet>
  );
}
