import { useState, type ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import { createOptions } from '@/components/option';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { CardsSkeleton } from '@/components/skeleton';
import { ShareButton } from '@/features/sharing/share-button';
import { AudienceNotice } from './audience-notice';
import { AwardList } from './award-list';
import { useAwards, usePlayerPage } from './player-queries';
import { PlayerRanks } from './player-ranks';
import { PlayerSummary } from './player-summary';
import { ResultList } from './result-list';
import { TitleList } from './title-list';

const TABS = ['Points', 'Results', 'Titles'] as const;

export function PlayerScreen({ id }: { id: string }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Points');
  const pageQuery = usePlayerPage(id);
  const awardsQuery = useAwards(id);
  // A profile that has become hidden must leave the header too.
  const player = hasUsableData(pageQuery) ? pageQuery.data.player : undefined;

  return (
    <Screen
      title={player?.isViewer ? 'Your player page' : 'Player'}
      subtitle={player?.username ? `@${player.username}` : undefined}
      parentHref="/rankings"
      actions={player && <ShareButton title={player.name} path={`/players/${id}`} />}
      onRefresh={() => Promise.all([pageQuery.refetch(), awardsQuery.refetch()])}
    >
      <QueryState query={pageQuery} skeleton={<CardsSkeleton heroHeight={120} />}>
        {(page) => (
          <>
            {page.player.isViewer && <AudienceNotice />}
            <PlayerSummary page={page} />
            <PlayerRanks page={page} />
            <SegmentedControl options={createOptions(TABS)} value={tab} onChange={setTab} />
            {tab === 'Points' && <AwardList query={awardsQuery} isOwn={page.player.isViewer} />}
            {tab === 'Results' && <ResultList results={page.recentResults} />}
            {tab === 'Titles' && <TitleList titles={page.titles} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
