import type { ReactElement } from 'react';
import { createStyles, radius } from '@/theme';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { TextBox } from './text-box';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

const MAX_SEARCH_LENGTH = 60;

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextBox
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      boxStyle={useStyles().box}
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  box: { paddingRight: 2, borderRadius: radius.full, borderColor: colors.border },
}));
