import { Linking } from 'react-native';
import { showErrorToast } from '@/platform/toast';

/** Opens the dialler with the ten `digits` of an Indian mobile number. */
export function callNumber(digits: string): void {
  Linking.openURL(`tel:+91${digits}`).catch(() => showErrorToast('This device cannot make calls.'));
}
