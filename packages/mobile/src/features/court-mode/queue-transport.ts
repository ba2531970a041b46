import type { QueueTransport, TransportResponse } from '@shuttle-adda/domain';
import { api, getResponseBody } from '@/api/client';
import { ApiError, getErrorMessage } from '@/api/errors';
import { queryClient } from '@/api/query-client';
import type { Acknowledgement } from '@/api/schema';
import { useSessionStore } from '@/api/session-store';
import { scoresheetKeys } from './scoresheet-queries';

const acknowledgedVersions = new Map<string, number>();

/** The version of the match that this device's last batch produced. */
export function getAcknowledgedVersion(matchId: string): number {
  return acknowledgedVersions.get(matchId) ?? 0;
}

function refetchScoresheets(): void {
  void queryClient.invalidateQueries({ queryKey: scoresheetKeys.all });
}

async function sendAsUser(
  userId: string,
  sendRequest: () => Promise<Acknowledgement>,
): Promise<TransportResponse> {
  if (useSessionStore.getState().session?.userId !== userId) {
    throw new Error(`the session does not belong to userId ${userId}`);
  }
  try {
    const body = await sendRequest();
    acknowledgedVersions.set(body.match.id, body.match.version);
    if (body.match.status === 'done') refetchScoresheets();
    return { status: 200, body };
  } catch (error) {
    // An error without a code came from something other than our server.
    if (!(error instanceof ApiError) || error.code === 'unknown') throw error;
    if (error.status < 500) refetchScoresheets();
    return { status: error.status, body: { code: error.code, message: getErrorMessage(error) } };
  }
}

export function createQueueTransport(userId: string): QueueTransport {
  return {
    postEvents: (id, body) =>
      sendAsUser(userId, () =>
        getResponseBody(api.POST('/matches/{id}/rallies', { params: { path: { id } }, body })),
      ),
    postConfirmation: (id, body) =>
      sendAsUser(userId, () =>
        getResponseBody(api.POST('/matches/{id}/confirm', { params: { path: { id } }, body })),
      ),
  };
}
