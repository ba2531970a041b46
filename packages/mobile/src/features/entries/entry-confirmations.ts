import { formatRupees } from '@shuttle-adda/domain';
import type { Entry } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';

export function confirmWithdrawal({
  name,
  status,
  feePaise,
  isDrawn,
}: Pick<Entry, 'name' | 'status' | 'feePaise' | 'isDrawn'>): Promise<boolean> {
  const isPaid = feePaise > 0 && (status === 'submitted' || status === 'approved');
  const sentences = [
    `${name} will be taken out of this category.`,
    isDrawn && 'Their remaining matches become walkovers.',
    isPaid && `The ${formatRupees(feePaise)} fee goes on the organiser’s refunds list.`,
  ];
  return confirmAction({
    title: 'Withdraw this entry?',
    message: sentences.filter(Boolean).join(' '),
    confirmTitle: 'Withdraw',
    cancelTitle: 'Keep entry',
    isDestructive: true,
  });
}

export function confirmLeaving({ viewerRole, category }: Entry): Promise<boolean> {
  const isInvitation = viewerRole === 'invitee';
  return confirmAction({
    title: isInvitation ? 'Decline this entry?' : 'Leave this pair?',
    message: `You will be taken off this ${category.name} entry, and the others on it are told.`,
    confirmTitle: isInvitation ? 'Decline' : 'Leave',
    isDestructive: true,
  });
}
