import { formatCount, MAX_CATEGORY_COUNT, needsUpiId } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirmAction } from '@/components/confirm-dialog';
import { DashedTile } from '@/components/form/dashed-tile';
import { FieldMessage } from '@/components/form/field';
import { IconButton } from '@/components/icon-button';
import { Column, Divider, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { CategoryHeading } from '@/features/tournaments/category-summary';
import { showErrorToast } from '@/platform/toast';
import { CategorySheet } from './category-sheet';
import { DEFAULT_ROUND_SCORING } from './scoring-presets';
import { UpiIdField } from './upi-id-field';
import { useWizardCategories } from './use-wizard-categories';
import type { WizardCategory, WizardForm } from './wizard-form';

const NEW_CATEGORY: WizardCategory = {
  name: '',
  level: 'Open',
  type: 'singles',
  feePaise: 30_000,
  cap: 16,
  format: 'groupsKnockout',
  poolSize: 4,
  tieBreak: 'standard',
  roundScoring: DEFAULT_ROUND_SCORING,
};

/** Asks for the UPI ID beside the first fee, if the first step left it empty. */
function MissingUpiIdCard({ form }: { form: WizardForm }): ReactElement | null {
  const [upiId, categories] = useWatch({ control: form.control, name: ['upiId', 'categories'] });
  const [wasEmpty] = useState(upiId.trim() === '');
  // Typed text stays visible without a fee, since it is still validated.
  if (!wasEmpty || (upiId === '' && !needsUpiId(categories))) return null;
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        Where should players pay?
      </Text>
      <UpiIdField form={form} hint="Entry fees go straight to this ID." />
    </Card>
  );
}

export function CategoriesStep({ form }: { form: WizardForm }): ReactElement {
  const { categories, setCategories, changeCategory, getError } = useWizardCategories(form);
  // One past the last index means a new category.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedCategory = editedIndex === null ? undefined : categories[editedIndex];

  async function confirmRemoval(category: WizardCategory): Promise<void> {
    if (category.entryCount) {
      showErrorToast(`${category.name} has entries, so it cannot be removed.`);
      return;
    }
    const isConfirmed = await confirmAction({
      title: `Remove ${category.name}?`,
      message: 'Its fee, format and scoring are removed with it.',
      confirmTitle: 'Remove category',
      isDestructive: true,
    });
    if (isConfirmed) setCategories(categories.filter((other) => other !== category));
  }

  return (
    <>
      {categories.map((category, index) => (
        <Card key={category.id ?? index}>
          <CategoryHeading category={category} />
          <FieldMessage error={getError(index)} />
          <Divider />
          <Row gap="none">
            <Column isFlexible>
              <Text color="textSecondary">
                Up to {formatCount(category.cap, 'entry', 'entries')}
              </Text>
            </Column>
            <Button
              variant="text"
              isCompact
              icon="edit"
              title="Edit"
              label={`Edit ${category.name}`}
              onPress={() => setEditedIndex(index)}
            />
            <IconButton
              icon="delete"
              label={`Remove ${category.name}`}
              onPress={() => void confirmRemoval(category)}
            />
          </Row>
        </Card>
      ))}
      {categories.length < MAX_CATEGORY_COUNT && (
        <DashedTile
          icon="add"
          title="Add a category"
          subtitle={
            categories.length === 0 ? 'Such as Open Men’s Doubles or Under-15 Singles' : undefined
          }
          onPress={() => setEditedIndex(categories.length)}
        />
      )}
      <FieldMessage error={getError()} />
      <MissingUpiIdCard form={form} />
      {editedIndex !== null && (
        <CategorySheet
          title={editedCategory ? 'Edit category' : 'New category'}
          category={editedCategory ?? NEW_CATEGORY}
          otherCategories={categories.filter((other) => other !== editedCategory)}
          onSave={(category) =>
            editedCategory
              ? changeCategory(editedIndex, category)
              : setCategories([...categories, category])
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
