import type { ReactElement } from 'react';
import type { Category } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { LevelTag, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CATEGORY_TYPE_LABELS, formatFee } from '@/features/tournaments/tournament-labels';
import { createStyles, radius, shadows, spacing } from '@/theme';
import { formatSlots } from './entry-labels';

interface CategoryChoiceProps {
  category: Category;
  isSelected: boolean;
  /** Why the category cannot be chosen, such as `Full`. */
  refusal: string | null;
  onSelect: () => void;
}

export function CategoryChoice({
  category,
  isSelected,
  refusal,
  onSelect,
}: CategoryChoiceProps): ReactElement {
  const styles = useStyles();
  const fee = formatFee(category.feePaise);
  const radioIcon = isSelected ? 'radioChecked' : 'radio';
  return (
    <Touchable
      role="radio"
      label={`${category.name}, ${fee}, ${refusal ?? formatSlots(category)}`}
      aria-checked={isSelected}
      disabled={refusal !== null}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={refusal ? 'block' : radioIcon}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <Column gap="xs" isFlexible>
        <Row justify="space-between">
          <Text variant="cardTitle" color={refusal ? 'textSecondary' : 'text'}>
            {category.name}
          </Text>
          <Text variant="cardTitle" color={refusal ? 'textSecondary' : 'text'} isTabular>
            {fee}
          </Text>
        </Row>
        <Row isWrapping gap="xs">
          <LevelTag level={category.level} />
          <Tag text={CATEGORY_TYPE_LABELS[category.type]} />
          {refusal !== null && <Tag text={refusal} tone="blue" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatSlots(category)}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.highlight, boxShadow: `0 0 0 2px ${colors.primary}` },
}));
