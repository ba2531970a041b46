import { useFormState, useWatch } from 'react-hook-form';
import type { WizardCategory, WizardForm } from './wizard-form';

interface WizardCategories {
  categories: WizardCategory[];
  setCategories(categories: WizardCategory[]): void;
  changeCategory(index: number, changes: Partial<WizardCategory>): void;
  /** The server's refusal of the category at `index`, or of the whole list. */
  getError(index?: number): string | undefined;
}

export function useWizardCategories({
  control,
  setValue,
  clearErrors,
}: WizardForm): WizardCategories {
  const categories = useWatch({ control, name: 'categories' });
  const errors = useFormState({ control }).errors.categories;

  function setCategories(nextCategories: WizardCategory[]): void {
    clearErrors('categories');
    setValue('categories', nextCategories, { shouldDirty: true });
  }

  return {
    categories,
    setCategories,
    changeCategory: (changedIndex, changes) =>
      setCategories(
        categories.map((category, index) =>
          index === changedIndex ? { ...category, ...changes } : category,
        ),
      ),
    getError(index) {
      if (index === undefined) return errors?.message;
      const { name, type, cap, format, tieBreak } = errors?.[index] ?? {};
      const error = [name, type, cap, format, tieBreak].find(Boolean);
      return typeof error === 'object' ? error.message : undefined;
    },
  };
}
