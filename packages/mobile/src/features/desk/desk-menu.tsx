import { hasTournamentEnded } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Tournament } from '@/api/schema';
import { IconButton } from '@/components/icon-button';
import { MenuSheet, type MenuItem } from '@/components/menu-sheet';
import { useColors } from '@/theme';
import { useExportCsv, usePrintSheet } from './export-queries';
import { useStatusActions } from './use-status-actions';

export function DeskMenu({ tournament }: { tournament: Tournament }): ReactElement {
  const { id, name, status, categories } = tournament;
  const [openMenu, setOpenMenu] = useState<'main' | 'exports' | null>(null);
  const colors = useColors();
  const statusActions = useStatusActions(tournament);
  const printSheet = usePrintSheet(id);
  const exportCsv = useExportCsv(tournament);
  const drawnCategories = categories.filter((category) => category.isDrawn);
  const hasDraw = drawnCategories.length > 0;

  const mainItems: (MenuItem | false)[] = [
    {
      title: 'Players’ page',
      subtitle: 'What everyone sees, with the link to share',
      icon: 'eye',
      onPress: () => router.push(`/tournaments/${id}`),
    },
    !hasTournamentEnded(status) && {
      title: 'Edit tournament',
      icon: 'edit',
      onPress: () => router.push(`/tournaments/${id}/edit`),
    },
    hasDraw && {
      title: 'Hall display',
      subtitle: 'For a TV',
      icon: 'television',
      onPress: () => router.push(`/tournaments/${id}/display`),
    },
    { title: 'Print or export', icon: 'print', onPress: () => setOpenMenu('exports') },
    ...statusActions,
  ];
  const exportItems: (MenuItem | false)[] = [
    drawnCategories.some((category) => category.format === 'groupsKnockout') && {
      title: 'Print pools',
      icon: 'table',
      onPress: () => printSheet.mutate('pools'),
    },
    hasDraw && {
      title: 'Print brackets',
      icon: 'bracket',
      onPress: () => printSheet.mutate('brackets'),
    },
    hasDraw && {
      title: 'Print order of play',
      icon: 'list',
      onPress: () => printSheet.mutate('order-of-play'),
    },
    {
      title: 'Export entries',
      subtitle: 'CSV for Excel',
      icon: 'download',
      onPress: () => exportCsv.mutate('entries'),
    },
    hasDraw && {
      title: 'Export results',
      subtitle: 'CSV for Excel',
      icon: 'download',
      onPress: () => exportCsv.mutate('results'),
    },
  ];
  const closeMenu = (): void => setOpenMenu(null);

  return (
    <>
      {(printSheet.isPending || exportCsv.isPending) && (
        <ActivityIndicator aria-label="Preparing the file" color={colors.primary} />
      )}
      <IconButton
        icon="moreVertical"
        label="Tournament actions"
        onPress={() => setOpenMenu('main')}
      />
      {openMenu === 'main' && <MenuSheet title={name} items={mainItems} onClose={closeMenu} />}
      {openMenu === 'exports' && (
        <MenuSheet
          title="Print or export"
          subtitle={
            hasDraw
              ? 'Paper keeps the day going if the network fails.'
              : 'Sheets to print appear here once a draw is made.'
          }
          items={exportItems}
          onClose={closeMenu}
        />
      )}
    </>
  );
}
