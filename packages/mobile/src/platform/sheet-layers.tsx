import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// A native sheet is an ordinary view, so a screen reader would also read whatever it covers.

/** The ids of the open sheets, with the top one last. */
const useSheetStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Holds the screens, and hides them from a screen reader while a sheet is open. */
export function ScreensLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useSheetStack(({ ids }) => ids.length > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.screens}>
      {children}
    </View>
  );
}

/** Holds one sheet, and hides it from a screen reader while another is open above it. */
export function SheetLayer({ children }: { children?: ReactNode }): ReactElement {
  const id = useId();
  const isCovered = useSheetStack(({ ids }) => ids.slice(0, -1).includes(id));
  useEffect(() => {
    useSheetStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useSheetStack.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, styles.sheet]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 }, sheet: { pointerEvents: 'box-none' } });
