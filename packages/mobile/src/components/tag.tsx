import type { CategoryLevel, PlayerLevel } from '@shuttle-adda/domain';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVEL_TONES, radius, spacing, useColors, useIsDark, type Tone } from '@/theme';
import { IsOnHeroContext } from './hero-card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface TagProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Tag({ text, tone = 'neutral', icon, hasDot }: TagProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  // The dark scheme's green containers are the same shade as a hero card.
  const needsDarkerContainer =
    use(IsOnHeroContext) && isDark && (tone === 'primary' || tone === 'success');
  const backgroundColor = needsDarkerContainer ? colors.highlight : colors[`${tone}Container`];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="tag" color={tone}>
        {text}
      </Text>
    </View>
  );
}

export function LevelTag({ level }: { level: PlayerLevel | CategoryLevel }): ReactElement {
  return <Tag text={level} tone={LEVEL_TONES[level]} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
