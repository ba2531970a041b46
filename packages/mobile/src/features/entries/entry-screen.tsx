import { isAwaitingPayment } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import type { Entry } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { MenuSheet } from '@/components/menu-sheet';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { CardsSkeleton } from '@/components/skeleton';
import { useEntry, useEntryCommand } from './entry-queries';
import { EntryHero, EntryPayment, EntryPlayers } from './entry-sections';
import { EntryStatusCard } from './entry-status-card';
import { PaymentForm } from './payment/payment-form';
import { useEntryActions } from './use-entry-actions';

const SCREEN_FRAME = { parentHref: '/me/entries', width: 'form' } as const;

function needsSubmission({ status, actions }: Entry): boolean {
  return actions.includes('submit') && isAwaitingPayment(status);
}

function EntryMenuButton({ entry }: { entry: Entry }): ReactElement {
  const { items, sheet } = useEntryActions(entry);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="moreVertical" label="Entry options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={`Entry #${entry.number}`}
          subtitle={entry.name}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
      {sheet}
    </>
  );
}

function EntryOverview({
  entry,
  onRefresh,
}: {
  entry: Entry;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { items, sheet, leaveEntry } = useEntryActions(entry);
  const { mutate: sendCommand, isPending } = useEntryCommand(entry);
  const invitationButtons = entry.actions.includes('accept') && (
    <Row>
      <Button variant="tonal" title="Decline" isFlexible onPress={leaveEntry} />
      <Button
        icon="check"
        title="Accept"
        isFlexible
        isLoading={isPending}
        onPress={() => sendCommand('accept')}
      />
    </Row>
  );
  const resubmitButton = needsSubmission(entry) && (
    <Button title="Resubmit entry" isLoading={isPending} onPress={() => sendCommand('resubmit')} />
  );
  return (
    <Screen
      {...SCREEN_FRAME}
      title={entry.viewerRole ? 'Your entry' : 'Entry'}
      subtitle={`#${entry.number} · ${entry.category.name}`}
      onRefresh={onRefresh}
      footer={invitationButtons || resubmitButton}
    >
      <EntryHero entry={entry} />
      <EntryStatusCard entry={entry} />
      <EntryPlayers entry={entry} />
      <EntryPayment entry={entry} />
      {items.length > 0 && (
        <ListGroup>
          {items.map((item) => (
            <ListRow key={item.title} {...item} />
          ))}
        </ListGroup>
      )}
      {sheet}
    </Screen>
  );
}

/** An entry that awaits its payment opens as the payment form, so the flow resumes from anywhere. */
export function EntryScreen({ entryId }: { entryId: string }): ReactElement {
  const query = useEntry(entryId);
  const entry = useIsSignedIn() && hasUsableData(query) ? query.data : undefined;
  if (!entry) {
    return (
      <Screen {...SCREEN_FRAME} title="Entry">
        <SignInGate message="An entry is shown to its players and its organiser.">
          <MissingDataState query={query} skeleton={<CardsSkeleton count={2} heroHeight={96} />} />
        </SignInGate>
      </Screen>
    );
  }
  return needsSubmission(entry) && entry.feePaise > 0 ? (
    <PaymentForm entry={entry} actions={<EntryMenuButton entry={entry} />} />
  ) : (
    <EntryOverview entry={entry} onRefresh={query.refetch} />
  );
}
