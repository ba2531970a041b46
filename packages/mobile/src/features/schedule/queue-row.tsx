import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { createStyles, spacing } from '@/theme';
import { getBlockerTag } from './blockers';
import {
  findCourtName,
  formatCourtAndTime,
  formatPairing,
  formatStackedPairing,
  formatStage,
} from './match-labels';
import type { TournamentDay, WaitingMatch } from './tournament-day';

interface QueueRowProps extends WaitingMatch {
  day: TournamentDay;
  index: number;
  scorerName: string | undefined;
  onPress: () => void;
}

export function QueueRow({
  day,
  fixture,
  queued,
  index,
  scorerName,
  onPress,
}: QueueRowProps): ReactElement {
  const styles = useStyles();
  const pairing = formatPairing(fixture, day.entries);
  const stage = formatStage(fixture, day.tournament.categories);
  const courtAndTime = formatCourtAndTime(
    findCourtName(queued?.upNextCourtId ?? fixture.courtId, day.tournament),
    queued?.estimatedStartAt,
  );
  const blockerTag = getBlockerTag(queued);
  return (
    <Card
      label={[`${index + 1}. ${pairing}`, stage, courtAndTime, blockerTag?.text]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Text
        variant="bodyStrong"
        color="textSecondary"
        align="center"
        isTabular
        style={styles.number}
      >
        {index + 1}
      </Text>
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong">{formatStackedPairing(fixture, day.entries)}</Text>
        <Text variant="caption" color="textSecondary">
          {stage}
        </Text>
        <Row isWrapping gap="xs">
          {courtAndTime !== '' && (
            <Tag
              text={courtAndTime}
              tone={queued?.upNextCourtId ? 'primary' : 'neutral'}
              icon={queued?.isPinned ? 'lock' : undefined}
            />
          )}
          {blockerTag && <Tag {...blockerTag} />}
          {scorerName !== undefined && <Tag icon="whistle" text={scorerName} />}
        </Row>
      </Column>
      <Icon name="moreVertical" color="neutral" />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  number: { minWidth: spacing.xxl },
}));
