import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme';
import { GLYPHS } from './glyphs.generated';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path d={GLYPHS[name]} fill={useColors()[color]} />
    </Svg>
  );
}
