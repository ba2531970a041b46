import type { MatchStatus, Side } from '@shuttle-adda/domain';
import type { NamedEntry } from '@/api/schema';
import type { TagProps } from '@/components/tag';
import { formatEntryName } from '@/features/tournaments/named-entry-queries';
import type { MatchDetail } from './match-detail-queries';

const STATUS_TAGS: Record<MatchStatus, TagProps> = {
  scheduled: { text: 'Not started' },
  live: { text: 'Live', tone: 'danger', hasDot: true },
  pendingConfirm: { text: 'Awaiting confirmation', tone: 'warning' },
  done: { text: 'Finished', tone: 'success' },
  walkover: { text: 'Walkover', tone: 'warning' },
};

export function getStatusTag(status: MatchStatus, isCalled: boolean): TagProps {
  return status === 'scheduled' && isCalled
    ? { text: 'Called to court', tone: 'primary' }
    : STATUS_TAGS[status];
}

export function getSideEntry({ match, entries }: MatchDetail, side: Side): NamedEntry | undefined {
  return entries.get((side === 'A' ? match.entryA : match.entryB) ?? '');
}

export function getSideNames(detail: MatchDetail): Record<Side, string> {
  return {
    A: formatEntryName(getSideEntry(detail, 'A')),
    B: formatEntryName(getSideEntry(detail, 'B')),
  };
}
