import { countPools, formatCount, MAX_POOL_SIZE, MIN_POOL_SIZE } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { ChoiceField } from '@/components/form/choice-field';
import { FieldMessage } from '@/components/form/field';
import { StepperField } from '@/components/form/inline-fields';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { CATEGORY_FORMAT_LABELS } from '@/features/tournaments/tournament-labels';
import { useWizardCategories } from './use-wizard-categories';
import type { WizardCategory, WizardForm } from './wizard-form';

const FORMAT_OPTIONS = [
  {
    value: 'groupsKnockout',
    label: CATEGORY_FORMAT_LABELS.groupsKnockout,
    description: 'Everyone plays several matches. The top 2 of each pool go through.',
  },
  {
    value: 'knockout',
    label: CATEGORY_FORMAT_LABELS.knockout,
    description: 'Lose once and you are out. The quickest format.',
  },
] as const;

const TIE_BREAK_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'bwf', label: 'BWF' },
] as const;

const TIE_BREAK_HINTS = {
  standard: 'Wins, game difference, point difference, then head-to-head.',
  bwf: 'If two are level, their own match decides. Otherwise game, then point difference.',
};

function FormatFields({
  category,
  onChange,
}: {
  category: WizardCategory;
  onChange: (changes: Partial<WizardCategory>) => void;
}): ReactElement {
  const { format, cap, poolSize, tieBreak, isDrawn } = category;
  if (isDrawn)
    return (
      <Notice
        icon="lock"
        text={`${CATEGORY_FORMAT_LABELS[format]}. The draw is made, so the format stays.`}
      />
    );
  return (
    <>
      <ChoiceField
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(format) => onChange({ format })}
      />
      {format === 'groupsKnockout' && (
        <>
          <StepperField
            label="Pool size"
            hint={`${formatCount(countPools(cap, poolSize), 'pool')} with ${cap} entries`}
            value={poolSize}
            min={MIN_POOL_SIZE}
            max={MAX_POOL_SIZE}
            onChange={(poolSize) => onChange({ poolSize })}
          />
          <ChoiceField
            label="Tie-break"
            options={TIE_BREAK_OPTIONS}
            hint={TIE_BREAK_HINTS[tieBreak]}
            value={tieBreak}
            onChange={(tieBreak) => onChange({ tieBreak })}
          />
        </>
      )}
    </>
  );
}

export function FormatStep({ form }: { form: WizardForm }): ReactElement {
  const { categories, changeCategory, getError } = useWizardCategories(form);
  return (
    <>
      {categories.map((category, index) => (
        <Card key={category.id ?? index}>
          <Text variant="cardTitle" role="heading">
            {category.name}
          </Text>
          <FormatFields
            category={category}
            onChange={(changes) => changeCategory(index, changes)}
          />
          <FieldMessage error={getError(index)} />
        </Card>
      ))}
    </>
  );
}
