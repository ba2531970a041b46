import type { ReactElement } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { Tag } from '@/components/tag';
import { usePendingEventCount, useScoringStore } from './scoring-store';

export function SyncTag({ matchId }: { matchId: string }): ReactElement {
  const isOnline = useIsOnline();
  const pendingCount = usePendingEventCount(matchId);
  const hasSendFailed = useScoringStore((store) => store.hasSendFailed);
  const hasStorageFailed = useScoringStore((store) => store.hasStorageFailed);

  if (hasStorageFailed) return <Tag tone="danger" icon="alert" text="Phone storage full" />;
  if (!isOnline || (hasSendFailed && pendingCount > 0)) {
    const text = pendingCount > 0 ? `Offline · ${pendingCount} saved` : 'Offline';
    return <Tag tone="warning" icon="cloudOff" text={text} />;
  }
  // A single event in transit is normal, and changing the text for it would flicker on every tap.
  if (pendingCount > 1)
    return <Tag tone="blue" icon="cloudUpload" text={`Sending ${pendingCount}`} />;
  return (
    <Tag tone="success" icon={pendingCount > 0 ? 'cloudUpload' : 'cloudCheck'} text="Online" />
  );
}
