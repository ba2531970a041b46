import type { ReactElement } from 'react';
import { DeskTaskScreen } from '../desk-task-screen';
import { DeskEntryForm } from './desk-entry-form';

export function DeskEntryScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  return (
    <DeskTaskScreen tournamentId={tournamentId} title="Desk entry">
      {(tournament) => <DeskEntryForm tournament={tournament} />}
    </DeskTaskScreen>
  );
}
