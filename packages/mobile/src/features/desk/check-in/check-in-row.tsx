import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DeskEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { getEntryStatusTag } from '@/features/entries/entry-labels';
import { playLightHaptic } from '@/platform/haptics';
import { spacing } from '@/theme';
import { useSetCheckedIn } from '../desk-queries';
import { canCheckIn } from './check-in-filters';

interface CheckInRowProps {
  tournamentId: string;
  entry: DeskEntry;
  isReadOnly: boolean;
  /** Given if the players have other entries to check in; it replaces the immediate check-in. */
  onOfferRelated?: () => void;
  onOpenMenu: () => void;
}

export function CheckInRow({
  tournamentId,
  entry,
  isReadOnly,
  onOfferRelated,
  onOpenMenu,
}: CheckInRowProps): ReactElement {
  const { id, name, number, categoryName } = entry;
  const checkIn = useSetCheckedIn(tournamentId);
  const checkInAlone = (): void =>
    checkIn.mutate({ entryIds: [id], checkedIn: true }, { onSuccess: playLightHaptic });
  return (
    <Card style={[styles.card, !isReadOnly && styles.cardWithMenu]}>
      <Column gap="none" isFlexible>
        <Text variant="button">{name}</Text>
        <Text variant="caption" color="textSecondary">
          #{number} · {categoryName}
        </Text>
        {entry.needsPartner && (
          <Text variant="caption" color="warning">
            Needs a partner
          </Text>
        )}
      </Column>
      <Row gap="none" style={styles.controls}>
        {canCheckIn(entry) && !isReadOnly ? (
          <Button
            variant="outline"
            title="Check in"
            label={`Check in ${name}, ${categoryName}`}
            isCompact
            // The list reuses this row for other entries.
            isLoading={checkIn.isPending && checkIn.variables.entryIds.includes(id)}
            onPress={onOfferRelated ?? checkInAlone}
          />
        ) : (
          <Tag {...getEntryStatusTag(entry)} />
        )}
        {!isReadOnly && (
          <IconButton
            icon="moreVertical"
            label={`Options for ${name}, ${categoryName}`}
            onPress={onOpenMenu}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  cardWithMenu: { paddingRight: 0 },
  controls: { flexShrink: 0 },
});
