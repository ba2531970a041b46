import { zodResolver } from '@hookform/resolvers/zod';
import { hasTournamentEnded } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { StaffMember, Tournament } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirmAction } from '@/components/confirm-dialog';
import { usernameSchema } from '@/components/form/field-schemas';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import { IconButton } from '@/components/icon-button';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { ScrollBody } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { showToast } from '@/platform/toast';
import { formatStaffName, useAddScorer, useRemoveScorer, useStaff } from './staff-queries';

const scorerSchema = z.object({ username: usernameSchema });

function AddScorerCard({ tournamentId }: { tournamentId: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(scorerSchema), defaultValues: { username: '' } });
  const addScorer = useAddScorer(tournamentId);
  const submit = createSubmitHandler(form, async (body) => {
    await addScorer.mutateAsync(body);
    form.reset();
    showToast('Scorer added');
  });
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="username"
        label="Scorer’s username"
        hint="They find it under their name on the Me tab."
        returnKeyType="done"
        onSubmitEditing={submit}
        {...IDENTIFIER_INPUT}
      />
      <Button
        title="Add scorer"
        icon="accountAdd"
        isLoading={addScorer.isPending}
        onPress={submit}
      />
    </Card>
  );
}

function StaffRow({
  tournament,
  member,
}: {
  tournament: Tournament;
  member: StaffMember;
}): ReactElement {
  const removeScorer = useRemoveScorer(tournament.id);
  const name = formatStaffName(member);
  const courtNames = tournament.courts
    .filter((court) => court.staffId === member.id)
    .map((court) => court.name);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: 'They can no longer score, and their courts and matches go back to you.',
      confirmTitle: 'Remove scorer',
      isDestructive: true,
    });
    if (isConfirmed) removeScorer.mutate(member.id);
  }

  return (
    <ListRow
      leading={<Avatar player={member.player} />}
      title={name}
      subtitle={courtNames.join(', ') || 'No court yet. Assign one on the Courts tab.'}
      trailing={
        !hasTournamentEnded(tournament.status) && (
          <IconButton
            icon="delete"
            label={`Remove ${name}`}
            onPress={() => void confirmRemoval()}
          />
        )
      }
    />
  );
}

export function StaffTab({ tournament }: { tournament: Tournament }): ReactElement {
  const staffQuery = useStaff(tournament.id);
  return (
    <ScrollBody onRefresh={staffQuery.refetch}>
      {!hasTournamentEnded(tournament.status) && <AddScorerCard tournamentId={tournament.id} />}
      <QueryState query={staffQuery} skeleton={<RowsSkeleton count={2} />}>
        {(staff) =>
          staff.length === 0 ? (
            <StateMessage
              icon="whistle"
              title="No scorers"
              message="You can score every match yourself, or add helpers to score on their own phones."
            />
          ) : (
            <ListGroup>
              {staff.map((member) => (
                <StaffRow key={member.id} tournament={tournament} member={member} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </ScrollBody>
  );
}
