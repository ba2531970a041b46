import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { radius, spacing, useColors } from '@/theme';
import { Card } from './card';
import { Column, Row } from './layout';
import { USE_NATIVE_DRIVER, useReducedMotion } from './motion';

interface SkeletonProps {
  label?: string;
  children: ReactNode;
}

/** Pulses the blocks inside it, and tells a screen reader that content is loading. */
export function Skeleton({ label = 'Loading', children }: SkeletonProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: USE_NATIVE_DRIVER });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  shape?: keyof typeof radius;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  shape = 'tag',
}: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={{ width, height, borderRadius: radius[shape], backgroundColor: useColors().border }}
    />
  );
}

export function CardsSkeleton({
  count = 3,
  heroHeight,
  label,
}: {
  count?: number;
  heroHeight?: number;
  label?: string;
}): ReactElement {
  return (
    <Skeleton label={label}>
      {heroHeight !== undefined && <SkeletonBlock height={heroHeight} shape="card" />}
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={48} height={48} shape="field" />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock width="55%" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RowsSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.rows}>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md">
            <SkeletonBlock width={36} height={36} shape="full" />
            <SkeletonBlock width={index % 2 ? '45%' : '60%'} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md }, rows: { gap: spacing.xl } });
