import type { Finish, RankingBoard } from '@shuttle-adda/domain';
import type { Player } from '@/api/schema';

export const FINISH_LABELS: Record<Finish, string> = {
  champion: 'Champion',
  final: 'Runner-up',
  semifinal: 'Semifinalist',
  quarterfinal: 'Quarterfinalist',
  participation: 'Took part',
};

export function formatBoardArea({ city, state }: RankingBoard): string {
  return city ?? state ?? 'India';
}

export function formatRankedName(player: Player): string {
  return player.isViewer ? 'You' : player.name;
}

export function describeRank(rank: number, player: Player, points: number): string {
  return `Rank ${rank}, ${formatRankedName(player)}, ${points} points`;
}
