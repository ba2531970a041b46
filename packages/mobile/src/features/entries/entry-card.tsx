import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Entry } from '@/api/schema';
import { Card } from '@/components/card';
import { DateTile } from '@/components/date-tile';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { getOwnEntryTag, getPartnerName } from './entry-labels';

export function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const { tournament, category } = entry;
  const tag = getOwnEntryTag(entry);
  const partnerName = getPartnerName(entry);
  return (
    <Card
      label={`${tournament.name}, ${category.name}, ${tag.text}`}
      onPress={() => router.push(`/entries/${entry.id}`)}
    >
      <Row gap="md">
        <DateTile date={tournament.startDate} />
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <Text variant="cardTitle" numberOfLines={2}>
              {tournament.name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {partnerName ? `${category.name} · with ${partnerName}` : category.name}
            </Text>
          </Column>
          <Row isWrapping gap="xs">
            <Tag {...tag} />
            {!partnerName && entry.actions.includes('setPartner') && (
              <Tag text="Partner needed" tone="warning" />
            )}
          </Row>
        </Column>
        <Icon
          name={entry.passText ? 'qrCode' : 'chevronRight'}
          size={22}
          color={entry.passText ? 'primary' : 'textSecondary'}
        />
      </Row>
    </Card>
  );
}
