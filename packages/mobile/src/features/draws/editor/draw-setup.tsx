import { countPools, formatCount, MIN_DRAW_ENTRIES } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Category, NamedEntry } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { HeroCard } from '@/components/hero-card';
import { List } from '@/components/list';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ScrollBody } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { IncompletePairsNotice } from '../incomplete-pairs-notice';
import { openDeskEntry } from './editor-header';

interface DrawSetupProps {
  category: Category;
  entries: NamedEntry[];
  incompletePairs: NamedEntry[];
}

function describeDraw({ format, poolSize }: Category, entryCount: number): string {
  const structure =
    format === 'knockout'
      ? 'A straight knockout'
      : `${formatCount(countPools(entryCount, poolSize), 'pool')}, then a knockout`;
  return `${structure}. Entries are placed by your seeds, then by ranking points, then by lot.`;
}

function SetupNotices({ category, incompletePairs }: DrawSetupProps): ReactElement {
  return (
    <>
      {category.submittedCount > 0 && (
        <Notice
          tone="warning"
          icon="receipt"
          text={`${formatCount(category.submittedCount, 'payment is', 'payments are')} waiting for review. Only approved entries are drawn.`}
        />
      )}
      <IncompletePairsNotice pairs={incompletePairs} />
    </>
  );
}

function EntryCard({ entry }: { entry: NamedEntry }): ReactElement {
  return (
    <Card isFlush>
      <ListRow
        title={entry.name}
        subtitle={`Entry #${entry.number}`}
        leading={entry.players[0] && <Avatar player={entry.players[0]} size={32} />}
        trailing={entry.checkedIn && <Tag text="In" tone="success" />}
      />
    </Card>
  );
}

/** The editor's body before the draw is made: who will be drawn, and who will not. */
export function DrawSetup(props: DrawSetupProps): ReactElement {
  const { category, entries } = props;
  const addEntry = (): void =>
    openDeskEntry({ tournamentId: category.tournamentId, categoryId: category.id });
  if (entries.length < MIN_DRAW_ENTRIES) {
    return (
      <ScrollBody>
        <StateMessage
          icon="accounts"
          title="Not enough entries yet"
          message="A draw needs two approved entries. Approve payments or add entries at the desk."
          action={{ title: 'Add a desk entry', onPress: addEntry }}
        />
        <SetupNotices {...props} />
      </ScrollBody>
    );
  }
  return (
    <List
      items={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <EntryCard entry={entry} />}
      header={
        <>
          <HeroCard>
            <Text variant="heading" color="onHero" role="heading">
              {entries.length} entries are ready
            </Text>
            <Text color="onHeroSecondary">{describeDraw(category, entries.length)}</Text>
          </HeroCard>
          <SetupNotices {...props} />
        </>
      }
      footer={<DashedTile icon="accountAdd" title="Add a desk entry" onPress={addEntry} />}
    />
  );
}
