import { INDIAN_STATES, RANKED_LEVELS, type IndianState } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/chip';
import { MenuSheet } from '@/components/menu-sheet';
import { createOptions } from '@/components/option';
import { SegmentedControl } from '@/components/segmented-control';
import { CitySheet } from '@/features/cities/city-sheet';
import type { BoardSelection } from './board-selection';

const LEVEL_OPTIONS = createOptions(RANKED_LEVELS);
const AREA_TITLES = { city: 'City', state: 'State' };
type AreaScope = keyof typeof AREA_TITLES;

interface BoardPickerProps {
  selection: BoardSelection;
  onChange: (selection: BoardSelection) => void;
}

export function BoardPicker({ selection, onChange }: BoardPickerProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<AreaScope | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  /** The first tap shows the chip's board, and a second one offers another city or state. */
  function renderAreaChip(scope: AreaScope): ReactElement {
    const areaName = selection[scope];
    const isSelected = selection.scope === scope;
    if (areaName && !isSelected) {
      return (
        <Chip title={areaName} kind="button" onPress={() => onChange({ ...selection, scope })} />
      );
    }
    return (
      <Chip
        title={areaName ?? AREA_TITLES[scope]}
        label={areaName ? `${areaName}, selected. Change ${scope}` : `Choose a ${scope}`}
        kind="menu"
        isSelected={isSelected}
        onPress={() => setOpenSheet(scope)}
      />
    );
  }

  function selectState(state: IndianState): void {
    const city = state === selection.state ? selection.city : undefined;
    onChange({ ...selection, scope: 'state', state, city });
  }

  return (
    <>
      <SegmentedControl
        options={LEVEL_OPTIONS}
        value={selection.level}
        onChange={(level) => onChange({ ...selection, level })}
      />
      <ChipRow>
        {renderAreaChip('city')}
        {renderAreaChip('state')}
        <Chip
          title="India"
          label={selection.scope === 'country' ? 'India, selected' : 'India'}
          kind="button"
          isSelected={selection.scope === 'country'}
          onPress={() => onChange({ ...selection, scope: 'country' })}
        />
      </ChipRow>
      {openSheet === 'city' && (
        <CitySheet
          onSelect={({ city, state }) => onChange({ ...selection, scope: 'city', city, state })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'state' && (
        <MenuSheet
          title="Choose a state"
          items={INDIAN_STATES.map((state) => ({
            title: state,
            isSelected: state === selection.state,
            onPress: () => selectState(state),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
