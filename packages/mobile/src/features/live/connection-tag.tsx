import type { ReactElement } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { Tag } from '@/components/tag';
import { useIsLiveConnected } from '@/features/live-updates/live-subscriptions';

export function ConnectionTag({ tournamentId }: { tournamentId: string }): ReactElement {
  const isConnected = useIsLiveConnected(tournamentId);
  if (!useIsOnline()) return <Tag text="Offline" icon="cloudOff" />;
  return (
    <Tag
      text={isConnected ? 'Connected' : 'Connecting'}
      tone={isConnected ? 'success' : 'warning'}
      hasDot
    />
  );
}
