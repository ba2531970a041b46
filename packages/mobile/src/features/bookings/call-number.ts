import { openUrl } from '@/platform/open-url';

/** Opens the dialler with the ten `digits` of an Indian mobile number. */
export function callNumber(digits: string): void {
  openUrl(`tel:+91${digits}`, 'This device cannot make calls.');
}
