import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';
import { BRAND_PATHS, BRAND_ROTATION } from './brand-paths';

export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-10 -10 84 84" aria-hidden>
      <Rect x={-10} y={-10} width={84} height={84} rx={22} fill={colors.heroEnd} />
      <Path d={BRAND_PATHS.join('')} transform={BRAND_ROTATION} fill={colors.onHero} />
    </Svg>
  );
}
