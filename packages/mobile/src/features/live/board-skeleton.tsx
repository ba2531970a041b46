import { SIDES } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { CardGrid } from './card-grid';

const COURT_COUNT = 4;

export function BoardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <CardGrid>
        {Array.from({ length: COURT_COUNT }, (_, index) => (
          <Card key={index}>
            <Row justify="space-between">
              <SkeletonBlock width="35%" height={18} />
              <SkeletonBlock width={64} height={22} />
            </Row>
            {SIDES.map((side) => (
              <Row key={side} justify="space-between">
                <SkeletonBlock width="50%" />
                <SkeletonBlock width={44} height={32} shape="field" />
              </Row>
            ))}
          </Card>
        ))}
      </CardGrid>
    </Skeleton>
  );
}
