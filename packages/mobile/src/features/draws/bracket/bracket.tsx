import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/chip';
import { spacing } from '@/theme';
import { formatRoundHeading } from '../draw-labels';
import type { StageProps } from './bracket-canvas';
import { buildBracketRounds, findCurrentRoundIndex } from './bracket-nodes';
import { PagedBracket } from './paged-bracket';

// The last three rounds fit the height of a phone, so they are always drawn together.
const ALWAYS_DRAWN_ROUND_COUNT = 3;

/** The knockout. A large one starts at a chosen round, which brings later matches close together. */
export function Bracket(props: StageProps): ReactElement {
  const { draw, matches } = props.view;
  const rounds = useMemo(() => buildBracketRounds(draw.slots, matches), [draw.slots, matches]);
  const startOptions = rounds.slice(0, Math.max(1, rounds.length - ALWAYS_DRAWN_ROUND_COUNT + 1));
  const [selectedIndex, setSelectedIndex] = useState(() => findCurrentRoundIndex(rounds));
  const startIndex = Math.max(0, Math.min(selectedIndex, startOptions.length - 1));

  return (
    <>
      {startOptions.length > 1 && (
        <View style={styles.rounds}>
          <ChipRow>
            {startOptions.map(({ round }, index) => (
              <Chip
                key={round}
                title={formatRoundHeading(round)}
                isSelected={index === startIndex}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <PagedBracket
        key={selectedIndex}
        rounds={rounds.slice(startIndex)}
        initialColumnIndex={selectedIndex - startIndex}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rounds: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
