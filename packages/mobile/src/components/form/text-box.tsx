import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { createStyles, spacing, typography, useColors } from '@/theme';
import { TextInputContext } from '../sheet/sheet-parts';
import { useFieldStyles } from './field';

export interface TextBoxProps extends TextInputProps {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The bordered input that text and search fields share. */
export function TextBox({
  label,
  leading,
  trailing,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const Input = use(TextInputContext);
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        boxStyle,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
      ]}
    >
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        cursorColor={colors.primary}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
