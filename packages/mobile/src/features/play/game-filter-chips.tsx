import { PLAYER_LEVELS, type PlayerLevel } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { ChoiceField } from '@/components/form/choice-field';
import { createOptions, type Option } from '@/components/option';
import { Sheet } from '@/components/sheet';

export interface GameChipFilter {
  /** Days from today, so that the filter stays right after midnight. */
  dayOffset?: number;
  level?: PlayerLevel;
}

const DAY_OPTIONS: Option<number | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];
const LEVEL_OPTIONS: Option<PlayerLevel | undefined>[] = [
  { value: undefined, label: 'Any level' },
  ...createOptions(PLAYER_LEVELS),
];

interface FilterProps {
  filter: GameChipFilter;
  onChange: (filter: GameChipFilter) => void;
}

function LevelSheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose(): void }): ReactElement {
  const [level, setLevel] = useState(filter.level);
  function applyLevel(): void {
    onChange({ ...filter, level });
    onClose();
  }
  return (
    <Sheet title="Level" onClose={onClose} footer={<Button title="Apply" onPress={applyLevel} />}>
      <ChoiceField
        label="Show games for"
        options={LEVEL_OPTIONS}
        value={level}
        onChange={setLevel}
      />
    </Sheet>
  );
}

export function GameFilterChips({ filter, onChange }: FilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow>
        {DAY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            title={label}
            isSelected={filter.dayOffset === value}
            onPress={() => onChange({ ...filter, dayOffset: value })}
          />
        ))}
        <Chip
          kind="menu"
          title={filter.level ?? 'Level'}
          label={`Level: ${filter.level ?? 'Any'}`}
          isSelected={filter.level !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <LevelSheet filter={filter} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
