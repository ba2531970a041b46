import type { ReactElement } from 'react';
import type { CategoryDraw } from '@/api/schema';
import { Button } from '@/components/button';
import { showToast } from '@/platform/toast';
import { useEditDraw } from '../draw-queries';

export function LockButton({ draw }: { draw: CategoryDraw }): ReactElement {
  const editDraw = useEditDraw(draw);
  const type = draw.isLocked ? 'unlock' : 'lock';
  return (
    <Button
      variant={draw.isLocked ? 'outline' : 'filled'}
      icon={type}
      title={draw.isLocked ? 'Unlock draw' : 'Lock draw'}
      isLoading={editDraw.isPending}
      onPress={() =>
        editDraw.mutate(
          { version: draw.version, edit: { type } },
          { onSuccess: ({ isLocked }) => showToast(isLocked ? 'Draw locked' : 'Draw unlocked') },
        )
      }
    />
  );
}
