import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { StateMessage } from '@/components/state-message';
import { createStyles } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  async function returnToPlay(): Promise<void> {
    await retry();
    router.replace('/');
  }
  return (
    <View style={useStyles().screen}>
      <StateMessage
        icon="error"
        tone="danger"
        title="Something went wrong"
        message="This screen could not be shown. Scores saved on this phone are safe."
        action={{ title: 'Try again', onPress: () => void retry() }}
      />
      <Button variant="text" title="Go to Play" onPress={() => void returnToPlay()} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
