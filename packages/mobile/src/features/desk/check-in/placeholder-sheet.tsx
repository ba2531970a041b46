import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { createTextSchema } from '@/components/form/field-schemas';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/platform/toast';
import { useLinkPlaceholder, useRenamePlaceholder } from '../desk-queries';

const placeholderFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  username: createTextSchema(MAX_NAME_LENGTH),
});

export interface Placeholder {
  id: string;
  name: string;
}

interface PlaceholderSheetProps {
  tournamentId: string;
  placeholder: Placeholder;
  onClose: () => void;
}

/** Links a player who was entered by name to an account, or corrects the name. */
export function PlaceholderSheet({
  tournamentId,
  placeholder,
  onClose,
}: PlaceholderSheetProps): ReactElement {
  const link = useLinkPlaceholder(tournamentId, placeholder.id);
  const rename = useRenamePlaceholder(tournamentId, placeholder.id);
  const form = useForm({
    resolver: zodResolver(placeholderFormSchema),
    defaultValues: { name: placeholder.name, username: '' },
  });
  const savePlayer = createSubmitHandler(form, async ({ name, username }) => {
    if (name !== placeholder.name) await rename.mutateAsync(name);
    if (username !== '') await link.mutateAsync(username);
    showToast(username === '' ? 'Name saved' : 'Invitation sent');
    onClose();
  });
  return (
    <Sheet
      title={placeholder.name}
      subtitle="Applies to all of this player’s entries."
      onClose={onClose}
      footer={
        <Button
          title="Save player"
          isLoading={link.isPending || rename.isPending}
          onPress={savePlayer}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="username"
        label="Username (optional)"
        hint="Link an account before the tournament finishes, and the player earns ranking points. They are asked to accept."
        {...IDENTIFIER_INPUT}
      />
    </Sheet>
  );
}
