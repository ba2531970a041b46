import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NamedEntry } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { PodiumStep } from '@/features/rankings/podium-step';
import { formatEntryName } from '@/features/tournaments/named-entry-queries';
import { createStyles, radius, spacing } from '@/theme';

interface StepProps {
  rank: number;
  entries: NamedEntry[];
  isComplete: boolean;
}

function Step({ rank, entries, isComplete }: StepProps): ReactElement {
  const styles = useStyles();
  const players = entries.flatMap((entry) => entry.players);
  const singleAvatarSize = rank === 1 ? 58 : 48;
  const avatarSize = players.length > 1 ? 76 / Math.sqrt(2 * players.length) : singleAvatarSize;
  return (
    <Column gap="xs" align="center" isFlexible>
      {rank === 1 && entries.length > 0 && <Icon name="crown" color="gold" />}
      <Row gap="none" style={styles.avatars}>
        {players.map((player, index) => (
          <View key={index} style={styles.avatarRing}>
            <Avatar player={player} size={avatarSize} />
          </View>
        ))}
      </Row>
      {entries.map((entry) => (
        <Text key={entry.id} variant="label" color="onHero" align="center" numberOfLines={2}>
          {formatEntryName(entry)}
        </Text>
      ))}
      {entries.length === 0 && !isComplete && (
        <Text variant="caption" color="onHeroSecondary" align="center">
          To be decided
        </Text>
      )}
      <PodiumStep rank={rank} />
    </Column>
  );
}

type PodiumStepsProps = Record<'first' | 'second' | 'third', NamedEntry[]> & {
  isComplete: boolean;
};

/** Decorative: the list below it gives the same places to a screen reader. */
export function PodiumSteps({ first, second, third, isComplete }: PodiumStepsProps): ReactElement {
  // A draw without semifinals, such as one with a single pool, has no third rank.
  const hasThirdStep = third.length > 0 || !isComplete;
  return (
    <HeroCard contentStyle={useStyles().content}>
      <Row align="flex-end" aria-hidden>
        <Step rank={2} entries={second} isComplete={isComplete} />
        <Step rank={1} entries={first} isComplete={isComplete} />
        {hasThirdStep && <Step rank={3} entries={third} isComplete={isComplete} />}
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingBottom: 0 },
  avatars: { paddingLeft: spacing.sm },
  avatarRing: {
    marginLeft: -spacing.sm,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.onHero,
  },
}));
