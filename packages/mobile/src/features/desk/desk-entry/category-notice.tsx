import { isCategoryFull } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Category } from '@/api/schema';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

/** What stands between a desk entry and its first match, with the way to resolve it. */
export function CategoryNotice({ category }: { category: Category }): ReactElement | null {
  if (isCategoryFull(category)) {
    const openWizard = (): void => router.push(`/tournaments/${category.tournamentId}/edit`);
    return (
      <Notice
        tone="warning"
        icon="alert"
        text={`${category.name} is full. Edit the tournament to allow more entries.`}
        action={
          <Button
            variant="text"
            title="Edit"
            label="Edit tournament"
            isCompact
            onPress={openWizard}
          />
        }
      />
    );
  }
  if (!category.isDrawn) return null;
  const openDrawEditor = (): void => router.dismissTo(`/categories/${category.id}/draw-editor`);
  return (
    <Notice
      text="The draw is made. After adding this entry, place it in the draw editor."
      action={
        <Button
          variant="text"
          title="Open"
          label="Open the draw editor"
          isCompact
          onPress={openDrawEditor}
        />
      }
    />
  );
}
