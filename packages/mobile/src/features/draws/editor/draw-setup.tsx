import { countPools, formatCount, MIN_DRAW_ENTRIES } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Category, NamedEntry } from '@/api/schema';
import { Notice } from '@/components/notice';
import { ScrollBody } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { IncompletePairsNotice } from '../incomplete-pairs-notice';

interface DrawSetupProps {
  category: Category;
  entryCount: number;
  incompletePairs: NamedEntry[];
}

function describeDraw({ format, poolSize }: Category, entryCount: number): string {
  const structure =
    format === 'knockout'
      ? 'A straight knockout'
      : `${formatCount(countPools(entryCount, poolSize), 'pool')}, then a knockout`;
  return `${structure}. Entries are placed by your seeds, then by ranking points, then by lot.`;
}

/** The editor's body before the draw is made. */
export function DrawSetup({ category, entryCount, incompletePairs }: DrawSetupProps): ReactElement {
  return (
    <ScrollBody>
      {entryCount >= MIN_DRAW_ENTRIES ? (
        <StateMessage
          icon="shuffle"
          title={`${entryCount} entries are ready`}
          message={describeDraw(category, entryCount)}
        />
      ) : (
        <StateMessage
          icon="accounts"
          title="Not enough entries yet"
          message="A draw needs two approved entries. Approve payments or add entries at the desk."
        />
      )}
      {category.submittedCount > 0 && (
        <Notice
          tone="warning"
          icon="receipt"
          text={`${formatCount(category.submittedCount, 'payment is', 'payments are')} waiting for review. Only approved entries are drawn.`}
        />
      )}
      <IncompletePairsNotice pairs={incompletePairs} />
    </ScrollBody>
  );
}
