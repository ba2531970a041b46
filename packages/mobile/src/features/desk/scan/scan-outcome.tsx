import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage, NetworkError } from '@/api/errors';
import type { PassScanResult } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Column, Divider, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { canCheckIn } from '../check-in/check-in-filters';
import { useSetCheckedIn } from '../desk-queries';

function ScannedEntry({
  tournamentId,
  result,
}: {
  tournamentId: string;
  result: PassScanResult;
}): ReactElement {
  const { entry, wasCheckedIn } = result;
  const checkIn = useSetCheckedIn(tournamentId);
  const relatedEntries = result.relatedEntries.filter(canCheckIn);
  const tone = wasCheckedIn ? 'warning' : 'success';
  return (
    <Card>
      <Row gap="md" role="alert">
        <IconCircle icon={wasCheckedIn ? 'history' : 'check'} tone={tone} size={52} />
        <Column gap="none" isFlexible>
          <Text variant="overline" color={tone}>
            {wasCheckedIn ? 'Already checked in' : 'Checked in'}
          </Text>
          <Text variant="heading">{entry.name}</Text>
          <Text variant="caption" color="textSecondary">
            #{entry.number} · {entry.categoryName}
          </Text>
        </Column>
      </Row>
      {relatedEntries.length > 0 && (
        <>
          <Divider />
          {relatedEntries.map(({ id, name, categoryName }) => (
            <Text key={id} color="textSecondary">
              Also in {categoryName}: {name}
            </Text>
          ))}
          {checkIn.isSuccess ? (
            <Notice tone="success" icon="check" text="Checked in too." />
          ) : (
            <Button
              title={relatedEntries.length === 1 ? 'Check in this too' : 'Check in these too'}
              isCompact
              isLoading={checkIn.isPending}
              onPress={() =>
                checkIn.mutate({ entryIds: relatedEntries.map(({ id }) => id), checkedIn: true })
              }
            />
          )}
        </>
      )}
    </Card>
  );
}

interface ScanOutcomeProps {
  tournamentId: string;
  scan: UseMutationResult<PassScanResult, Error, string>;
  onRetry: (text: string) => void;
}

export function ScanOutcome({ tournamentId, scan, onRetry }: ScanOutcomeProps): ReactElement {
  if (scan.isSuccess)
    return <ScannedEntry key={scan.data.entry.id} tournamentId={tournamentId} result={scan.data} />;
  if (scan.isError) {
    const retryButton = scan.error instanceof NetworkError && (
      <Button variant="text" title="Retry" isCompact onPress={() => onRetry(scan.variables)} />
    );
    return (
      <Notice
        tone="danger"
        icon="error"
        title="Not checked in"
        text={getErrorMessage(scan.error)}
        action={retryButton}
      />
    );
  }
  return (
    <Notice
      icon={scan.isPending ? 'clock' : 'scan'}
      text={
        scan.isPending
          ? 'Checking the pass…'
          : 'Point the camera at a player’s pass. It is on their entry, under Me.'
      }
    />
  );
}
