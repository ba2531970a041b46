import { getItemAt } from '@shuttle-adda/domain';
import { waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { buildTournament } from './builders';
import { buildDeskEntry, buildMember } from './entry-builders';
import { mockApi } from './mock-api';
import { renderScreen, signIn } from './render-screen';

export const DESK_ROUTE = 'GET /tournaments/tournament-1/desk-entries';

export const tournament = buildTournament({ viewerRole: 'organiser' });
export const submitted = buildDeskEntry(1, 'Dev Chauhan', {
  status: 'submitted',
  paymentMethod: null,
  txnRef: '401599120446',
});
export const arjun = buildDeskEntry(2, 'Arjun Reddy');
export const pair = buildDeskEntry(3, 'Arjun Reddy / Kiran Shetty', {
  categoryName: 'Open Doubles',
});
export const walkIn = buildDeskEntry(4, 'Omkar Lad', {
  paymentMethod: 'cash',
  members: [buildMember('Omkar Lad', { state: 'withoutAccount', placeholderId: 'placeholder-1' })],
});

/** Returns a function that waits for the body of the request to a route. */
export function renderDesk(element: ReactElement, entries: object, replies = {}) {
  signIn();
  const requests = mockApi({
    'GET /tournaments/tournament-1': tournament,
    [DESK_ROUTE]: entries,
    ...replies,
  });
  renderScreen(element);
  const getBody = (route: string) =>
    waitFor(
      () =>
        getItemAt(
          requests.filter((request) => request.route === route),
          0,
        ).body,
    );
  return { requests, getBody };
}
