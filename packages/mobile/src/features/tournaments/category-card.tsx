import { getIndiaDate, isCategoryFull, isOpenForEntries } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Category, Tournament } from '@/api/schema';
import { runIfSignedIn } from '@/api/sign-in-guard';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatSlots, getOwnEntryTag } from '@/features/entries/entry-labels';
import { useOwnEntries } from '@/features/entries/entry-queries';
import { CategoryHeading, CategoryRules } from './category-summary';

interface CategoryCardProps {
  tournament: Tournament;
  category: Category;
}

function EntryAction({ tournament, category }: CategoryCardProps): ReactElement | null {
  const { data: ownEntries = [] } = useOwnEntries('upcoming', tournament.id);
  const ownEntry = ownEntries.find(
    (entry) => entry.category.id === category.id && entry.viewerRole !== 'invitee',
  );
  if (ownEntry) return <Tag {...getOwnEntryTag(ownEntry)} />;
  if (category.isDrawn) return <Tag text="Draw made" tone="primary" />;
  if (!isOpenForEntries(tournament, getIndiaDate(new Date()))) return null;
  if (isCategoryFull(category)) return <Tag text="Full" />;
  const openEntryFlow = (): void =>
    router.push(`/tournaments/${tournament.id}/enter?categoryId=${category.id}`);
  return (
    <Button
      title="Enter"
      label={`Enter ${category.name}`}
      isCompact
      onPress={() => runIfSignedIn(openEntryFlow)}
    />
  );
}

export function CategoryCard({ tournament, category }: CategoryCardProps): ReactElement {
  const slotsText = formatSlots(category);
  return (
    <Card>
      <CategoryHeading category={category} />
      <CategoryRules category={category} />
      <Divider />
      <Row gap="lg">
        <Column gap="xs" isFlexible>
          <Text variant="caption" color="textSecondary">
            {slotsText}
          </Text>
          <ProgressBar label={slotsText} value={category.approvedCount} max={category.cap} />
        </Column>
        <EntryAction tournament={tournament} category={category} />
      </Row>
    </Card>
  );
}
