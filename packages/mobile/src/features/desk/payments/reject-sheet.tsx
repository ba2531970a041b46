import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REASON_LENGTH } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { DeskEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { createTextSchema } from '@/components/form/field-schemas';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField } from '@/components/form/text-field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { useReviewEntry } from '../desk-queries';

const COMMON_REASONS = [
  'Payment not received',
  'Wrong amount',
  'Screenshot is unclear',
  'Already used for another entry',
];

const rejectionSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH).min(1, 'Tell the player what to fix.'),
});

interface RejectSheetProps {
  tournamentId: string;
  entry: DeskEntry;
  onClose: () => void;
}

export function RejectSheet({ tournamentId, entry, onClose }: RejectSheetProps): ReactElement {
  const review = useReviewEntry(tournamentId);
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const rejectEntry = createSubmitHandler(form, async ({ reason }) => {
    await review.mutateAsync({ id: entry.id, review: { decision: 'reject', reason } });
    onClose();
  });
  return (
    <Sheet
      title="Reject this entry"
      subtitle={`${entry.name} · ${entry.categoryName}`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          title="Reject entry"
          isLoading={review.isPending}
          onPress={rejectEntry}
        />
      }
    >
      {entry.feePaise > 0 && (
        <Row isWrapping>
          {COMMON_REASONS.map((reason) => (
            <Chip
              key={reason}
              kind="button"
              title={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The player sees this, and can resubmit."
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}
