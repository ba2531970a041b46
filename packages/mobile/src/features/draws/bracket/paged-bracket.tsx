import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { spacing } from '@/theme';
import { BracketCanvas, type BracketCanvasProps } from './bracket-canvas';
import { countSections, getSectionRounds, locateOwnEntry } from './bracket-sections';

/** Shows `rounds` one section at a time, starting with the viewer's own. */
export function PagedBracket({
  rounds,
  ...props
}: Omit<BracketCanvasProps, 'initialRowIndex'>): ReactElement {
  const [location, setLocation] = useState(() => locateOwnEntry(rounds, props.view.entries));
  const sectionCount = countSections(rounds);
  const sectionIndex = Math.min(location.sectionIndex, sectionCount - 1);
  const changeSection = (step: number): void =>
    setLocation({ sectionIndex: sectionIndex + step, rowIndex: 0 });

  return (
    <>
      {sectionCount > 1 && (
        <Row justify="space-between" style={styles.pager}>
          <IconButton
            icon="chevronLeft"
            label="Previous section"
            isDisabled={sectionIndex === 0}
            onPress={() => changeSection(-1)}
          />
          <Text variant="cardTitle" aria-live="polite">
            Section {sectionIndex + 1} of {sectionCount}
          </Text>
          <IconButton
            icon="chevronRight"
            label="Next section"
            isDisabled={sectionIndex === sectionCount - 1}
            onPress={() => changeSection(1)}
          />
        </Row>
      )}
      <BracketCanvas
        key={sectionIndex}
        rounds={getSectionRounds(rounds, sectionIndex)}
        initialRowIndex={location.rowIndex}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: spacing.xs } });
