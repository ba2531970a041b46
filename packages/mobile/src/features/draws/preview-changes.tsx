import {
  formatCount,
  formatMatchName,
  formatPoolName,
  formatQualifier,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { DrawPreview, PreviewMatch } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { Tone } from '@/theme';
import { FirstRoundSummary } from './first-round-summary';
import type { DrawView } from './use-draw-view';

const MAX_LINE_COUNT = 6;

interface ChangeGroup {
  title: string;
  icon: IconName;
  tone: Tone;
  lines: string[];
}

interface PreviewChangesProps {
  preview: DrawPreview;
  view: DrawView;
  /** A new draw is described by its pools, since every match is new. */
  isNewDraw: boolean;
}

function listGroups({ preview, view, isNewDraw }: PreviewChangesProps): ChangeGroup[] {
  const getName = (entryId: string | null): string =>
    view.entries.get(entryId ?? '')?.name ?? 'to be decided';
  const formatMatch = (match: PreviewMatch): string =>
    match.entryA || match.entryB
      ? `${getName(match.entryA)} vs ${getName(match.entryB)} · ${formatMatchName(match)}`
      : `Players to be decided · ${formatMatchName(match)}`;
  const formatWalkover = (match: PreviewMatch): string =>
    `${match.winner ? `${getName(match.winner)} wins` : 'Both sides lose'} · ${formatMatchName(match)}`;
  const formatMatchCount = ({ length }: PreviewMatch[]): string =>
    formatCount(length, 'match', 'matches');
  const { pools, addedMatches, removedMatches, walkovers, restoredMatches, qualifierChanges } =
    preview;

  if (isNewDraw) {
    const lines = pools.map(
      (pool) => `${formatPoolName(pool.index)}: ${pool.entryIds.map(getName).join(', ')}`,
    );
    return [{ title: formatCount(pools.length, 'pool'), icon: 'accounts', tone: 'primary', lines }];
  }
  return [
    {
      title: `${formatMatchCount(addedMatches)} added`,
      icon: 'add',
      tone: 'success',
      lines: addedMatches.map(formatMatch),
    },
    {
      title: `${formatMatchCount(removedMatches)} removed`,
      icon: 'minus',
      tone: 'danger',
      lines: removedMatches.map(formatMatch),
    },
    {
      title: formatCount(walkovers.length, 'walkover'),
      icon: 'flag',
      tone: 'warning',
      lines: walkovers.map(formatWalkover),
    },
    {
      title: `${formatMatchCount(restoredMatches)} restored`,
      icon: 'undo',
      tone: 'success',
      lines: restoredMatches.map(formatMatch),
    },
    {
      title: 'Who goes through',
      icon: 'bracket',
      tone: 'primary',
      lines: qualifierChanges.map(
        ({ qualifier, entryId, previousEntryId }) =>
          `${formatQualifier(qualifier)}: ${getName(entryId)}${previousEntryId ? ` (was ${getName(previousEntryId)})` : ''}`,
      ),
    },
  ];
}

function ChangeGroupView({ title, icon, tone, lines }: ChangeGroup): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <IconCircle icon={icon} tone={tone} size={32} />
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
          <Text key={index} color="neutral">
            {line}
          </Text>
        ))}
        {lines.length > MAX_LINE_COUNT && (
          <Text color="textSecondary">and {lines.length - MAX_LINE_COUNT} more</Text>
        )}
      </Column>
    </Row>
  );
}

/** What saving an edit would change. */
export function PreviewChanges(props: PreviewChangesProps): ReactElement {
  const { preview, view } = props;
  const groups = listGroups(props).filter((group) => group.lines.length > 0);
  return (
    <Column gap="lg">
      {groups.map((group) => (
        <ChangeGroupView key={group.icon} {...group} />
      ))}
      {groups.length === 0 && preview.pools.length > 0 && (
        <Text color="neutral">No match is added, removed or given as a walkover.</Text>
      )}
      {preview.slots.length > 0 && (
        <Column gap="sm">
          <Text variant="overline" color="textSecondary">
            Knockout after this change
          </Text>
          <FirstRoundSummary slots={preview.slots} entries={view.entries} />
        </Column>
      )}
    </Column>
  );
}
