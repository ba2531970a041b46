import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CategoryDraw } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import { createStyles, spacing } from '@/theme';
import { getAbsenceTag } from '../draw-labels';
import type { BoardLayout, SectionFrame } from './board-layout';
import type { BoardRow } from './board-model';
import { DragHandle } from './drag-handle';
import type { DragControls } from './use-board-drag';

const MIN_WIDTH_FOR_TAGS = 380;

export interface BoardActions {
  onOpenMenu: (row: BoardRow) => void;
  onRemovePool: (poolIndex: number) => void;
}

interface BoardCardProps extends BoardActions {
  frame: SectionFrame;
  layout: BoardLayout;
  draw: CategoryDraw;
  controls: DragControls;
  draggedKey: string | undefined;
  targetKey: string | null;
}

function getRowTag({ entry, hasPlayed }: BoardRow, draw: CategoryDraw): TagProps {
  const absenceTag = getAbsenceTag(entry, draw);
  if (absenceTag) return absenceTag;
  if (hasPlayed) return { text: 'Played' };
  return entry?.checkedIn
    ? { text: 'In', tone: 'success' }
    : { text: 'Not checked in', tone: 'warning' };
}

function NameAndStatus({ name, status }: { name: string; status: TagProps }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_WIDTH_FOR_TAGS) {
    return (
      <Column gap="none" style={styles.name}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color={status.tone ?? 'neutral'} numberOfLines={1}>
          {status.text}
        </Text>
      </Column>
    );
  }
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Tag {...status} />
    </>
  );
}

function EntryRow({
  row,
  rowIndex,
  ...props
}: BoardCardProps & { row: BoardRow; rowIndex: number }): ReactElement {
  const styles = useStyles();
  const { headerHeight, rowHeight } = props.layout;
  const { entry } = row;
  const status = getRowTag(row, props.draw);
  const centreY = props.frame.top + headerHeight + (rowIndex + 0.5) * rowHeight;
  return (
    <Row
      gap="xs"
      style={[
        { height: rowHeight },
        rowIndex > 0 && styles.divided,
        row.key === props.draggedKey && styles.dragged,
        row.key === props.targetKey && styles.target,
      ]}
    >
      <DragHandle row={row} centreY={centreY} controls={props.controls} />
      {entry ? (
        <>
          <Row
            gap="xs"
            isFlexible
            accessible
            role="group"
            aria-label={`${entry.name}, entry ${entry.number}, ${props.frame.section.title}, ${status.text}`}
          >
            <Text variant="caption" color="textSecondary" isTabular style={styles.number}>
              #{entry.number}
            </Text>
            <NameAndStatus name={entry.name} status={status} />
          </Row>
          <IconButton
            icon="moreVertical"
            label={`Options for ${entry.name}`}
            isDisabled={entry.isWithdrawn}
            onPress={() => props.onOpenMenu(row)}
          />
        </>
      ) : (
        <Text color="textSecondary">Bye</Text>
      )}
    </Row>
  );
}

/** A pool, a first-round pairing or the late entries, at the heights that `layout` assumes. */
export function BoardCard(props: BoardCardProps): ReactElement {
  const styles = useStyles();
  const { key, title, caption, poolIndex, rows } = props.frame.section;
  const isTarget = key === props.targetKey;
  return (
    <Card isFlush isHighlighted={isTarget} testID={title}>
      <Row justify="space-between" style={[styles.padded, { height: props.layout.headerHeight }]}>
        <Text variant="cardTitle" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {isTarget ? (
          <Tag text="Drop here" tone="primary" icon="arrowDown" />
        ) : (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Row>
      {rows.map((row, rowIndex) => (
        <EntryRow key={row.key} row={row} rowIndex={rowIndex} {...props} />
      ))}
      {rows.length === 0 && poolIndex !== null && (
        <Row justify="space-between" style={[styles.padded, { height: props.layout.rowHeight }]}>
          <Text color="textSecondary">No entries yet</Text>
          {!props.draw.isLocked && (
            <Button
              isCompact
              variant="text"
              title="Remove"
              label={`Remove ${title}`}
              onPress={() => props.onRemovePool(poolIndex)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  padded: { paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1, borderColor: colors.surfaceVariant },
  dragged: { opacity: 0 },
  target: { backgroundColor: colors.primaryContainer },
  number: { minWidth: 24 },
  name: { flex: 1, minWidth: 0 },
}));
