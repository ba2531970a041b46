import type { ReactElement } from 'react';
import { DeskEntryForm } from './desk-entry-form';
import { DeskTaskScreen } from './desk-task-screen';

export function DeskEntryScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  return (
    <DeskTaskScreen tournamentId={tournamentId} title="Desk entry">
      {(tournament) => <DeskEntryForm tournament={tournament} />}
    </DeskTaskScreen>
  );
}
