import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { API_URL } from '@/api/config';
import { useSessionStore } from '@/api/session-store';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A path from the API, such as a `photoUrl`. */
  path: string;
  /** Empty for an image whose neighbouring text says the same. */
  label: string;
  size?: 'full' | 'thumbnail';
  /** A public image is fetched without the token and may be cached on disk. */
  isPublic?: boolean;
}

export function RemoteImage({
  path,
  label,
  size = 'full',
  isPublic,
  ...props
}: RemoteImageProps): ReactElement {
  const token = useSessionStore((state) => state.session?.token);
  const source = useMemo(
    () => ({
      uri: `${API_URL}${path}${path.includes('?') ? '&' : '?'}size=${size}`,
      headers: token && !isPublic ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [path, size, token, isPublic],
  );
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      recyclingKey={path}
      cachePolicy={isPublic ? 'memory-disk' : 'memory'}
      transition={150}
      {...props}
    />
  );
}
