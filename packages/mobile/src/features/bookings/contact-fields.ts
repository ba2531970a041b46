import { MAX_NAME_LENGTH, parsePhoneNumber, PHONE_NUMBER_MESSAGE } from '@shuttle-adda/domain';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { createTextSchema } from '@/components/form/field-schemas';

export const contactSchema = z.object({
  contactName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  contactPhone: z
    .string()
    .trim()
    .refine((text) => text === '' || parsePhoneNumber(text) !== null, PHONE_NUMBER_MESSAGE)
    .transform((text) => parsePhoneNumber(text) ?? ''),
});
export type Contact = z.infer<typeof contactSchema>;

type ContactField<Name> = TextInputProps & { name: Name; label: string };

export const NAME_FIELD: ContactField<'contactName'> = {
  name: 'contactName',
  label: 'Name',
  autoCapitalize: 'words',
};

export const PHONE_FIELD: ContactField<'contactPhone'> = {
  name: 'contactPhone',
  label: 'Mobile number (optional)',
  inputMode: 'tel',
};
