import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeRuleTie,
  findTiedRule,
  MAX_PRICE_PRIORITY,
  type PriceRule,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { confirmAction } from '@/components/confirm-dialog';
import { StepperField } from '@/components/form/inline-fields';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { AMOUNT_INPUT, FormTextField } from '@/components/form/text-field';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { useSavePriceRules } from '@/features/venues/venue-mutations';
import { WeekPrices } from '@/features/venues/week-prices';
import { finishEdit, type EditorSheetProps } from './editor-props';
import { createRuleValues, priceRuleSchema } from './price-rule-form';
import { TimeRangeFields } from './time-range-fields';
import { WeekdayField } from './weekday-field';

export function PriceRuleSheet(props: EditorSheetProps & { index: number }): ReactElement {
  const { venue, index } = props;
  const form = useForm({
    resolver: zodResolver(priceRuleSchema),
    defaultValues: createRuleValues(venue.priceRules, index),
  });
  const saveRules = useSavePriceRules(venue.id);
  const isNew = index === venue.priceRules.length;
  const otherRules = venue.priceRules.filter((_rule, otherIndex) => otherIndex !== index);
  const insertRule = (rule: PriceRule): PriceRule[] => [
    ...otherRules.slice(0, index),
    rule,
    ...otherRules.slice(index),
  ];

  const values = form.watch();
  const draftRule = priceRuleSchema.safeParse(values).data;
  const tiedRule = draftRule && findTiedRule(draftRule, otherRules);

  const submit = createSubmitHandler(
    form,
    async (rule) => finishEdit(props, await saveRules.mutateAsync(insertRule(rule))),
    (apiPath) => apiPath.replace(/^priceRules\.\d+\./, ''),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this price rule?',
      message:
        'Times that no other rule covers can no longer be booked. Existing bookings keep their price.',
      confirmTitle: 'Delete rule',
      isDestructive: true,
    });
    if (isConfirmed) saveRules.mutate(otherRules, { onSuccess: (edit) => finishEdit(props, edit) });
  }

  return (
    <Sheet
      title={isNew ? 'New price rule' : 'Price rule'}
      hasUnsavedInput={form.formState.isDirty}
      onClose={props.onClose}
      footer={
        <Row>
          {!isNew && (
            <Button variant="danger" isFlexible title="Delete" onPress={confirmDeletion} />
          )}
          <Button
            isFlexible
            title="Save"
            isDisabled={Boolean(tiedRule)}
            isLoading={saveRules.isPending}
            onPress={submit}
          />
        </Row>
      }
    >
      <FormTextField
        control={form.control}
        name="pricePaisePerHour"
        label="Price per hour"
        {...AMOUNT_INPUT}
      />
      <WeekdayField
        label="Days"
        value={values.weekdays}
        error={form.formState.errors.weekdays?.message}
        onChange={(weekdays) =>
          form.setValue('weekdays', weekdays, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TimeRangeFields
        labels={['From', 'To']}
        value={values.times}
        onChange={(times) => form.setValue('times', times, { shouldDirty: true })}
      />
      <StepperField
        label="Priority"
        hint="Where rules overlap, the higher number wins."
        value={values.priority}
        min={0}
        max={MAX_PRICE_PRIORITY}
        onChange={(priority) => form.setValue('priority', priority, { shouldDirty: true })}
      />
      {tiedRule && <Notice tone="danger" icon="error" text={describeRuleTie(tiedRule)} />}
      {draftRule && !tiedRule && venue.hours.length > 0 && (
        <Section title="The week with this rule">
          <WeekPrices hours={venue.hours} priceRules={insertRule(draftRule)} />
        </Section>
      )}
    </Sheet>
  );
}
