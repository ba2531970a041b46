import { getInitials, getItemAt, sumBy } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Player } from '@/api/schema';
import { radius, useColors, type Tone } from '@/theme';
import { Icon } from './icon';
import { RemoteImage } from './remote-image';
import { Text } from './text';

type AvatarPlayer = Pick<Player, 'name' | 'photoUrl'> & Partial<Pick<Player, 'kind'>>;

const NAME_TONES: Tone[] = ['primary', 'info', 'warning', 'blue', 'danger'];
const ANONYMOUS_ICONS = {
  hidden: 'eyeOff',
  deleted: 'accountOff',
  shown: null,
  placeholder: null,
} as const;

function getNameTone(name: string): Tone {
  return getItemAt(
    NAME_TONES,
    sumBy([...name], (character) => character.charCodeAt(0)) % NAME_TONES.length,
  );
}

/** The photo, over the initials that show while it loads or if there is none. */
export function Avatar({
  player,
  size = 40,
}: {
  player: AvatarPlayer;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const anonymousIcon = ANONYMOUS_ICONS[player.kind ?? 'shown'];
  const tone = anonymousIcon ? 'neutral' : getNameTone(player.name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      {anonymousIcon ? (
        <Icon name={anonymousIcon} size={size / 2} color={tone} />
      ) : (
        <Text
          variant="tag"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.6 }}
        >
          {getInitials(player.name)}
        </Text>
      )}
      {player.photoUrl && (
        <RemoteImage
          path={player.photoUrl}
          label=""
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
