import { useState, type ReactElement } from 'react';
import type { Entry } from '@/api/schema';
import type { MenuItem } from '@/components/menu-sheet';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';
import { confirmLeaving, confirmWithdrawal } from './entry-confirmations';
import { useEntryCommand } from './entry-queries';
import { getPartnerActionTitle, PartnerSheet } from './partner-sheet';

interface EntryActions {
  /** The changes that the viewer may make, as rows or menu items. */
  items: MenuItem[];
  leaveEntry: () => void;
  /** Render it beside the items. */
  sheet: ReactElement | false;
}

export function useEntryActions(entry: Entry): EntryActions {
  const { actions, tournament } = entry;
  const { mutate: sendCommand } = useEntryCommand(entry);
  const [isPartnerSheetOpen, setIsPartnerSheetOpen] = useState(false);

  async function withdrawEntry(): Promise<void> {
    if (!(await confirmWithdrawal(entry))) return;
    sendCommand('withdraw', { onSuccess: () => showToast('Entry withdrawn') });
  }

  async function leaveEntry(): Promise<void> {
    if (!(await confirmLeaving(entry))) return;
    const onSuccess = (): void => {
      showToast('You are off this entry');
      goBack('/me/entries');
    };
    sendCommand('decline', { onSuccess });
  }

  const items: (MenuItem | false)[] = [
    actions.includes('setPartner') && {
      title: getPartnerActionTitle(entry),
      icon: 'accountAdd',
      onPress: () => setIsPartnerSheetOpen(true),
    },
    actions.includes('leave') &&
      entry.viewerRole === 'partner' && {
        title: 'Leave this pair',
        icon: 'signOut',
        isDestructive: true,
        onPress: () => void leaveEntry(),
      },
    actions.includes('withdraw') && {
      title: 'Withdraw entry',
      icon: 'closeCircle',
      isDestructive: true,
      onPress: () => void withdrawEntry(),
    },
  ];
  return {
    items: items.filter((item) => item !== false),
    leaveEntry: () => void leaveEntry(),
    sheet: isPartnerSheetOpen && (
      <PartnerSheet
        tournamentId={tournament.id}
        entry={entry}
        onClose={() => setIsPartnerSheetOpen(false)}
      />
    ),
  };
}
