import type { QueueSnapshot } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '@/api/connectivity';
import { Tag, type TagProps } from '@/components/tag';
import { countPendingEvents, useScoringStore } from './scoring-store';

function getSyncTag(queue: QueueSnapshot, matchId: string, isOnline: boolean): TagProps {
  const pendingCount = countPendingEvents(queue, matchId);
  if (queue.hasStorageFailed) return { tone: 'danger', icon: 'alert', text: 'Phone storage full' };
  if (!isOnline || (queue.hasSendFailed && pendingCount > 0)) {
    const text = pendingCount > 0 ? `Offline · ${pendingCount} saved` : 'Offline';
    return { tone: 'warning', icon: 'cloudOff', text };
  }
  // A single event in transit is normal, and showing it would flicker on every tap.
  return pendingCount > 1
    ? { tone: 'blue', icon: 'cloudUpload', text: `Sending ${pendingCount}` }
    : { tone: 'success', icon: 'cloudCheck', text: 'Online' };
}

export function SyncTag({ matchId }: { matchId: string }): ReactElement {
  const isOnline = useIsOnline();
  const tag = useScoringStore(useShallow((store) => getSyncTag(store, matchId, isOnline)));
  return <Tag {...tag} />;
}
