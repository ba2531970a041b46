import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ContextType, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/platform/use-hardware-back';
import { createStyles, radius, spacing } from '@/theme';
import { SheetHeader, TextInputContext, useCloseOnBlur, type SheetProps } from './sheet-parts';

const TALL_SNAP_POINTS = ['90%'];
// The library types its ref as gesture-handler's TextInput, which forwards to the same instance.
const SheetTextInput = BottomSheetTextInput as ContextType<typeof TextInputContext>;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** The content renders at the root, outside the screen's React contexts. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  isTall,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  useCloseOnBlur(onClose);
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // The modal also reports the dismissal that follows unmounting, when another sheet may be open.
  function handleDismiss(): void {
    if (isMounted.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <TextInputContext value={SheetTextInput}>
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          {children}
          {footer}
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  background: { borderRadius: radius.sheet, backgroundColor: colors.surface },
  handle: { backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
