import type { ReactElement } from 'react';
import type { CategoryDraw, NamedEntry } from '@/api/schema';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatEntryName } from '@/features/tournaments/named-entry-queries';
import { getAbsenceTag } from './draw-labels';

interface EntryNameProps {
  entry: NamedEntry | undefined;
  draw: CategoryDraw;
  isEmphasised?: boolean;
}

/** An entry's name, with a tag if it is absent. It takes the remaining width of its row. */
export function EntryName({ entry, draw, isEmphasised = true }: EntryNameProps): ReactElement {
  const absenceTag = getAbsenceTag(entry, draw);
  return (
    <Row gap="xs" isFlexible isWrapping>
      <Text
        variant={isEmphasised ? 'bodyStrong' : 'body'}
        color={entry?.isMine ? 'primary' : 'text'}
      >
        {formatEntryName(entry)}
      </Text>
      {absenceTag && <Tag {...absenceTag} />}
    </Row>
  );
}
