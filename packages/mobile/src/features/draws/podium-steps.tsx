import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NamedEntry } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { PodiumStep } from '@/features/rankings/podium-step';
import { createStyles, radius, spacing } from '@/theme';

const PAIR_AVATAR_SIZE = 38;
/** More do not fit on a step at a width of 320. */
const MAX_AVATAR_COUNT = 2;

interface StepProps {
  rank: number;
  entries: NamedEntry[];
  isComplete: boolean;
}

/** Each partner has a line, so that one long name does not hide the other. */
function EntryNames({ entry: { players } }: { entry: NamedEntry }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.names}>
      {players.map((player, index) => (
        <Text
          key={index}
          variant="label"
          color="onHero"
          align="center"
          numberOfLines={players.length > 1 ? 1 : 2}
        >
          {player.isViewer ? 'You' : player.name}
        </Text>
      ))}
    </View>
  );
}

function Step({ rank, entries, isComplete }: StepProps): ReactElement {
  const styles = useStyles();
  const players = entries.flatMap((entry) => entry.players);
  const singleAvatarSize = rank === 1 ? 58 : 48;
  const avatarSize = players.length > 1 ? PAIR_AVATAR_SIZE : singleAvatarSize;
  return (
    <Column gap="xs" align="center" isFlexible>
      {rank === 1 && entries.length > 0 && <Icon name="crown" color="gold" />}
      {players.length <= MAX_AVATAR_COUNT && (
        <Row gap="none" style={styles.avatars}>
          {players.map((player, index) => (
            <View key={index} style={styles.avatarRing}>
              <Avatar player={player} size={avatarSize} />
            </View>
          ))}
        </Row>
      )}
      {entries.map((entry) => (
        <EntryNames key={entry.id} entry={entry} />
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
  names: { alignSelf: 'stretch' },
  avatars: { paddingLeft: spacing.sm },
  avatarRing: {
    marginLeft: -spacing.sm,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.onHero,
  },
}));
