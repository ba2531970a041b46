import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';

export interface ReviewButtonsProps {
  name: string;
  isCategoryFull: boolean;
  isApproving?: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function ReviewButtons(props: ReviewButtonsProps): ReactElement {
  return (
    <Row>
      <Button
        variant="tonal"
        title="Reject"
        label={`Reject ${props.name}`}
        isCompact
        isFlexible
        isDisabled={props.isApproving}
        onPress={props.onReject}
      />
      <Button
        icon="check"
        title="Approve"
        label={`Approve ${props.name}`}
        isCompact
        isFlexible
        isDisabled={props.isCategoryFull}
        isLoading={props.isApproving}
        onPress={props.onApprove}
      />
    </Row>
  );
}
