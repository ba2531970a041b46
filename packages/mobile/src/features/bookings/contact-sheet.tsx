import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/button';
import { FormTextField } from '@/components/form/text-field';
import { Sheet } from '@/components/sheet';
import { contactSchema, NAME_FIELD, PHONE_FIELD, type Contact } from './contact-fields';

interface ContactSheetProps {
  contact: Contact;
  onSave: (contact: Contact) => void;
  onClose: () => void;
}

export function ContactSheet({ contact, onSave, onClose }: ContactSheetProps): ReactElement {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: contact,
  });
  const submit = handleSubmit((values) => {
    onSave(values);
    onClose();
  });
  return (
    <Sheet
      title="Your contact details"
      subtitle="Only the venue sees them. We keep them for next time."
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button title="Done" onPress={submit} />}
    >
      <FormTextField
        control={control}
        {...NAME_FIELD}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('contactPhone')}
      />
      <FormTextField
        control={control}
        {...PHONE_FIELD}
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
