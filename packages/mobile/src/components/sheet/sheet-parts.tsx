import { useIsFocused } from 'expo-router';
import {
  createContext,
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useStableCallback } from '@/platform/use-stable-callback';
import { spacing } from '@/theme';
import { confirmDiscard } from '../confirm-dialog';
import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { Text } from '../text';

/** A sheet is open while it is mounted, so its draft state starts afresh each time. */
export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes most of the screen whatever its content, for a long list or search results. */
  isTall?: boolean;
  /** Asks before the user closes the sheet, and turns off swiping it down. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** The native sheet needs its own text input in order to move above the keyboard. */
export const TextInputContext =
  createContext<ComponentType<TextInputProps & { ref?: Ref<TextInput> }>>(TextInput);

/** A sheet must not stay over the next screen. */
export function useCloseOnBlur(onClose: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
}

/** Returns the handler for the user's ways of closing a sheet. */
export function useCloseRequest(onClose: () => void, hasUnsavedInput = false): () => void {
  return useStableCallback(async () => {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  });
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactElement {
  return (
    <Row style={styles.header}>
      <Column gap="none" isFlexible>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginRight: -spacing.sm } });
