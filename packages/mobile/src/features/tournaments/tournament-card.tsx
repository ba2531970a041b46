import { formatDateRange, formatRupees } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { TournamentSummary } from '@/api/schema';
import { Card } from '@/components/card';
import { DateTile } from '@/components/date-tile';
import { Icon } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { LevelTag, Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatLocality } from '@/features/venues/venue-labels';
import { useIsNarrow } from '@/theme';
import { CATEGORY_TYPE_LABELS, formatFeeRange, getStatusTag } from './tournament-labels';

interface TournamentCardProps {
  tournament: TournamentSummary;
  /** Replaces opening the tournament's public screen. */
  onPress?: () => void;
  /** What awaits the organiser, such as `4 entries to review`. */
  taskText?: string;
}

export function TournamentCard({
  tournament,
  onPress,
  taskText,
}: TournamentCardProps): ReactElement {
  const { id, name, startDate, endDate, venue, categories, prizePaise } = tournament;
  const statusTag = getStatusTag(tournament);
  const isNarrow = useIsNarrow();
  const levels = new Set(categories.map(({ level }) => level).filter((level) => level !== 'Other'));
  const types = new Set(categories.map((category) => category.type));
  return (
    <Card
      label={[
        name,
        formatDateRange(startDate, endDate),
        formatLocality(venue),
        statusTag.text,
        taskText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress ?? (() => router.push(`/tournaments/${id}`))}
    >
      <Row gap="md">
        <DateTile date={startDate} />
        <Column gap="none" align="flex-start" isFlexible>
          {isNarrow && <Tag {...statusTag} />}
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatLocality(venue)}
          </Text>
        </Column>
        {!isNarrow && <Tag {...statusTag} />}
      </Row>
      {categories.length > 0 && (
        <>
          <Row isWrapping>
            {[...levels].map((level) => (
              <LevelTag key={level} level={level} />
            ))}
            {[...types].map((type) => (
              <Tag key={type} text={CATEGORY_TYPE_LABELS[type]} />
            ))}
          </Row>
          <Divider />
          <Row justify="space-between" isWrapping>
            <Text color="textSecondary">
              Entry{' '}
              <Text variant="bodyStrong" isTabular>
                {formatFeeRange(categories)}
              </Text>
            </Text>
            {prizePaise !== null && prizePaise > 0 && (
              <Row gap="xs">
                <Icon name="trophy" size={18} color="warning" />
                <Text variant="bodyStrong" isTabular>
                  {formatRupees(prizePaise)}
                </Text>
              </Row>
            )}
          </Row>
        </>
      )}
      {taskText && <Notice tone="warning" icon="clock" text={taskText} />}
    </Card>
  );
}
