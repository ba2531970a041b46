import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/theme';

// A doubles court in decimetres: outline, side lines, service lines, net and centre lines.
const PLAN_PATH =
  'M0 0h134v61H0zM0 4.6h134M0 56.4h134M7.6 0v61M126.4 0v61M47.2 0v61M86.8 0v61M67 0v61M0 30.5h47.2M86.8 30.5H134';
const PERSPECTIVE_PATH =
  'M62 38h236l42 96H20zM59 45h242M24 125h312M75 38l-37 96M285 38l37 96M145 38l-12 96M215 38l12 96M180 38v96M44 79h96M220 79h96';

/** Fills its parent with the teal gradient and court lines: faint behind text, or as a picture. */
export function CourtLines({
  variant = 'backdrop',
}: {
  variant?: 'backdrop' | 'picture';
}): ReactElement {
  const colors = useColors();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 160"
        preserveAspectRatio={variant === 'picture' ? 'xMidYMid meet' : 'xMaxYMid slice'}
        style={StyleSheet.absoluteFill}
      >
        {variant === 'picture' ? (
          <Path
            d={PERSPECTIVE_PATH}
            stroke={colors.onHero}
            strokeOpacity={0.7}
            strokeWidth={1.5}
            fill="none"
          />
        ) : (
          <Path
            d={PLAN_PATH}
            transform="translate(150 20) rotate(-18) scale(2)"
            stroke={colors.onHero}
            strokeOpacity={0.14}
            strokeWidth={0.8}
            fill="none"
          />
        )}
      </Svg>
    </View>
  );
}
