import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/platform/toast';

/** Most desktop browsers have no share sheet, so the link is copied there. */
export async function shareLink(title: string, url: string): Promise<void> {
  if (navigator.share) {
    // The promise rejects when the user closes the sheet.
    await navigator.share({ title, url }).catch(() => undefined);
    return;
  }
  await setStringAsync(url);
  showToast('Link copied');
}
