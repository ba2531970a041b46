import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, layout, radius, spacing, useIsWide } from '@/theme';
import { BrandMark } from './brand-mark';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const TABS: { routeName: string; title: string; icon: IconName }[] = [
  { routeName: 'index', title: 'Play', icon: 'shuttle' },
  { routeName: 'tournaments', title: 'Tournaments', icon: 'trophy' },
  { routeName: 'live', title: 'Live', icon: 'live' },
  { routeName: 'rankings', title: 'Rankings', icon: 'podium' },
  { routeName: 'me', title: 'Me', icon: 'account' },
];

/** A bottom bar on a phone, and a side rail in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const activeRouteName = state.routes[state.index]?.name;

  const tabs = TABS.map(({ routeName, title, icon }) => {
    const isActive = routeName === activeRouteName;
    const color = isActive ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        label={title}
        aria-selected={isActive}
        onPress={() => navigation.navigate(routeName)}
        style={isWide ? [styles.railTab, isActive && styles.activeRailTab] : styles.barTab}
      >
        <Icon name={icon} color={color} />
        <Text
          variant={isWide ? 'button' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={!isWide && styles.barLabel}
        >
          {title}
        </Text>
        {!isWide && <View style={[styles.dot, isActive && styles.activeDot]} />}
      </Touchable>
    );
  });

  if (!isWide) {
    return (
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      >
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top + spacing.lg, marginLeft: insets.left }]}>
      <Row style={styles.brand}>
        <BrandMark size={32} />
        <Text variant="cardTitle">Shuttle Adda</Text>
      </Row>
      <View role="tablist">{tabs}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  barTab: { flexGrow: 1, alignItems: 'center', gap: 1, paddingTop: spacing.sm },
  barLabel: { minWidth: 52, textAlign: 'center' },
  dot: { width: 4, height: 4, borderRadius: radius.full },
  activeDot: { backgroundColor: colors.primary },
  rail: {
    width: layout.railWidth,
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { paddingHorizontal: spacing.sm },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  activeRailTab: { backgroundColor: colors.primaryContainer },
}));
