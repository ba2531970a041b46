export const DELETION_CONFIRMATION = 'DELETE';

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETION_CONFIRMATION;
}
