import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { ItemCountContext, ListCell } from './list-cell';
import { useRefreshControl } from './use-refresh-control';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'extraData'
> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement;
  /** False for rows that touch, without the gap between cards. */
  hasGaps?: boolean;
  onRefresh?: () => Promise<unknown>;
}

// Room for a floating button and the home indicator below the last item.
const BOTTOM_PADDING = 96;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list that fills a `Screen` with `isScrollable={false}`, with the page padding. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  hasGaps = true,
  onRefresh,
  ...props
}: ListProps<Item>): ReactElement {
  const itemCount = useRef(items.length);
  useLayoutEffect(() => {
    itemCount.current = items.length;
  }, [items.length]);
  return (
    <ItemCountContext value={itemCount}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={hasGaps ? Gap : null}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
        ListEmptyComponent={empty}
        refreshControl={useRefreshControl(onRefresh)}
        // A keyboard user must be able to scroll a list whose rows hold no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...props}
      />
    </ItemCountContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: BOTTOM_PADDING },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  gap: { height: spacing.md },
});
