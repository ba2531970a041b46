import type { Category } from '@/api/schema';

/** The category, then the partner for doubles, then the payment if there is a fee. */
export function countEntrySteps(category: Pick<Category, 'type' | 'feePaise'>): number {
  return 1 + Number(category.type === 'doubles') + Number(category.feePaise > 0);
}
