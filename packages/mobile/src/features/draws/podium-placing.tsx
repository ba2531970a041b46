import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NamedEntry } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Tag, type TagProps } from '@/components/tag';
import { spacing } from '@/theme';

/** An entry in the podium's list, with a row for each player. A pair shares one tag above its rows. */
export function PodiumPlacing({ entry, tag }: { entry: NamedEntry; tag: TagProps }): ReactElement {
  const isPair = entry.players.length > 1;
  return (
    <View>
      {isPair && (
        <Row style={styles.pairTag}>
          <Tag {...tag} />
        </Row>
      )}
      {entry.players.map((player, index) => (
        <ListRow
          key={index}
          title={player.isViewer ? 'You' : player.name}
          subtitle={player.city ?? undefined}
          label={[tag.text, player.name, player.city].filter(Boolean).join(', ')}
          leading={<Avatar player={player} />}
          trailing={isPair ? undefined : <Tag {...tag} />}
          onPress={player.id === null ? undefined : () => router.push(`/players/${player.id}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pairTag: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
