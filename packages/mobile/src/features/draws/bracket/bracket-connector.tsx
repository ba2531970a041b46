import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { COLUMN_GAP } from './bracket-geometry';

const LINE_WIDTH = 1.5;

interface BracketConnectorProps {
  left: number;
  startY: number;
  endY: number;
}

/** The elbow from a card to the card of the next round. */
export function BracketConnector({ left, startY, endY }: BracketConnectorProps): ReactElement {
  const styles = useStyles();
  const elbowFrame = { left, top: Math.min(startY, endY), height: Math.abs(endY - startY) };
  const stemFrame = { left: left + COLUMN_GAP / 2, top: endY - LINE_WIDTH / 2 };
  return (
    <>
      <View style={[styles.line, startY < endY ? styles.downElbow : styles.upElbow, elbowFrame]} />
      <View style={[styles.line, styles.stem, stemFrame]} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  line: { position: 'absolute', width: COLUMN_GAP / 2, borderColor: colors.borderStrong },
  downElbow: { borderTopWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
  upElbow: { borderBottomWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
  stem: { borderTopWidth: LINE_WIDTH },
}));
