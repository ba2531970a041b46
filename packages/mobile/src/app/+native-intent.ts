import { GOOGLE_REDIRECT_PATH } from '@/features/auth/google-redirect-path';

/** Android also delivers Google's redirect as a link. It belongs to the auth session, not the router. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.split('?')[0]?.endsWith(`/${GOOGLE_REDIRECT_PATH}`) ? null : path;
}
