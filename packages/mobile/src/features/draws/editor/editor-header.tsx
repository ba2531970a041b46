import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CategoryDraw } from '@/api/schema';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { CategoryScope } from '../draw-queries';

export function openDeskEntry({ tournamentId, categoryId }: CategoryScope): void {
  router.push(`/tournaments/${tournamentId}/desk-entry?categoryId=${categoryId}`);
}

/** What can be changed in the draw, above its cards. */
export function EditorHeader({ draw }: { draw: CategoryDraw }): ReactElement {
  if (draw.isLocked) {
    return (
      <Notice
        icon="lock"
        text="Locked: no entry can be moved or added. Scoring and no-shows continue."
      />
    );
  }
  return (
    <Row gap="md">
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {draw.pools.length > 0
          ? 'Drag an entry to another pool, or use its menu.'
          : 'Drag an entry onto another to swap them, or use its menu.'}
      </Text>
      <Button
        isCompact
        variant="text"
        icon="accountAdd"
        title="Late entry"
        label="Add a late entry"
        onPress={() => openDeskEntry(draw)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
