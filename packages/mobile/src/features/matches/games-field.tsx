import type { Side } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { get, useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ControlProps } from '@/components/form/control-props';
import { FieldMessage } from '@/components/form/field';
import { TextBox } from '@/components/form/text-box';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { stackLongPair } from '@/features/live/match-score';
import type { GameInput } from './games-schema';

const INPUT_KEYS = { A: 'a', B: 'b' } as const;

/** A row of two point fields for each game, under the sides' names. */
export function GamesField<Values extends FieldValues, Output>({
  control,
  name,
  sideNames,
}: ControlProps<Values, Output> & { sideNames: Record<Side, string> }): ReactElement {
  const { field, fieldState, formState } = useController({ control, name });
  const games: GameInput[] = field.value;
  const gameErrors = games.map((_, index): string | undefined =>
    get(formState.errors, `${name}.${index}.message`),
  );
  const error = fieldState.error?.message ?? gameErrors.find(Boolean);
  const changePoints = (gameIndex: number, side: Side, text: string): void =>
    field.onChange(
      games.map((game, index) =>
        index === gameIndex ? { ...game, [INPUT_KEYS[side]]: text } : game,
      ),
    );

  const renderInput = (game: GameInput, index: number, side: Side): ReactElement => (
    <TextBox
      label={`Game ${index + 1}, ${sideNames[side]}`}
      value={game[INPUT_KEYS[side]]}
      onChangeText={(text) => changePoints(index, side, text)}
      placeholder="0"
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      isInvalid={Boolean(gameErrors[index])}
      boxStyle={styles.column}
      style={styles.input}
    />
  );

  return (
    <Column gap="sm">
      <Row align="flex-end">
        <Text variant="label" style={styles.column}>
          {stackLongPair(sideNames.A)}
        </Text>
        <Text variant="label" align="right" style={styles.column}>
          {stackLongPair(sideNames.B)}
        </Text>
      </Row>
      {games.map((game, index) => (
        <Row key={index} gap="lg">
          {renderInput(game, index, 'A')}
          <Text variant="label" color="textSecondary" isTabular>{`Game ${index + 1}`}</Text>
          {renderInput(game, index, 'B')}
        </Row>
      ))}
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0 },
  input: { textAlign: 'center', fontWeight: '700' },
});
