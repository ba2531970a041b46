import { formatCount, hasTournamentEnded, isMatchResolved } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Category, Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { QueryState } from '@/components/query-state';
import { ScrollBody } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import { getTournamentKey, refetchFromNow } from '@/features/live-updates/live-subscriptions';
import { useMatches } from '@/features/tournaments/match-queries';
import { CATEGORY_FORMAT_LABELS } from '@/features/tournaments/tournament-labels';
import { formatPlayedCount } from './draw-labels';
import { getRoster } from './draw-roster';
import { FinishCard } from './finish-card';
import { IncompletePairsNotice } from './incomplete-pairs-notice';
import { openCategoryTab } from './selected-category';
import { useDrawView, type DrawView } from './use-draw-view';

interface CategoryCardProps {
  tournament: Tournament;
  category: Category;
}

function getDrawTag({ draw, matches }: DrawView): TagProps {
  if (matches.length === 0) return { text: 'Not drawn' };
  if (matches.every(isMatchResolved)) return { text: 'Complete', tone: 'success' };
  return draw.isLocked
    ? { text: 'Locked', tone: 'primary', icon: 'lock' }
    : { text: 'Not locked', tone: 'warning' };
}

function CategoryCard({
  tournament,
  category,
  view,
}: CategoryCardProps & { view: DrawView }): ReactElement {
  const { matches } = view;
  const { eligibleEntries, undrawnEntries, incompletePairs } = getRoster(category, view);
  const isDrawn = matches.length > 0;
  // A final that is only a walkover can still be undone in the editor.
  const isFinalPlayed = matches.some(({ round, status }) => round === 'final' && status === 'done');
  const isEditable = !hasTournamentEnded(tournament.status);
  const lateCount = undrawnEntries.filter((entry) => !entry.noShow).length;
  const editTitle = isDrawn ? 'Edit draw' : 'Make the draw';
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="cardTitle" role="heading">
            {category.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatCount(eligibleEntries.length, 'entry', 'entries')} ·{' '}
            {CATEGORY_FORMAT_LABELS[category.format]}
          </Text>
        </Column>
        <Tag {...getDrawTag(view)} />
      </Row>
      {isDrawn && (
        <Column gap="xs">
          <ProgressBar
            value={matches.filter(isMatchResolved).length}
            max={matches.length}
            label={`Matches played in ${category.name}`}
          />
          <Text variant="caption" color="textSecondary">
            {formatPlayedCount(matches)}
          </Text>
        </Column>
      )}
      {isEditable && isDrawn && !isFinalPlayed && lateCount > 0 && (
        <Notice
          tone="warning"
          icon="accountAdd"
          text={`${formatCount(lateCount, 'late entry is', 'late entries are')} not in the draw yet.`}
        />
      )}
      {isEditable && <IncompletePairsNotice pairs={incompletePairs} />}
      {(isDrawn || isEditable) && (
        <Row>
          {isDrawn && (
            <Button
              isCompact
              isFlexible
              variant="tonal"
              icon="history"
              title="History"
              label={`History of ${category.name}`}
              onPress={() => router.push(`/categories/${category.id}/history`)}
            />
          )}
          {isFinalPlayed && (
            <Button
              isCompact
              isFlexible
              variant="outline"
              icon="podium"
              title="Podium"
              label={`Podium of ${category.name}`}
              onPress={() => openCategoryTab(view.draw, 'podium')}
            />
          )}
          {isEditable && !isFinalPlayed && (
            <Button
              isCompact
              isFlexible
              icon={isDrawn ? 'edit' : 'shuffle'}
              title={editTitle}
              label={`${editTitle}: ${category.name}`}
              onPress={() => router.push(`/categories/${category.id}/draw-editor`)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function CategoryCardState(props: CategoryCardProps): ReactElement {
  const query = useDrawView({ tournamentId: props.tournament.id, categoryId: props.category.id });
  return (
    <QueryState query={query} skeleton={<CardsSkeleton count={1} />}>
      {(view) => <CategoryCard {...props} view={view} />}
    </QueryState>
  );
}

export function DeskDrawsTab({ tournament }: { tournament: Tournament }): ReactElement {
  const matchesQuery = useMatches(tournament.id);
  return (
    <ScrollBody onRefresh={() => refetchFromNow(getTournamentKey(tournament.id))}>
      <QueryState query={matchesQuery}>
        {(matches) => (
          <>
            {!hasTournamentEnded(tournament.status) &&
              matches.length > 0 &&
              matches.every(isMatchResolved) && <FinishCard tournament={tournament} />}
            {tournament.categories.map((category) => (
              <CategoryCardState key={category.id} tournament={tournament} category={category} />
            ))}
          </>
        )}
      </QueryState>
    </ScrollBody>
  );
}
