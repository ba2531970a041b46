import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<void> {
  // Android ignores `url`, and iOS would repeat a link that is also in the message.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}
