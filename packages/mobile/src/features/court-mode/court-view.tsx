import { formatScoring, type MatchLog } from '@shuttle-adda/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { goBack } from '@/platform/navigation';
import { useDocumentTitle } from '@/platform/use-document-title';
import { createStyles, layout, spacing } from '@/theme';
import { CourtControls } from './court-controls';
import { CourtSheet, type CourtSheetName } from './court-sheets';
import { Scoreboard } from './scoreboard';
import { SyncTag } from './sync-tag';

/** Its height is fixed, so that a change of the sync tag never moves the rally buttons. */
function CourtHeader({ log }: { log: MatchLog }): ReactElement {
  return (
    <Row gap="xs" style={useStyles().header}>
      <IconButton icon="back" label="Back" color="onCourt" onPress={() => goBack('/me/scoring')} />
      <Column gap="none" isFlexible>
        <Text
          variant="screenTitle"
          color="onCourt"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {log.title}
        </Text>
        <Row justify="space-between">
          <Text
            variant="caption"
            color="onCourtSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {formatScoring(log.scoring)}
          </Text>
          <SyncTag matchId={log.matchId} />
        </Row>
      </Column>
    </Row>
  );
}

export function CourtView({
  log,
  isReadOnly,
}: {
  log: MatchLog;
  isReadOnly: boolean;
}): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [sheetName, setSheetName] = useState<CourtSheetName | null>(null);
  // A browser may refuse the wake lock, and then reports releasing it as an error.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useDocumentTitle(log.title);

  const sharedProps = { log, isLandscape, isReadOnly };
  return (
    <SafeAreaView style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <Column gap="none" isFlexible style={styles.content}>
        <CourtHeader log={log} />
        <Column gap={isLandscape ? 'none' : 'md'} isFlexible>
          <Scoreboard {...sharedProps} onChooseServer={() => setSheetName('service')} />
          <CourtControls {...sharedProps} onOpenMenu={() => setSheetName('menu')} />
        </Column>
      </Column>
      {sheetName && !isReadOnly && (
        <CourtSheet log={log} name={sheetName} onChange={setSheetName} />
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.courtBackground },
  content: {
    width: '100%',
    maxWidth: layout.wideContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  header: { marginLeft: -10, paddingVertical: spacing.sm },
}));
