import type { ReactElement } from 'react';
import { Column } from '../layout';
import { Skeleton, SkeletonBlock } from '../skeleton';

export function FormSkeleton({ fieldCount }: { fieldCount: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width={index % 2 ? 112 : 72} />
          <SkeletonBlock height={48} shape="field" />
        </Column>
      ))}
    </Skeleton>
  );
}
