import { formatTime } from '@shuttle-adda/domain';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/brand-mark';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { OfflineBanner } from '@/components/offline-banner';
import { useIsLiveConnected } from '@/features/live-updates/live-subscriptions';
import type { TournamentDay } from '@/features/schedule/tournament-day';
import { useDocumentTitle } from '@/platform/use-document-title';
import { useNow } from '@/platform/use-now';
import { createStyles, spacing } from '@/theme';
import { listPublicCourtSlots } from '../court-slots';
import { findIdleMessage } from '../idle-message';
import { DisplayCourt } from './display-court';
import { computeDisplayLayout } from './display-layout';
import { DisplayPanel } from './display-panel';
import { DisplayText } from './display-text';

const PAGE_DURATION_MS = 10_000;
const BRAND_MARK_SIZE = 32;
const IDLE_ICON_SIZE = 72;

export function DisplayBoard({
  day,
  onClose,
}: {
  day: TournamentDay;
  onClose: () => void;
}): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [bannerHeight, setBannerHeight] = useState(0);
  const now = useNow(PAGE_DURATION_MS);
  const isConnected = useIsLiveConnected(day.tournament.id);
  useDocumentTitle(day.tournament.name);

  const idleMessage = findIdleMessage(day);
  const slots = idleMessage ? [] : listPublicCourtSlots(day);
  const layout = computeDisplayLayout(
    { width: width - left - right, height: height - top - bottom - bannerHeight },
    slots.length,
  );
  const { scale, columnCount, rowCount, pageCount } = layout;
  const pageIndex = Math.floor(now.getTime() / PAGE_DURATION_MS) % pageCount;
  const pageSize = columnCount * rowCount;
  const gap = spacing.md * scale;
  const titleVariant = layout.isLandscape ? 'title' : 'cardTitle';

  return (
    <View
      style={[
        styles.board,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <StatusBar hidden />
      <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
        <OfflineBanner />
      </View>
      <Column isFlexible style={{ gap, padding: gap }}>
        <Row style={{ gap }}>
          <BrandMark size={BRAND_MARK_SIZE * scale} />
          <Row isFlexible role="heading">
            <DisplayText variant={titleVariant} scale={scale}>
              {day.tournament.name}
            </DisplayText>
          </Row>
          {(!isConnected || pageCount > 1) && (
            <DisplayText variant="label" scale={scale} color="gold">
              {isConnected ? `Page ${pageIndex + 1} of ${pageCount}` : 'Connecting…'}
            </DisplayText>
          )}
          <DisplayText variant={titleVariant} scale={scale} isTabular>
            {formatTime(now)}
          </DisplayText>
          <IconButton
            icon="close"
            label="Close the hall display"
            color="onCourtSecondary"
            onPress={onClose}
          />
        </Row>
        <Column isFlexible style={[{ gap }, layout.isLandscape && styles.row]}>
          <View style={[styles.grid, { margin: -gap / 3 }, slots.length === 0 && styles.centered]}>
            {slots.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize).map((slot) => (
              <View
                key={slot.id}
                style={{
                  width: `${100 / columnCount}%`,
                  height: `${100 / rowCount}%`,
                  padding: gap / 3,
                }}
              >
                <DisplayCourt
                  day={day}
                  slot={slot}
                  scale={layout.tileScale}
                  isTall={layout.isTileTall}
                />
              </View>
            ))}
            {slots.length === 0 && (
              <Column align="center" isFlexible style={{ gap }}>
                <Icon
                  name={idleMessage?.icon ?? 'clock'}
                  size={IDLE_ICON_SIZE * scale}
                  color="gold"
                />
                <DisplayText variant={titleVariant} scale={scale}>
                  {idleMessage?.title ?? 'Between matches'}
                </DisplayText>
              </Column>
            )}
          </View>
          <DisplayPanel day={day} layout={layout} />
        </Column>
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  board: { flex: 1, overflow: 'hidden', backgroundColor: colors.courtBackground },
  row: { flexDirection: 'row' },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  centered: { alignContent: 'center', justifyContent: 'center' },
}));
