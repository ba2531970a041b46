import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { useIsNarrow } from '@/theme';

export function DeskFooter({ tournamentId }: { tournamentId: string }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row>
      <Button
        variant="outline"
        icon={isNarrow ? undefined : 'accountAdd'}
        title="Desk entry"
        isFlexible
        onPress={() => router.push(`/tournaments/${tournamentId}/desk-entry`)}
      />
      <Button
        variant="outline"
        icon={isNarrow ? undefined : 'scan'}
        title="Scan check-in"
        isFlexible
        onPress={() => router.push(`/tournaments/${tournamentId}/scan`)}
      />
    </Row>
  );
}
