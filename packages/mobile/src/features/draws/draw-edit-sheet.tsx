import type { ReactElement } from 'react';
import { ApiError, getErrorMessage, NetworkError } from '@/api/errors';
import type { QueryView } from '@/api/query-view';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { RowsSkeleton } from '@/components/skeleton';
import { playSuccessHaptic } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { useDrawPreview, useEditDraw, type CategoryScope } from './draw-queries';
import { getEditLabels, type PreviewedEdit } from './edit-labels';
import { PreviewChanges } from './preview-changes';
import { useDrawView } from './use-draw-view';

interface DrawEditSheetProps extends CategoryScope {
  edit: PreviewedEdit;
  onClose: () => void;
  /** Returns to the selection that the edit came from, instead of dropping it. */
  onBack?: () => void;
}

function getLoadError({ isPaused, error }: QueryView<unknown>): Error | null {
  return isPaused ? new NetworkError() : error;
}

/** Shows what `edit` would change, or why it is refused, and saves it on request. */
export function DrawEditSheet({
  edit,
  onClose,
  onBack,
  ...scope
}: DrawEditSheetProps): ReactElement {
  const viewQuery = useDrawView(scope);
  const editDraw = useEditDraw(scope);
  // The save's own live event can arrive before its response, and must not start another preview.
  const isSaving = editDraw.isPending || editDraw.isSuccess;
  const previewQuery = useDrawPreview(
    scope,
    edit,
    isSaving ? undefined : viewQuery.data?.draw.version,
  );
  const view = viewQuery.data;
  const preview = previewQuery.data;
  const labels = view && getEditLabels(edit, view);
  const error = previewQuery.error ?? (view ? null : getLoadError(viewQuery));
  const isRefused = error instanceof ApiError && error.status < 500;
  const canSave = labels && preview && !error;

  function saveEdit(version: number, successMessage: string): void {
    editDraw.mutate(
      { version, edit },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showToast(successMessage);
          onClose();
        },
      },
    );
  }

  const closeTitle = isRefused ? 'OK' : 'Cancel';
  const footer = (
    <Row>
      <Button
        isFlexible
        variant="tonal"
        title={onBack ? 'Go back' : closeTitle}
        onPress={onBack ?? onClose}
      />
      {error && !isRefused && (
        <Button
          isFlexible
          title="Retry"
          onPress={() => void Promise.all([previewQuery.refetch(), viewQuery.refetch()])}
        />
      )}
      {canSave && (
        <Button
          isFlexible
          variant={edit.type === 'withdraw' ? 'danger' : 'filled'}
          title={labels.action}
          isLoading={editDraw.isPending}
          onPress={() => saveEdit(preview.version, labels.success)}
        />
      )}
    </Row>
  );

  return (
    <Sheet
      title={labels?.title ?? 'Change the draw'}
      subtitle="Nothing changes until you save"
      onClose={onClose}
      footer={footer}
    >
      {error && <Notice tone="danger" icon="alert" text={getErrorMessage(error)} />}
      {!error && !canSave && <RowsSkeleton count={3} />}
      {view && canSave && (
        <PreviewChanges preview={preview} view={view} isNewDraw={edit.type === 'generate'} />
      )}
      {canSave && labels.note !== undefined && <Notice text={labels.note} />}
    </Sheet>
  );
}
