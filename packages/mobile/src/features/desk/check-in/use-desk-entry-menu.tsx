import { formatRupees } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { DeskEntry } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';
import { MenuSheet, type MenuItem } from '@/components/menu-sheet';
import { DrawEditSheet } from '@/features/draws/draw-edit-sheet';
import { confirmWithdrawal } from '@/features/entries/entry-confirmations';
import { getPartnerActionTitle, PartnerSheet } from '@/features/entries/partner-sheet';
import { useDeskCommand, useSetCheckedIn } from '../desk-queries';
import { canCheckIn } from './check-in-filters';
import { PlaceholderSheet, type Placeholder } from './placeholder-sheet';

/** A change that goes through the draw, which previews the walkovers that follow from it. */
interface AbsenceEdit {
  type: 'markNoShow' | 'reinstate' | 'withdraw';
  entry: DeskEntry;
}

interface DeskEntryMenu {
  openMenu: (entry: DeskEntry) => void;
  /** Render it beside the list. */
  sheets: ReactElement;
}

/** Everything that the organiser can do with one entry of the check-in list. */
export function useDeskEntryMenu(tournamentId: string, entries: DeskEntry[]): DeskEntryMenu {
  const [menuEntry, setMenuEntry] = useState<DeskEntry | null>(null);
  const [entryToPartner, setEntryToPartner] = useState<DeskEntry | null>(null);
  const [placeholder, setPlaceholder] = useState<Placeholder | null>(null);
  const [absenceEdit, setAbsenceEdit] = useState<AbsenceEdit | null>(null);
  const { mutate: setCheckedIn } = useSetCheckedIn(tournamentId);
  const { mutate: sendCommand } = useDeskCommand(tournamentId);

  async function confirmCashPayment(entry: DeskEntry): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Received ${formatRupees(entry.feePaise)} in cash?`,
      message: `This approves the entry of ${entry.name}.`,
      confirmTitle: 'Approve entry',
    });
    if (isConfirmed) sendCommand({ entry, command: 'cash-payment' });
  }

  async function withdrawEntry(entry: DeskEntry): Promise<void> {
    if (entry.isDrawn) return setAbsenceEdit({ type: 'withdraw', entry });
    if (await confirmWithdrawal(entry)) sendCommand({ entry, command: 'withdraw' });
  }

  function listItems(entry: DeskEntry): (MenuItem | false)[] {
    const { id, status, actions } = entry;
    const placeholderItems = entry.members.map(
      ({ placeholderId, player }): MenuItem | false =>
        placeholderId !== null && {
          title: `Link or rename ${player.name}`,
          subtitle: 'An account earns ranking points',
          icon: 'link',
          onPress: () => setPlaceholder({ id: placeholderId, name: player.name }),
        },
    );
    return [
      entry.checkedIn && {
        title: 'Undo check-in',
        icon: 'undo',
        onPress: () => setCheckedIn({ entryIds: [id], checkedIn: false }),
      },
      canCheckIn(entry) &&
        !entry.needsPartner && {
          title: 'Mark as a no-show',
          icon: 'accountOff',
          onPress: () => setAbsenceEdit({ type: 'markNoShow', entry }),
        },
      entry.noShow && {
        title: 'Clear the no-show',
        icon: 'undo',
        onPress: () => setAbsenceEdit({ type: 'reinstate', entry }),
      },
      status === 'submitted' && {
        title: 'Review on the Payments tab',
        icon: 'rupee',
        onPress: () => router.setParams({ tab: 'payments' }),
      },
      status !== 'approved' &&
        entry.feePaise > 0 && {
          title: 'Paid in cash',
          icon: 'cash',
          onPress: () => confirmCashPayment(entry),
        },
      actions.includes('setPartner') && {
        title: getPartnerActionTitle(entry),
        icon: 'accountAdd',
        onPress: () => setEntryToPartner(entry),
      },
      ...placeholderItems,
      { title: 'View entry', icon: 'ticket', onPress: () => router.push(`/entries/${id}`) },
      actions.includes('withdraw') && {
        title: 'Withdraw entry',
        icon: 'closeCircle',
        isDestructive: true,
        onPress: () => withdrawEntry(entry),
      },
    ];
  }

  const sheets = (
    <>
      {menuEntry && (
        <MenuSheet
          title={menuEntry.name}
          subtitle={`#${menuEntry.number} · ${menuEntry.categoryName}`}
          items={listItems(menuEntry)}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {entryToPartner && (
        <PartnerSheet
          tournamentId={tournamentId}
          entry={entryToPartner}
          deskEntries={entries}
          onClose={() => setEntryToPartner(null)}
        />
      )}
      {placeholder && (
        <PlaceholderSheet
          tournamentId={tournamentId}
          placeholder={placeholder}
          onClose={() => setPlaceholder(null)}
        />
      )}
      {absenceEdit && (
        <DrawEditSheet
          tournamentId={tournamentId}
          categoryId={absenceEdit.entry.categoryId}
          edit={{ type: absenceEdit.type, entryId: absenceEdit.entry.id }}
          onClose={() => setAbsenceEdit(null)}
        />
      )}
    </>
  );
  return { openMenu: setMenuEntry, sheets };
}
