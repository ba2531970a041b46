import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radius } from '@/theme';
import { prepareQrReader } from './prepare-qr-reader';

export const CAMERA_HEIGHT = 300;
const TARGET_SIZE = 200;
/** How long a code must be out of view before it counts as a new scan. */
const RESCAN_GAP_MS = 3000;

interface PassCameraProps {
  isPaused: boolean;
  onScan: (text: string) => void;
  onFailure: () => void;
}

/** Reports a code once, although the camera reads it in every frame. */
export function PassCamera(props: PassCameraProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const lastScan = useRef({ text: '', seenAt: 0 });
  // The web camera keeps calling the handler of its first render.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  useEffect(() => {
    prepareQrReader().catch(() => latestProps.current.onFailure());
  }, []);

  function handleScan({ data: text }: BarcodeScanningResult): void {
    const { isPaused, onScan } = latestProps.current;
    const isRepeat =
      text === lastScan.current.text && Date.now() - lastScan.current.seenAt < RESCAN_GAP_MS;
    if (isPaused && !isRepeat) return;
    lastScan.current = { text, seenAt: Date.now() };
    if (!isRepeat) onScan(text);
  }

  return (
    <View accessible role="img" aria-label="Camera view" style={styles.frame}>
      {isFocused && (
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={props.onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: CAMERA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.courtBackground,
  },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.onCourt,
    boxShadow: `0 0 0 ${CAMERA_HEIGHT}px ${colors.scrim}`,
  },
}));
