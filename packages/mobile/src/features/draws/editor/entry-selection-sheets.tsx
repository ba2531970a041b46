import { formatCount, MAX_POOL_ENTRIES, MAX_SEEDS } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { NamedEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Tag } from '@/components/tag';
import { showErrorToast } from '@/platform/toast';
import type { BoardSection } from './board-model';
import { ChoiceSheet } from './choice-sheet';

interface SelectionSheetProps {
  /** The selection to continue with, after going back from its preview. */
  draftIds: string[] | undefined;
  onContinue: (entryIds: string[]) => void;
  onClose: () => void;
}

/** Entry ids in the order in which they were selected, and a function that toggles one. */
function useSelection(
  initialIds: string[],
  maxCount: number,
): [string[], (entryId: string) => void] {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  function toggleEntry(entryId: string): void {
    if (selectedIds.includes(entryId)) setSelectedIds(selectedIds.filter((id) => id !== entryId));
    else if (selectedIds.length < maxCount) setSelectedIds([...selectedIds, entryId]);
    else showErrorToast(`You can choose up to ${maxCount} entries.`);
  }
  return [selectedIds, toggleEntry];
}

export function SeedsSheet({
  entries,
  draftIds,
  onContinue,
  onClose,
}: SelectionSheetProps & { entries: NamedEntry[] }): ReactElement {
  // The saved seeds come first. The order then stays fixed, so that rows do not move under a finger.
  const sortedEntries = [...entries].sort(
    (first, second) => (first.seed ?? MAX_SEEDS + 1) - (second.seed ?? MAX_SEEDS + 1),
  );
  const savedIds = sortedEntries.filter(({ seed }) => seed !== null).map(({ id }) => id);
  const [seededEntryIds, toggleEntry] = useSelection(draftIds ?? savedIds, MAX_SEEDS);
  return (
    <ChoiceSheet
      title="Set seeds"
      subtitle="Tap the strongest first. The rest follow by ranking points, then by lot."
      emptyText="No entries are approved yet."
      choices={sortedEntries.map(({ id, name, number }) => {
        const seed = seededEntryIds.indexOf(id) + 1;
        return {
          key: id,
          title: name,
          subtitle: `Entry #${number}`,
          label: seed > 0 ? `${name}, seed ${seed}` : `${name}, not seeded`,
          trailing:
            seed > 0 ? (
              <Tag text={`Seed ${seed}`} tone="primary" />
            ) : (
              <Icon name="add" color="textSecondary" />
            ),
          onPress: () => toggleEntry(id),
        };
      })}
      footer={<Button title="Preview draw" onPress={() => onContinue(seededEntryIds)} />}
      hasUnsavedInput={seededEntryIds.join() !== savedIds.join()}
      onClose={onClose}
    />
  );
}

export function NewPoolSheet({
  sections,
  draftIds = [],
  onContinue,
  onClose,
}: SelectionSheetProps & { sections: BoardSection[] }): ReactElement {
  const [entryIds, toggleEntry] = useSelection(draftIds, MAX_POOL_ENTRIES);
  const choices = sections.flatMap((section) =>
    section.rows.flatMap(({ entry, isMovable }) => {
      if (!entry || !isMovable) return [];
      const isSelected = entryIds.includes(entry.id);
      return {
        key: entry.id,
        title: entry.name,
        subtitle: section.title,
        isChecked: isSelected,
        trailing: (
          <Icon
            name={isSelected ? 'checkboxChecked' : 'checkbox'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        ),
        onPress: () => toggleEntry(entry.id),
      };
    }),
  );
  const buttonTitle =
    entryIds.length > 0
      ? `Continue with ${formatCount(entryIds.length, 'entry', 'entries')}`
      : 'Continue with an empty pool';
  return (
    <ChoiceSheet
      title="Add a pool"
      subtitle="Choose late entries, or entries that have not played yet."
      emptyText="Every entry has played. Add a late entry at the desk first."
      choices={choices}
      footer={<Button title={buttonTitle} onPress={() => onContinue(entryIds)} />}
      hasUnsavedInput={entryIds.length > 0}
      onClose={onClose}
    />
  );
}
