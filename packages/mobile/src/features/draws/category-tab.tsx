import { hasTournamentEnded } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category, Tournament } from '@/api/schema';
import { Chip, ChipRow } from '@/components/chip';
import { ScrollBody } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { spacing } from '@/theme';
import type { CategoryScope } from './draw-queries';
import { selectCategory, useSelectedCategory } from './selected-category';

export interface CategoryProps {
  tournament: Tournament;
  category: Category;
  scope: CategoryScope;
}

function NoDrawMessage({
  tournament,
  category,
}: {
  tournament: Tournament;
  category?: Category;
}): ReactElement {
  const hasEnded = hasTournamentEnded(tournament.status);
  const canDraw =
    tournament.viewerRole === 'organiser' && tournament.status !== 'draft' && !hasEnded;
  return (
    <ScrollBody>
      <StateMessage
        icon="bracket"
        title={hasEnded ? 'No draw was made' : 'The draw is not out yet'}
        message={
          hasEnded
            ? 'This category was not played.'
            : 'Matches, standings and the podium appear here once the organiser makes the draw.'
        }
        action={
          canDraw && category
            ? {
                title: 'Make the draw',
                onPress: () => router.push(`/categories/${category.id}/draw-editor`),
              }
            : undefined
        }
      />
    </ScrollBody>
  );
}

/** The frame of a tab that shows one drawn category at a time. */
export function CategoryTab({
  tournament,
  children,
}: {
  tournament: Tournament;
  children: (props: CategoryProps) => ReactNode;
}): ReactElement {
  const category = useSelectedCategory(tournament);
  return (
    <>
      <View style={styles.chips}>
        <ChipRow>
          {tournament.categories.map(({ id, name }) => (
            <Chip
              key={id}
              title={name}
              isSelected={id === category?.id}
              onPress={() => selectCategory({ tournamentId: tournament.id, categoryId: id })}
            />
          ))}
        </ChipRow>
      </View>
      {category?.isDrawn ? (
        <Fragment key={category.id}>
          {children({
            tournament,
            category,
            scope: { tournamentId: tournament.id, categoryId: category.id },
          })}
        </Fragment>
      ) : (
        <NoDrawMessage tournament={tournament} category={category} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
