import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { DeskTaskScreen } from '../desk-task-screen';
import { DeskEntryForm } from './desk-entry-form';

const FORM_SKELETON = (
  <Skeleton>
    <SkeletonBlock width="20%" />
    <Row>
      <SkeletonBlock width="32%" height={36} shape="full" />
      <SkeletonBlock width="32%" height={36} shape="full" />
    </Row>
    <Card>
      <SkeletonBlock height={44} shape="full" />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={48} shape="field" />
    </Card>
  </Skeleton>
);

interface DeskEntryScreenProps {
  tournamentId: string;
  /** The category that starts selected. */
  categoryId?: string;
}

export function DeskEntryScreen({ tournamentId, categoryId }: DeskEntryScreenProps): ReactElement {
  return (
    <DeskTaskScreen tournamentId={tournamentId} title="Desk entry" skeleton={FORM_SKELETON}>
      {(tournament) => <DeskEntryForm tournament={tournament} initialCategoryId={categoryId} />}
    </DeskTaskScreen>
  );
}
