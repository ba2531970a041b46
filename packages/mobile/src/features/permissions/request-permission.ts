import type { PermissionResponse } from 'expo';
import { Linking } from 'react-native';
import { confirmAction } from '@/components/confirm-dialog';

interface Permission {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
  /** What the dialog says when the system will not ask again. */
  blockedText: { title: string; message: string };
}

/** Shows the system's prompt, or offers its settings if it no longer prompts. */
export async function requestPermission(permission: Permission): Promise<boolean> {
  const { granted, canAskAgain } = await permission.get();
  if (granted) return true;
  if (canAskAgain) return (await permission.request()).granted;

  const shouldOpenSettings = await confirmAction({
    ...permission.blockedText,
    confirmTitle: 'Open settings',
    cancelTitle: 'Not now',
  });
  if (shouldOpenSettings) await Linking.openSettings();
  return false;
}
