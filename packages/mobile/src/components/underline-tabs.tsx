import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, spacing } from '@/theme';
import type { Option } from './option';
import { Tag } from './tag';
import { Text } from './text';
import { Touchable } from './touchable';

interface UnderlineTabsProps<Value> {
  tabs: readonly (Option<Value> & { badgeCount?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

const SCROLL_MARGIN = 120;

/** Reaches the edges of the screen, and scrolls if the tabs do not fit. */
export function UnderlineTabs<Value>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());

  function scrollToTab(tabValue: Value, animated: boolean): void {
    scrollView.current?.scrollTo({
      x: (offsets.current.get(tabValue) ?? 0) - SCROLL_MARGIN,
      animated,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ value: tabValue, label, badgeCount }) => (
          <Touchable
            key={label}
            role="tab"
            label={badgeCount ? `${label}, ${badgeCount} waiting` : label}
            aria-selected={tabValue === value}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(tabValue, nativeEvent.layout.x);
              if (tabValue === value) scrollToTab(tabValue, false);
            }}
            onPress={() => {
              scrollToTab(tabValue, true);
              onChange(tabValue);
            }}
            style={styles.tab}
          >
            <Text variant="bodyStrong" color={tabValue === value ? 'primary' : 'textSecondary'}>
              {label}
            </Text>
            {Boolean(badgeCount) && <Tag text={String(badgeCount)} tone="warning" />}
            {tabValue === value && <View style={styles.underline} />}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tabs: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', maxWidth: 640 },
  tab: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
  },
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
