import type { EntryStatus } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '@/api/schema';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Column } from '@/components/layout';
import { QrCode } from '@/components/qr-code';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { spacing } from '@/theme';
import { getOwnEntryTag } from './entry-labels';

const PASS_SIZE = 184;

interface StatusDetail {
  icon: IconName;
  message: string;
}

const STATUS_DETAILS: Record<EntryStatus, StatusDetail> = {
  pending: { icon: 'rupee', message: 'The fee for this entry has not been paid.' },
  submitted: {
    icon: 'clock',
    message:
      'The organiser will review it. The place is confirmed once it is approved, and the pass then appears here.',
  },
  approved: { icon: 'checkCircleOutline', message: 'The place is confirmed.' },
  rejected: { icon: 'error', message: 'The player who made this entry can send it again.' },
  withdrawn: { icon: 'closeCircle', message: 'This entry is out of the tournament.' },
};

function getStatusDetail({ status, tournament, actions, payment, noShow }: Entry): StatusDetail {
  if (tournament.status === 'cancelled')
    return { icon: 'block', message: 'The organiser cancelled this tournament.' };
  if (actions.includes('accept')) {
    return {
      icon: 'accountAdd',
      message:
        'You were added to this entry. Accepting shows your profile to the organiser, and gives you the pass once it is approved.',
    };
  }
  if (tournament.status === 'finished' && status !== 'withdrawn')
    return { icon: 'flag', message: 'This tournament has finished.' };
  if (status === 'approved' && noShow)
    return { icon: 'accountOff', message: 'If you are at the hall, ask at the organiser’s desk.' };
  if (status === 'rejected' && payment?.rejectReason)
    return { icon: 'error', message: payment.rejectReason };
  return STATUS_DETAILS[status];
}

/** The entry's status, or its QR pass while that is of use. */
export function EntryStatusCard({ entry }: { entry: Entry }): ReactElement {
  const tag = getOwnEntryTag(entry);
  if (entry.passText && !entry.noShow) {
    return (
      <Card style={styles.card}>
        <Tag {...tag} icon="check" />
        <QrCode
          value={entry.passText}
          label={`Check-in pass for entry ${entry.number}`}
          size={PASS_SIZE}
        />
        <Column gap="none" align="center">
          <Text variant="heading" isTabular>
            Entry #{entry.number}
          </Text>
          <Text color="textSecondary" align="center">
            {entry.checkedIn
              ? 'You are checked in. Have a good game!'
              : 'Show this pass at the desk. It works offline.'}
          </Text>
        </Column>
      </Card>
    );
  }
  const { icon, message } = getStatusDetail(entry);
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tag.tone ?? 'neutral'} size={64} />
      <Column gap="xs" align="center" aria-live="polite">
        <Text variant="heading" role="heading" align="center">
          {tag.text}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: spacing.xl } });
