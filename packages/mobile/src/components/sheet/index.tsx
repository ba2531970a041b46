import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetLayer } from '@/platform/sheet-layers';
import { useHardwareBack } from '@/platform/use-hardware-back';
import { SheetBody } from './sheet-body';
import {
  SheetHeader,
  TextInputContext,
  useCloseOnBlur,
  useCloseRequest,
  type SheetProps,
} from './sheet-parts';
import { SheetBackground, SheetHandle } from './sheet-surface';
import { SheetTextInput } from './sheet-text-input';

const TALL_SNAP_POINTS = ['90%'];

/** The content renders at the root, outside the screen's React contexts. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  isTall,
  hasUnsavedInput,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const requestClose = useCloseRequest(onClose, hasUnsavedInput);
  useCloseOnBlur(onClose);
  useHardwareBack(requestClose);

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      // Unmounting alone leaves the modal in its portal if it has not started to slide in.
      sheet?.dismiss();
    };
  }, []);

  // The modal also reports the dismissal that follows unmounting, when another sheet may be open.
  function handleDismiss(): void {
    if (isMounted.current) onClose();
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // Snapping to index 0 keeps the sheet open while the user answers.
        pressBehavior={hasUnsavedInput ? 0 : 'close'}
        onPress={hasUnsavedInput ? requestClose : undefined}
      />
    ),
    [hasUnsavedInput, requestClose],
  );

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      onChange={(index) => index === 0 && AccessibilityInfo.announceForAccessibility(title)}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      containerComponent={SheetLayer}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      enablePanDownToClose={!hasUnsavedInput}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <TextInputContext value={SheetTextInput}>
        <SheetBody
          header={<SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />}
          footer={footer}
          isTall={isTall}
          onEscape={requestClose}
        >
          {children}
        </SheetBody>
      </TextInputContext>
    </BottomSheetModal>
  );
}
