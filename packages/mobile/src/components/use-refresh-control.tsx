import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { useColors } from '@/theme';

/** Pull to refresh, whose spinner shows only for a refresh that the user started. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const { primary, surface } = useColors();
  if (!onRefresh) return undefined;

  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      colors={[primary]}
      tintColor={primary}
      progressBackgroundColor={surface}
    />
  );
}
