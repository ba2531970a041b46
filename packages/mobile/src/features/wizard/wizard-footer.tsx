import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import type { Wizard } from './use-wizard';

/** A published tournament can be saved from any step, since most edits change one value. */
export function WizardFooter({ wizard }: { wizard: Wizard }): ReactElement {
  const { step, isDraft, isSaving, submitStep, submitAll } = wizard;
  const isLastStep = step === 'Review';
  if (isDraft) {
    return (
      <Button
        title={isLastStep ? 'Publish' : 'Next'}
        isLoading={isSaving}
        onPress={isLastStep ? submitAll : submitStep}
      />
    );
  }
  return (
    <Row>
      {!isLastStep && (
        <Button
          variant="outline"
          title="Next"
          isFlexible
          isDisabled={isSaving}
          onPress={submitStep}
        />
      )}
      <Button title="Save changes" isFlexible isLoading={isSaving} onPress={submitAll} />
    </Row>
  );
}
