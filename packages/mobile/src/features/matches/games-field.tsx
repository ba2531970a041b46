import { SIDES, type Side } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { get, useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ControlProps } from '@/components/form/control-props';
import { FieldMessage } from '@/components/form/field';
import { TextBox } from '@/components/form/text-box';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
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

  return (
    <Column gap="sm">
      <Row align="flex-end">
        <View style={styles.gameLabel} />
        {SIDES.map((side) => (
          <Text key={side} variant="label" align="center" style={styles.column}>
            {sideNames[side]}
          </Text>
        ))}
      </Row>
      {games.map((game, index) => (
        <Row key={index}>
          <Text variant="label" style={styles.gameLabel}>{`Game ${index + 1}`}</Text>
          {SIDES.map((side) => (
            <TextBox
              key={side}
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
          ))}
        </Row>
      ))}
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  gameLabel: { width: 60 },
  column: { flex: 1, minWidth: 0 },
  input: { textAlign: 'center', fontWeight: '700' },
});
