import { formatCount } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeskEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { playLightHaptic } from '@/platform/haptics';
import { layout, spacing } from '@/theme';
import { useSetCheckedIn } from '../desk-queries';

interface CheckInSheetProps {
  tournamentId: string;
  /** All of them start selected. */
  entries: DeskEntry[];
  onClose: () => void;
}

export function CheckInSheet({ tournamentId, entries, onClose }: CheckInSheetProps): ReactElement {
  const [entryIds, setEntryIds] = useState(entries.map((entry) => entry.id));
  const checkIn = useSetCheckedIn(tournamentId);

  function checkInSelected(): void {
    const onSuccess = (): void => {
      playLightHaptic();
      onClose();
    };
    checkIn.mutate({ entryIds, checkedIn: true }, { onSuccess });
  }

  return (
    <Sheet
      title="Check in together"
      subtitle="These players are in more than one category."
      onClose={onClose}
      footer={
        <Button
          title={`Check in ${formatCount(entryIds.length, 'entry', 'entries')}`}
          isDisabled={entryIds.length === 0}
          isLoading={checkIn.isPending}
          onPress={checkInSelected}
        />
      }
    >
      {entries.map(({ id, name, number, categoryName }) => {
        const isSelected = entryIds.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            label={`${name}, ${categoryName}`}
            aria-checked={isSelected}
            onPress={() =>
              setEntryIds(
                isSelected ? entryIds.filter((otherId) => otherId !== id) : [...entryIds, id],
              )
            }
            style={styles.row}
          >
            <Icon
              name={isSelected ? 'checkboxChecked' : 'checkbox'}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <Column gap="none" isFlexible>
              <Text variant="button">{name}</Text>
              <Text variant="caption" color="textSecondary">
                #{number} · {categoryName}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
