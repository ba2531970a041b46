import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { DeskEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/platform/toast';
import { useSetPartner } from './entry-queries';
import { requiredPlayerSchema } from './player-draft';
import { PlayerField } from './player-field';

const partnerFormSchema = z.object({ partner: requiredPlayerSchema });

type PartneredEntry = Pick<DeskEntry, 'id' | 'name' | 'members'>;

export function getPartnerActionTitle({ members }: PartneredEntry): string {
  return members.length > 1 ? 'Change partner' : 'Add a partner';
}

interface PartnerSheetProps {
  tournamentId: string;
  entry: PartneredEntry;
  /** Given at the desk, where a partner is usually typed by name. */
  deskEntries?: DeskEntry[];
  onClose: () => void;
}

export function PartnerSheet({
  tournamentId,
  entry,
  deskEntries,
  onClose,
}: PartnerSheetProps): ReactElement {
  const setPartner = useSetPartner(tournamentId, entry.id);
  const form = useForm({
    resolver: zodResolver(partnerFormSchema),
    defaultValues: { partner: { kind: deskEntries ? 'typed' : 'account', text: '' } },
  });
  const savePartner = createSubmitHandler(form, async ({ partner }) => {
    await setPartner.mutateAsync(partner);
    showToast(partner.kind === 'account' ? 'Partner invited' : 'Partner saved');
    onClose();
  });
  return (
    <Sheet
      title={getPartnerActionTitle(entry)}
      subtitle={entry.name}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button title="Save partner" isLoading={setPartner.isPending} onPress={savePartner} />
      }
    >
      <PlayerField
        control={form.control}
        name="partner"
        subject="Partner"
        deskEntries={deskEntries}
      />
    </Sheet>
  );
}
