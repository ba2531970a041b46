import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500, onPress: Toast.hide });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000, onPress: Toast.hide });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
