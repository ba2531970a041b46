import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuSheet } from '@/components/menu-sheet';
import { formatStaffName, useStaff } from '@/features/desk/staff-queries';

interface ScorerMenuProps {
  tournamentId: string;
  subtitle: string;
  staffId: string | null;
  /** The title of the option that removes the scorer. */
  noScorerTitle: string;
  onSelect: (staffId: string | null) => void;
  onClose: () => void;
}

export function ScorerMenu({
  tournamentId,
  subtitle,
  staffId,
  noScorerTitle,
  onSelect,
  onClose,
}: ScorerMenuProps): ReactElement {
  const staff = useStaff(tournamentId).data ?? [];
  return (
    <MenuSheet
      title="Choose a scorer"
      subtitle={subtitle}
      onClose={onClose}
      items={[
        ...staff.map((member) => ({
          title: formatStaffName(member),
          icon: 'whistle' as const,
          isSelected: member.id === staffId,
          onPress: () => onSelect(member.id),
        })),
        {
          title: noScorerTitle,
          icon: 'accountOff',
          isSelected: staffId === null,
          onPress: () => onSelect(null),
        },
        {
          title: 'Add a scorer',
          icon: 'accountAdd',
          onPress: () => router.setParams({ tab: 'staff' }),
        },
      ]}
    />
  );
}
