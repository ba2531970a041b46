import type { ReactElement } from 'react';
import type { Category } from '@/api/schema';
import { Column, Row } from '@/components/layout';
import { LevelTag, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { FactRow } from './fact-row';
import { describeRoundScoring } from './scoring-summary';
import { CATEGORY_FORMAT_LABELS, CATEGORY_TYPE_LABELS, formatFee } from './tournament-labels';

type CategorySettings = Pick<
  Category,
  'name' | 'level' | 'type' | 'feePaise' | 'cap' | 'format' | 'poolSize' | 'roundScoring'
>;

export function CategoryHeading({ category }: { category: CategorySettings }): ReactElement {
  return (
    <Row align="flex-start" gap="md">
      <Column gap="sm" isFlexible>
        <Text variant="cardTitle">{category.name}</Text>
        <Row isWrapping>
          <LevelTag level={category.level} />
          <Tag text={CATEGORY_TYPE_LABELS[category.type]} />
        </Row>
      </Column>
      <Column gap="none" align="flex-end">
        <Text variant="heading" isTabular>
          {formatFee(category.feePaise)}
        </Text>
        {category.feePaise > 0 && (
          <Text variant="caption" color="textSecondary">
            {category.type === 'doubles' ? 'per pair' : 'per player'}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function CategoryRules({ category }: { category: CategorySettings }): ReactElement {
  const poolText = category.format === 'groupsKnockout' ? ` · pools of ${category.poolSize}` : '';
  return (
    <Column gap="xs">
      <FactRow icon="bracket" text={CATEGORY_FORMAT_LABELS[category.format] + poolText} />
      <FactRow icon="scoreboard" text={describeRoundScoring(category)} />
    </Column>
  );
}
