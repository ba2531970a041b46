import { createContext, use, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** A row's layout event can arrive after the list has shrunk, and FlashList throws for its index. */
export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const itemCount = use(ItemCountContext);
  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCount.current) onLayout?.(event);
  }
  return <View {...props} onLayout={handleLayout} />;
}
