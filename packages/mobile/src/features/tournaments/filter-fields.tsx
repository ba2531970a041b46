import { addDays, CATEGORY_LEVELS, getIndiaDate, getWeekday } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-time-fields';
import { Column, Row } from '@/components/layout';
import { createOptions } from '@/components/option';
import { describeFee, describePrize, type FilterGroup } from './filter-labels';
import { CATEGORY_TYPE_OPTIONS } from './tournament-labels';
import type { TournamentFilter } from './tournament-queries';

interface FilterFieldsProps {
  draft: TournamentFilter;
  onChange: (changes: TournamentFilter) => void;
}

const ANY_OPTION = { value: undefined, label: 'Any' };
const FEE_RANGES = [
  [undefined, undefined],
  [undefined, 0],
  [undefined, 30_000],
  [undefined, 50_000],
  [50_000, 100_000],
  [100_000, undefined],
];
const MIN_PRIZES_PAISE = [undefined, 500_000, 1_000_000, 2_500_000, 5_000_000, 10_000_000];

function DateFields({ draft, onChange }: FilterFieldsProps): ReactElement {
  const today = getIndiaDate(new Date());
  const sunday = addDays(today, (7 - getWeekday(today)) % 7);
  const presets: [string, TournamentFilter][] = [
    ['This weekend', { from: addDays(sunday, -1), to: sunday, phase: undefined }],
    ['Next 30 days', { from: today, to: addDays(today, 30), phase: undefined }],
    ['Finished', { from: undefined, to: undefined, phase: 'finished' }],
  ];
  return (
    <>
      <Row isWrapping>
        {presets.map(([title, preset]) => (
          <Chip
            key={title}
            title={title}
            isSelected={
              preset.phase
                ? draft.phase === preset.phase
                : draft.from === preset.from && draft.to === preset.to
            }
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <DateField
            label="From"
            value={draft.from ?? null}
            maxDate={draft.to}
            onChange={(from) => onChange({ from: from || undefined })}
          />
        </Column>
        <Column isFlexible>
          <DateField
            label="Until"
            value={draft.to ?? null}
            minDate={draft.from}
            onChange={(to) => onChange({ to: to || undefined })}
          />
        </Column>
      </Row>
    </>
  );
}

function CategoryFields({ draft, onChange }: FilterFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField
        label="Level"
        options={[ANY_OPTION, ...createOptions(CATEGORY_LEVELS)]}
        value={draft.level}
        onChange={(level) => onChange({ level })}
      />
      <ChoiceField
        label="Type"
        options={[ANY_OPTION, ...CATEGORY_TYPE_OPTIONS]}
        value={draft.type}
        onChange={(type) => onChange({ type })}
      />
    </>
  );
}

function FeeFields({ draft, onChange }: FilterFieldsProps): ReactElement {
  const options = FEE_RANGES.map(([minFeePaise, maxFeePaise]) => {
    const value = { minFeePaise, maxFeePaise };
    return { value, label: describeFee(value) ?? 'Any' };
  });
  const selectedOption = options.find(({ value }) => describeFee(value) === describeFee(draft));
  return (
    <ChoiceField
      label="Entry fee"
      options={options}
      value={selectedOption?.value}
      onChange={onChange}
    />
  );
}

function PrizeFields({ draft, onChange }: FilterFieldsProps): ReactElement {
  const options = MIN_PRIZES_PAISE.map((value) => ({
    value,
    label: describePrize({ minPrizePaise: value }) ?? 'Any',
  }));
  return (
    <ChoiceField
      label="Prize money"
      options={options}
      value={draft.minPrizePaise}
      onChange={(minPrizePaise) => onChange({ minPrizePaise })}
    />
  );
}

export const FILTER_COMPONENTS: Record<
  Exclude<FilterGroup, 'City'>,
  (props: FilterFieldsProps) => ReactElement
> = {
  Date: DateFields,
  Category: CategoryFields,
  Fee: FeeFields,
  Prize: PrizeFields,
};
