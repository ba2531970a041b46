import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
