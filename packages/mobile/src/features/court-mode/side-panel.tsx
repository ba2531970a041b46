import {
  formatCount,
  formatDecidingPoint,
  type DecidingPoint,
  type Side,
} from '@shuttle-adda/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Pulse } from '@/components/pulse';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing, typography } from '@/theme';

const LINE_HEIGHT_RATIO = 1.15;

interface SidePanelProps {
  side: Side;
  name: string;
  points: number;
  gamesWon: number;
  gamesToWin: number;
  decidingPoint: DecidingPoint | null;
  caption: string;
  captionIcon?: IconName;
  isLocked: boolean;
  onRally: (side: Side) => void;
}

/** One side's score, which is also its rally button. */
export const SidePanel = memo(function SidePanel(props: SidePanelProps): ReactElement {
  const { side, name, points, gamesWon, gamesToWin, decidingPoint, caption, captionIcon } = props;
  const styles = useStyles();
  const [pointsHeight, setPointsHeight] = useState(Infinity);
  const fontSize = Math.min(typography.score.fontSize, pointsHeight / LINE_HEIGHT_RATIO);
  const details = [
    formatCount(points, 'point'),
    gamesToWin > 1 && `${formatCount(gamesWon, 'game')} won`,
    decidingPoint && formatDecidingPoint(decidingPoint),
    captionIcon && caption,
  ];

  return (
    <Touchable
      label={`Add a rally for ${name}. ${details.filter(Boolean).join('. ')}`}
      disabled={props.isLocked}
      onPress={() => props.onRally(side)}
      style={[styles.panel, styles[side]]}
    >
      <Row justify="space-between">
        <Text
          variant="heading"
          color="onCourt"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </Text>
        <Row>
          {gamesToWin > 1 &&
            Array.from({ length: gamesToWin }, (_, index) => (
              <View key={index} style={[styles.gameDot, index < gamesWon && styles.wonGameDot]} />
            ))}
        </Row>
      </Row>
      <View
        style={styles.points}
        onLayout={({ nativeEvent }) => setPointsHeight(nativeEvent.layout.height)}
      >
        <Pulse value={points}>
          <Text
            testID={`points-${side}`}
            variant="score"
            color="onCourt"
            isTabular
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          >
            {points}
          </Text>
        </Pulse>
      </View>
      {decidingPoint && (
        <Row justify="center">
          <Tag tone="warning" text={formatDecidingPoint(decidingPoint)} />
        </Row>
      )}
      <Row justify="center" style={styles.caption}>
        {captionIcon && <Icon name={captionIcon} size={18} color="onCourt" />}
        <Text variant="button" color="onCourt" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </Row>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  panel: {
    flex: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet + spacing.xs,
    userSelect: 'none',
  },
  name: { flex: 1, minWidth: 0 },
  A: { backgroundColor: colors.courtSideA },
  B: { backgroundColor: colors.courtSideB },
  gameDot: {
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.onCourt,
  },
  wonGameDot: { backgroundColor: colors.onCourt },
  points: { flex: 1, minHeight: spacing.xxxl, alignItems: 'center', justifyContent: 'center' },
  caption: { minHeight: spacing.xxl },
}));
