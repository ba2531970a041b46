import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout';
import { QrCode } from '@/components/qr-code';
import { formatPairing, formatQueuedMatch, formatStage } from '@/features/schedule/match-labels';
import { listAnnouncedMatches, type TournamentDay } from '@/features/schedule/tournament-day';
import { usePublicLink } from '@/features/sharing/share-button';
import { spacing } from '@/theme';
import { findIdleMessage } from '../idle-message';
import { BASE_PANEL, type DisplayLayout } from './display-layout';
import { DisplayText } from './display-text';

const QR_CODE_SIZE = 96;
const MATCH_COUNTS = { landscape: 5, portrait: 2 };

/** The upcoming matches and the QR code to Live. */
export function DisplayPanel({
  day,
  layout: { isLandscape, scale },
}: {
  day: TournamentDay;
  layout: DisplayLayout;
}): ReactElement {
  const { tournament, entries } = day;
  const liveUrl = usePublicLink(`/live?tournamentId=${tournament.id}`);
  const upcomingMatches = listAnnouncedMatches(day).slice(
    0,
    MATCH_COUNTS[isLandscape ? 'landscape' : 'portrait'],
  );
  const hasMatchesToPlay = findIdleMessage(day) === null;
  const gap = { gap: spacing.sm * scale };
  return (
    <Column
      style={[
        gap,
        isLandscape ? { width: BASE_PANEL.width * scale } : { height: BASE_PANEL.height * scale },
      ]}
    >
      <Column isFlexible style={[gap, { overflow: 'hidden' }]}>
        {hasMatchesToPlay && (
          <DisplayText variant="cardTitle" scale={scale} color="gold">
            Coming up
          </DisplayText>
        )}
        {upcomingMatches.map(({ fixture, queued }) => (
          <Column key={fixture.id} gap="none">
            <DisplayText variant="cardTitle" scale={scale} numberOfLines={isLandscape ? 2 : 1}>
              {formatPairing(fixture, entries)}
            </DisplayText>
            <DisplayText variant="label" scale={scale} color="onCourtSecondary">
              {(queued && formatQueuedMatch(queued, tournament)) ||
                formatStage(fixture, tournament.categories)}
            </DisplayText>
          </Column>
        ))}
        {hasMatchesToPlay && upcomingMatches.length === 0 && (
          <DisplayText variant="bodyLarge" scale={scale} color="onCourtSecondary">
            No match is waiting
          </DisplayText>
        )}
      </Column>
      <Row style={gap}>
        <QrCode value={liveUrl} label="QR code for the live scores" size={QR_CODE_SIZE * scale} />
        <DisplayText variant="bodyStrong" scale={scale} numberOfLines={3}>
          {hasMatchesToPlay
            ? 'Scan for live scores and your next match'
            : 'Scan for this tournament'}
        </DisplayText>
      </Row>
    </Column>
  );
}
