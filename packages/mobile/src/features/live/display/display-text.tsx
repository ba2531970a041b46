import type { ReactElement, ReactNode } from 'react';
import { Text } from '@/components/text';
import { typography, type ColorName, type TextVariant } from '@/theme';

const LINE_HEIGHT_RATIO = 1.25;

interface DisplayTextProps {
  variant: TextVariant;
  scale: number;
  color?: ColorName;
  isTabular?: boolean;
  numberOfLines?: number;
  children: ReactNode;
}

/** Text that grows with the screen instead of the system's text size, since the display cannot scroll. */
export function DisplayText({
  scale,
  color = 'onCourt',
  numberOfLines = 1,
  ...props
}: DisplayTextProps): ReactElement {
  const fontSize = typography[props.variant].fontSize * scale;
  return (
    <Text
      {...props}
      color={color}
      numberOfLines={numberOfLines}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    />
  );
}
