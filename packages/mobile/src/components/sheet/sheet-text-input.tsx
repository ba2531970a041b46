import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ContextType, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import type { TextInputContext } from './sheet-parts';

// The library types its ref as gesture-handler's TextInput, which forwards to the same instance.
const Input = BottomSheetTextInput as ContextType<typeof TextInputContext>;

/**
 * The sheet's portal delivers `value` one render late. A plain input would write the old text back
 * meanwhile, which moves the cursor and breaks the keyboard's composition.
 */
export function SheetTextInput({ value, onChangeText, ...props }: TextInputProps): ReactElement {
  const [pendingText, setPendingText] = useState<string | null>(null);

  useEffect(() => {
    // This update is batched with the effect in which the portal delivers the new value.
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  function changeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return <Input {...props} value={pendingText ?? value} onChangeText={changeText} />;
}
