import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/icon-button';
import { ConnectionTag } from './connection-tag';

/** The header actions of a tournament's live scores. */
export function LiveActions({ tournamentId }: { tournamentId: string }): ReactElement {
  return (
    <>
      <ConnectionTag tournamentId={tournamentId} />
      <IconButton
        icon="television"
        label="Open the hall display"
        onPress={() => router.push(`/tournaments/${tournamentId}/display`)}
      />
    </>
  );
}
