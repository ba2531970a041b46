import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radius } from '@/theme';

// A screen reader stops at the library's own background and handle, although neither has an action.

export function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
}));
