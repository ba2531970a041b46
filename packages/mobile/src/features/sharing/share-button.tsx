import type { ReactElement } from 'react';
import { useClientConfig } from '@/api/client-config';
import { API_URL } from '@/api/config';
import { IconButton } from '@/components/icon-button';
import { shareLink } from './share-link';

/** The public address of the screen at `path`, such as `/games/ID`. */
export function usePublicLink(path: string): string {
  return `${useClientConfig().data?.publicUrl ?? API_URL}/app${path}`;
}

export function ShareButton({ title, path }: { title: string; path: string }): ReactElement {
  const url = usePublicLink(path);
  return <IconButton icon="share" label="Share" onPress={() => void shareLink(title, url)} />;
}
