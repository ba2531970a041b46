import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import type { Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { playSuccessHaptic } from '@/platform/haptics';
import { useScanPass } from '../desk-queries';
import { DeskTaskScreen } from '../desk-task-screen';
import { CAMERA_HEIGHT, PassCamera } from './pass-camera';
import { ScanOutcome } from './scan-outcome';
import { useCameraPermission } from './use-camera-permission';

const TITLE = 'Scan check-in';

function PassScanner({ tournament }: { tournament: Tournament }): ReactElement {
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const scan = useScanPass(tournament.id);
  const listHref = `/tournaments/${tournament.id}/desk?tab=check-in` as const;
  const listAction = { title: 'Use the check-in list', onPress: () => router.dismissTo(listHref) };
  const frame = {
    title: TITLE,
    subtitle: tournament.name,
    parentHref: listHref,
    width: 'form',
  } as const;
  const sendPass = (text: string): void => scan.mutate(text, { onSuccess: playSuccessHaptic });

  if (hasCameraFailed || permission?.granted === false) {
    return (
      <Screen {...frame}>
        <StateMessage
          icon="camera"
          tone="warning"
          title={hasCameraFailed ? 'The camera did not start' : 'The camera is not allowed'}
          message="You can check everyone in from the list, by name or entry number."
          action={listAction}
        />
        {!hasCameraFailed && Platform.OS !== 'web' && (
          <Button
            variant="text"
            title="Allow the camera in Settings"
            onPress={() => void Linking.openSettings()}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen {...frame} footer={<Button variant="outline" icon="list" {...listAction} />}>
      {permission ? (
        <PassCamera
          isPaused={scan.isPending}
          onScan={sendPass}
          onFailure={() => setHasCameraFailed(true)}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock height={CAMERA_HEIGHT} shape="card" />
        </Skeleton>
      )}
      <ScanOutcome tournamentId={tournament.id} scan={scan} onRetry={sendPass} />
    </Screen>
  );
}

export function ScanScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  return (
    <DeskTaskScreen tournamentId={tournamentId} title={TITLE}>
      {(tournament) => <PassScanner tournament={tournament} />}
    </DeskTaskScreen>
  );
}
