import type { Tournament } from '../../packages/server/src/modules/tournaments/tournaments.schemas';
import { requireSuccess, type ApiClient } from '../../packages/server/tests/support/api-client';

export async function getLiveTournamentId(client: ApiClient): Promise<string> {
  const { items } = await requireSuccess(
    client.get<{ items: Tournament[] }>('/tournaments?phase=live'),
  );
  return items.find(({ name }) => name.startsWith('Deccan Open'))!.id;
}
