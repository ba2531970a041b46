import type { ReactElement } from 'react';
import type { CategoryDraw, NamedEntry } from '@/api/schema';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { stackLongPair } from '@/features/live/match-score';
import { formatEntryName } from '@/features/tournaments/named-entry-queries';
import { getAbsenceTag } from './draw-labels';

interface EntryNameProps {
  entry: NamedEntry | undefined;
  draw: CategoryDraw;
  isEmphasised?: boolean;
  /** Puts each partner of a long pair on a line of their own. */
  isStacked?: boolean;
}

/** An entry's name, with a tag if it is absent. It takes the remaining width of its row. */
export function EntryName({
  entry,
  draw,
  isEmphasised = true,
  isStacked,
}: EntryNameProps): ReactElement {
  const name = formatEntryName(entry);
  const absenceTag = getAbsenceTag(entry, draw);
  return (
    <Row gap="xs" isFlexible isWrapping>
      <Text
        variant={isEmphasised ? 'bodyStrong' : 'body'}
        color={entry?.isMine ? 'primary' : 'text'}
      >
        {isStacked ? stackLongPair(name) : name}
      </Text>
      {absenceTag && <Tag {...absenceTag} />}
    </Row>
  );
}
