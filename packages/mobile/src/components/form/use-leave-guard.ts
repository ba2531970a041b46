import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '../confirm-dialog';

/** Asks before unsaved input is lost. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  // The history entry of a deep link has no route keys, so a browser's Back would replace the form
  // instead of returning to it. Any navigation action rewrites the entry with its keys.
  useEffect(() => {
    if (hasUnsavedInput && Platform.OS === 'web') navigation.setParams(undefined);
  }, [hasUnsavedInput, navigation]);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
