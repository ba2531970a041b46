import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeskEntry, DuplicatePayment } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { formatDuplicateKind } from '@/features/entries/entry-labels';
import { layout } from '@/theme';
import { ComparisonSheet, type Comparison } from './comparison-sheet';

function describeDuplicate(duplicate: DuplicatePayment): string {
  const tournamentText = duplicate.otherTournamentName
    ? `, at ${duplicate.otherTournamentName}`
    : '';
  return `${formatDuplicateKind(duplicate)} as entry #${duplicate.number}, ${duplicate.name}${tournamentText}`;
}

/** A warning for each entry with the same reference or screenshot. It opens both side by side. */
export function DuplicateNotices({ entry }: { entry: DeskEntry }): ReactElement {
  const [comparison, setComparison] = useState<Comparison | null>(null);
  return (
    <>
      {entry.duplicates.map((duplicate) => (
        <Touchable
          key={duplicate.entryId}
          label={`${describeDuplicate(duplicate)}. Compare`}
          onPress={() => setComparison({ entry, duplicate })}
          style={styles.notice}
        >
          <Notice
            tone="warning"
            icon="alert"
            text={describeDuplicate(duplicate)}
            action={<Icon name="chevronRight" size={20} color="warning" />}
          />
        </Touchable>
      ))}
      {comparison && <ComparisonSheet {...comparison} onClose={() => setComparison(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
