import { createContext, use, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

const SetSelectedCenterContext = createContext<((centerX: number) => void) | null>(null);

/** One line of items that scrolls sideways, and keeps the selected item in view. */
export function HorizontalScroller({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [width, setWidth] = useState(0);
  const [selectedCenterX, setSelectedCenterX] = useState<number | null>(null);

  useEffect(() => {
    if (selectedCenterX === null || width === 0) return;
    const x = Math.max(0, selectedCenterX - width / 2);
    scrollView.current?.scrollTo({ x, animated: hasScrolled.current });
    hasScrolled.current = true;
  }, [selectedCenterX, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      {...props}
    >
      <SetSelectedCenterContext value={setSelectedCenterX}>{children}</SetSelectedCenterContext>
    </ScrollView>
  );
}

/** Returns the `onLayout` handler of an item that its scroller centres while it is selected. */
export function useCenterWhenSelected(
  isSelected: boolean,
): ((event: LayoutChangeEvent) => void) | undefined {
  const setSelectedCenterX = use(SetSelectedCenterContext);
  const [centerX, setCenterX] = useState<number | null>(null);
  useEffect(() => {
    if (isSelected && centerX !== null) setSelectedCenterX?.(centerX);
  }, [isSelected, centerX, setSelectedCenterX]);

  if (!setSelectedCenterX) return undefined;
  return ({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2);
}
