import { Linking } from 'react-native';
import { showErrorToast } from './toast';

/** Opens `url` in another app, and shows `failureMessage` if no app accepts it. */
export function openUrl(url: string, failureMessage = 'No browser could open this link.'): void {
  Linking.openURL(url).catch(() => showErrorToast(failureMessage));
}
