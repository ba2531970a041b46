import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';

/** Asks for the camera. Null until the user answers. */
export function useCameraPermission(): PermissionResponse | null {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  // Android keeps the app running while the user allows the camera in Settings.
  useEffect(() => {
    if (!isDenied) return;
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshPermission();
    });
  }, [isDenied, refreshPermission]);
  return permission;
}
