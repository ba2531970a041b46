import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { CitySheet } from '@/features/cities/city-sheet';
import { FILTER_COMPONENTS } from './filter-fields';
import { describeFilter, FILTER_FIELDS, FILTER_GROUPS, type FilterGroup } from './filter-labels';
import type { TournamentFilter } from './tournament-queries';

interface FilterBarProps {
  filter: TournamentFilter;
  onChange: (filter: TournamentFilter) => void;
}

function clearGroup(filter: TournamentFilter, group: FilterGroup): TournamentFilter {
  return {
    ...filter,
    ...Object.fromEntries(FILTER_FIELDS[group].map((field) => [field, undefined])),
  };
}

function FilterSheet({
  group,
  filter,
  onChange,
  onClose,
}: FilterBarProps & { group: keyof typeof FILTER_COMPONENTS; onClose: () => void }): ReactElement {
  const [draft, setDraft] = useState(filter);
  const Fields = FILTER_COMPONENTS[group];
  function applyFilter(nextFilter: TournamentFilter): void {
    onChange(nextFilter);
    onClose();
  }
  const footer = (
    <Row>
      <Button
        variant="tonal"
        title="Clear"
        isFlexible
        onPress={() => applyFilter(clearGroup(filter, group))}
      />
      <Button title="Apply" isFlexible onPress={() => applyFilter(draft)} />
    </Row>
  );
  return (
    <Sheet title={group} onClose={onClose} footer={footer}>
      <Fields draft={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
    </Sheet>
  );
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const descriptions = describeFilter(filter);
  const closeSheet = (): void => setOpenGroup(null);
  return (
    <>
      <ChipRow>
        {FILTER_GROUPS.map((group) => (
          <Chip
            key={group}
            kind="menu"
            title={descriptions[group] ?? group}
            label={`${group}: ${descriptions[group] ?? 'Any'}`}
            isSelected={descriptions[group] !== undefined}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ChipRow>
      {openGroup === 'City' && (
        <CitySheet
          onSelect={({ city }) => onChange({ ...filter, city })}
          onClear={() => onChange(clearGroup(filter, 'City'))}
          onClose={closeSheet}
        />
      )}
      {openGroup && openGroup !== 'City' && (
        <FilterSheet group={openGroup} filter={filter} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
