import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
