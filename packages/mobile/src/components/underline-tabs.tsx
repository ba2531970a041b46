import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, layout, spacing } from '@/theme';
import { HorizontalScroller, useCenterWhenSelected } from './horizontal-scroller';
import type { Option } from './option';
import { Tag } from './tag';
import { Text } from './text';
import { Touchable } from './touchable';

interface UnderlineTabProps {
  label: string;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

function UnderlineTab({ label, badgeCount, isSelected, onPress }: UnderlineTabProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      label={badgeCount ? `${label}, ${badgeCount} waiting` : label}
      aria-selected={isSelected}
      onLayout={useCenterWhenSelected(isSelected)}
      onPress={onPress}
      style={styles.tab}
    >
      <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
      {Boolean(badgeCount) && <Tag text={String(badgeCount)} tone="warning" />}
      {isSelected && <View style={styles.underline} />}
    </Touchable>
  );
}

interface UnderlineTabsProps<Value> {
  tabs: readonly (Option<Value> & { badgeCount?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Reaches the edges of the screen, and scrolls if the tabs do not fit. */
export function UnderlineTabs<Value>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <HorizontalScroller style={styles.bar} contentContainerStyle={styles.content}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <UnderlineTab
            key={tab.label}
            label={tab.label}
            badgeCount={tab.badgeCount}
            isSelected={tab.value === value}
            onPress={() => onChange(tab.value)}
          />
        ))}
      </View>
    </HorizontalScroller>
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
    minWidth: layout.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  underline: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 0,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
