import { MAX_NAME_LENGTH } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { DeskEntry } from '@/api/schema';
import { Chip } from '@/components/chip';
import type { ControlProps } from '@/components/form/control-props';
import { IDENTIFIER_INPUT, TextField } from '@/components/form/text-field';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SegmentedControl } from '@/components/segmented-control';
import { suggestPlaceholders, type PlayerDraft } from './player-draft';

const KIND_OPTIONS = [
  { value: 'account', label: 'By username' },
  { value: 'typed', label: 'By name' },
] as const;

const KIND_HINTS = {
  account: 'They get an invitation to accept, and earn ranking points.',
  typed: 'For a player without a Shuttle Adda account.',
};

interface PlayerFieldProps {
  /** Such as `Partner`. */
  subject: string;
  /** The entries whose players without an account are suggested, at the desk. */
  deskEntries?: DeskEntry[];
}

/** A form field whose value is a `PlayerDraft`. */
export function PlayerField<Values extends FieldValues, Output>({
  control,
  name,
  subject,
  deskEntries = [],
}: ControlProps<Values, Output> & PlayerFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { kind, text, placeholderId }: PlayerDraft = field.value;
  const isAccount = kind === 'account';
  const suggestions = isAccount || placeholderId ? [] : suggestPlaceholders(deskEntries, text);
  return (
    <Column>
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind}
        onChange={(kind) => field.onChange({ kind, text })}
      />
      <TextField
        ref={field.ref}
        label={`${subject}’s ${isAccount ? 'username' : 'name'}`}
        hint={placeholderId ? 'The same player as in their other category.' : KIND_HINTS[kind]}
        error={fieldState.error?.message}
        value={text}
        onChangeText={(text) => field.onChange({ kind, text })}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="off"
        leading={<Icon name={isAccount ? 'at' : 'account'} size={20} color="textSecondary" />}
        {...(isAccount ? IDENTIFIER_INPUT : { autoCapitalize: 'words', autoCorrect: false })}
      />
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.placeholderId}
              kind="button"
              icon="history"
              title={`${suggestion.name} · ${suggestion.categoryName}`}
              onPress={() =>
                field.onChange({
                  kind,
                  text: suggestion.name,
                  placeholderId: suggestion.placeholderId,
                })
              }
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
