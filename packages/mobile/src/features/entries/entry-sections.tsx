import { formatDateRange } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Entry, EntryMember } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Column, Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatFee } from '@/features/tournaments/tournament-labels';
import {
  formatPaymentClaim,
  formatRefundState,
  formatTxnRef,
  PAYMENT_METHOD_LABELS,
} from './entry-labels';
import { ScreenshotThumbnail } from './screenshot/screenshot-thumbnail';

export function EntryHero({ entry: { tournament, category } }: { entry: Entry }): ReactElement {
  return (
    <HeroCard
      label={`Open ${tournament.name}`}
      onPress={() => router.push(`/tournaments/${tournament.id}`)}
    >
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="overline" color="onHeroSecondary">
            {category.name}
          </Text>
          <Text variant="heading" color="onHero">
            {tournament.name}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {formatDateRange(tournament.startDate, tournament.endDate)} · {tournament.venueName}
          </Text>
        </Column>
        <Icon name="chevronRight" color="onHero" />
      </Row>
    </HeroCard>
  );
}

function describeMember({ player, state }: EntryMember): string | undefined {
  if (player.isViewer) return 'You';
  if (state === 'withoutAccount') return 'No account';
  return player.username ? `@${player.username}` : undefined;
}

export function EntryPlayers({ entry }: { entry: Entry }): ReactElement {
  const needsPartner = entry.members.length === 1 && entry.actions.includes('setPartner');
  return (
    <Section title={entry.category.type === 'doubles' ? 'Players' : 'Player'}>
      <ListGroup>
        {entry.members.map((member, position) => (
          <ListRow
            key={position}
            leading={<Avatar player={member.player} />}
            title={member.player.name}
            subtitle={describeMember(member)}
            trailing={member.state === 'invited' && <Tag text="Invited" tone="info" />}
          />
        ))}
      </ListGroup>
      {needsPartner && (
        <Notice
          tone="warning"
          icon="alert"
          text="A pair without a partner stays out of the draw."
        />
      )}
    </Section>
  );
}

export function EntryPayment({ entry }: { entry: Entry }): ReactElement | null {
  const { payment, feePaise } = entry;
  if (!payment?.submittedAt || feePaise === 0) return null;
  const refundText = formatRefundState(entry);
  const isCash = payment.paymentMethod === 'cash';
  return (
    <Section title="Payment">
      <Card>
        <Row gap="md">
          {payment.screenshotUrl && !isCash ? (
            <ScreenshotThumbnail
              path={payment.screenshotUrl}
              title={entry.name}
              subtitle={formatPaymentClaim(feePaise, payment.txnRef)}
            />
          ) : (
            <IconCircle icon="cash" />
          )}
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">
              {payment.paymentMethod
                ? `${PAYMENT_METHOD_LABELS[payment.paymentMethod]} received`
                : 'Screenshot sent'}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isCash ? 'Paid at the desk' : formatTxnRef(payment.txnRef)}
            </Text>
          </Column>
          <Text variant="heading" isTabular>
            {formatFee(feePaise)}
          </Text>
        </Row>
        {refundText !== null && <Notice tone="blue" icon="refund" text={refundText} />}
      </Card>
    </Section>
  );
}
