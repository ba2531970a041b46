import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { formatUndrawnWarning, useFinishAction } from '@/features/desk/use-finish-action';

/** The organiser's next step once every drawn match has a result. */
export function FinishCard({ tournament }: { tournament: Tournament }): ReactElement {
  const { confirmFinish, isFinishing } = useFinishAction(tournament);
  const undrawnWarning = formatUndrawnWarning(tournament.categories);
  if (undrawnWarning !== null) {
    return (
      <Notice
        tone="warning"
        icon="alert"
        title="Every drawn match has been played"
        text={`${undrawnWarning} Make the draw, or finish the tournament from the desk’s menu.`}
      />
    );
  }
  return (
    <HeroCard>
      <Column>
        <Icon name="trophy" size={32} color="gold" />
        <Column gap="xs">
          <Text variant="heading" color="onHero" role="heading">
            Every match has been played
          </Text>
          <Text color="onHeroSecondary">
            Finishing makes the results final and awards the ranking points.
          </Text>
        </Column>
        <Button
          variant="outline"
          icon="flag"
          title="Finish tournament"
          isLoading={isFinishing}
          onPress={() => void confirmFinish()}
        />
      </Column>
    </HeroCard>
  );
}
