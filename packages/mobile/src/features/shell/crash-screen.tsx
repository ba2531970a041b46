import { onlineManager } from '@tanstack/react-query';
import { useSegments, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { queryClient } from '@/api/query-client';
import { queryPersister } from '@/api/query-persister';
import { Screen } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { createStyles } from '@/theme';

/** A cached read can be the cause, and would fail again. Offline, it is all that the app has. */
async function retryWithFreshReads(retry: () => Promise<void>): Promise<void> {
  if (onlineManager.isOnline()) {
    queryClient.removeQueries({ type: 'inactive' });
    await queryPersister.removeClient();
  }
  await retry();
}

/** React never repeats a failed download of a route's code, so the page has to load again. */
function reloadPage(): void {
  if (onlineManager.isOnline()) location.reload();
}

function CrashMessage({ error, retry }: ErrorBoundaryProps): ReactElement {
  // Only the web app downloads the code of a route when it opens.
  if (error.name === 'AsyncRequireError') {
    return (
      <StateMessage
        icon="cloudOff"
        tone="warning"
        title="Needs connection"
        message="This page could not be downloaded. Check your internet and try again."
        action={{ title: 'Try again', onPress: reloadPage }}
      />
    );
  }
  return (
    <StateMessage
      icon="error"
      tone="danger"
      title="Something went wrong"
      message="This screen could not be shown. Scores saved on this phone are safe."
      action={{ title: 'Try again', onPress: () => void retryWithFreshReads(retry) }}
    />
  );
}

/** Replaces one screen. Back, the tabs and the sending of scores keep working. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  const isTab = useSegments()[0] === '(tabs)';
  return (
    <Screen title="Shuttle Adda" parentHref={isTab ? undefined : '/'}>
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the root layout, so it can use neither the providers nor navigation. */
export function AppCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      <CrashMessage {...props} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
