import { MINUTE_MS } from '@shuttle-adda/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NextMatch, PlayerTournament } from '@/api/schema';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { playSuccessHaptic } from '@/platform/haptics';
import { TopLayer } from '@/platform/top-layer';
import { createStyles, layout, radius, shadows, spacing } from '@/theme';
import { useNextMatches, useNextMatchUpdates } from './next-match-queries';

/** A call in older data, such as the cache of an earlier launch, is not announced. */
const MAX_DATA_AGE_MS = 5 * MINUTE_MS;

function Banner({
  tournamentId,
  match,
}: {
  tournamentId: string;
  match: NextMatch;
}): ReactElement | null {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const [isDismissed, setIsDismissed] = useState(false);
  // The hall display is public, whoever opened it.
  const isOnHallDisplay = usePathname().endsWith('/display');
  const title = `You are called to ${match.courtName ?? 'your court'}`;

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function openLive(): void {
    setIsDismissed(true);
    router.navigate(`/tournaments/${tournamentId}/live`);
  }

  if (isDismissed || isOnHallDisplay) return null;
  return (
    <TopLayer>
      <View style={[styles.layer, { top }]}>
        <View role="alert" style={styles.banner}>
          <Touchable label={`${title}. Open Live`} onPress={openLive} style={styles.message}>
            <Icon name="bellRing" size={28} color="ink" />
            <Column gap="none" isFlexible>
              <Text variant="cardTitle" color="ink">
                {title}
              </Text>
              <Text variant="caption" color="ink" numberOfLines={2}>
                {match.categoryName} · vs {match.opponentName}
              </Text>
            </Column>
          </Touchable>
          <IconButton
            icon="close"
            label="Dismiss the call"
            color="ink"
            onPress={() => setIsDismissed(true)}
          />
        </View>
      </View>
    </TopLayer>
  );
}

function CallListener({
  tournament,
  isCurrent,
}: {
  tournament: PlayerTournament;
  isCurrent: boolean;
}): ReactElement | null {
  const { id, nextMatch } = tournament;
  useNextMatchUpdates(id);
  if (!isCurrent || nextMatch?.state !== 'called') return null;
  // Each call has its own key, so a dismissed banner returns when the match moves to another court.
  return (
    <Banner key={`${nextMatch.id} ${nextMatch.calledAt}`} tournamentId={id} match={nextMatch} />
  );
}

/** Listens to the user's running tournaments on every screen, and announces a call. */
export function CallBanner(): ReactElement {
  const { data: tournaments = [], dataUpdatedAt } = useNextMatches();
  const isCurrent = Date.now() - dataUpdatedAt < MAX_DATA_AGE_MS;
  return (
    <>
      {tournaments
        .filter(({ isRunning, nextMatch }) => isRunning || nextMatch)
        .map((tournament) => (
          <CallListener key={tournament.id} tournament={tournament} isCurrent={isCurrent} />
        ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: layout.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.gold,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
