import { formatCount } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { NamedEntry } from '@/api/schema';
import { Notice } from '@/components/notice';

export function IncompletePairsNotice({ pairs }: { pairs: NamedEntry[] }): ReactElement | null {
  if (pairs.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert"
      title={`${formatCount(pairs.length, 'entry has', 'entries have')} no partner`}
      text={`Out of the draw until a partner is added: ${pairs.map((pair) => pair.name).join(', ')}.`}
    />
  );
}
