import type { Side } from '@shuttle-adda/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Pulse } from '@/components/pulse';
import { Text } from '@/components/text';
import { PairName } from '@/features/matches/pair-name';
import { createStyles, radius, spacing, typography } from '@/theme';

const LINE_HEIGHT_RATIO = 1.15;
/** A longer name uses the smaller type, so that less of it is truncated. */
const MAX_LARGE_NAME_LENGTH = 36;

interface SideHeadingProps {
  name: string;
  gamesWon: number;
  gamesToWin: number;
}

export const SideHeading = memo(function SideHeading(props: SideHeadingProps): ReactElement {
  const { name, gamesWon, gamesToWin } = props;
  const styles = useStyles();
  return (
    <Row>
      <PairName
        name={name}
        variant={name.length > MAX_LARGE_NAME_LENGTH ? 'cardTitle' : 'heading'}
        color="onCourt"
        maxLineCount={2}
        maxFontSizeMultiplier={1.3}
      />
      {gamesToWin > 1 &&
        Array.from({ length: gamesToWin }, (_, index) => (
          <View key={index} style={[styles.gameDot, index < gamesWon && styles.wonGameDot]} />
        ))}
    </Row>
  );
});

/** Shrinks to the height that the name and the caption leave. */
export const SidePoints = memo(function SidePoints(props: {
  side: Side;
  points: number;
}): ReactElement {
  const [fontSize, setFontSize] = useState<number>(typography.score.fontSize);
  return (
    <View
      style={useStyles().points}
      onLayout={({ nativeEvent: { layout } }) =>
        setFontSize(Math.min(typography.score.fontSize, layout.height / LINE_HEIGHT_RATIO))
      }
    >
      <Pulse value={props.points}>
        <Text
          testID={`points-${props.side}`}
          variant="score"
          color="onCourt"
          isTabular
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {props.points}
        </Text>
      </Pulse>
    </View>
  );
});

export interface SideCaptionProps {
  text: string;
  icon?: IconName;
}

export const SideCaption = memo(function SideCaption(props: SideCaptionProps): ReactElement {
  return (
    <Row justify="center" style={useStyles().caption}>
      {props.icon && <Icon name={props.icon} size={18} color="onCourt" />}
      <Text variant="button" color="onCourt" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {props.text}
      </Text>
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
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
