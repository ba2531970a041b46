import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Player } from '@/api/schema';
import { Touchable } from '@/components/touchable';

interface PlayerLinkProps {
  player: Player;
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the player's page. A hidden or deleted player has none, so their content is inert. */
export function PlayerLink({ player: { id }, label, ...props }: PlayerLinkProps): ReactElement {
  if (id === null) return <View accessible role="group" aria-label={label} {...props} />;
  return <Touchable label={label} onPress={() => router.push(`/players/${id}`)} {...props} />;
}
