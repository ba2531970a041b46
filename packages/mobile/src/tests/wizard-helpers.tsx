import { fireEvent, screen } from '@testing-library/react-native';
import type { Category, Tournament } from '@/api/schema';
import { TournamentScreen } from '@/features/tournaments/tournament-screen';
import { EditTournamentScreen } from '@/features/wizard/wizard-screen';
import { buildCategory, buildTournament } from './builders';
import { mockApi, type MockRequest } from './mock-api';
import { renderScreen, signIn } from './render-screen';

export const PATH = '/tournaments/tournament-1';

export function renderEditor(overrides: Partial<Tournament> = {}) {
  signIn();
  const tournament = buildTournament({
    status: 'draft',
    viewerRole: 'organiser',
    upiId: 'club@upi',
    ...overrides,
  });
  const requests = mockApi({
    [`GET ${PATH}`]: tournament,
    [`PUT ${PATH}`]: ({ body }: MockRequest) => ({
      ...tournament,
      categories: (body as { categories: Category[] }).categories.map(buildCategory),
    }),
    [`PUT ${PATH}/status`]: null,
  });
  const getSavedBodies = () =>
    requests.filter(({ route }) => route === `PUT ${PATH}`).map(({ body }) => body);
  return {
    app: renderScreen(<EditTournamentScreen id="tournament-1" />, {
      'tournaments/[id]': () => <TournamentScreen id="tournament-1" />,
    }),
    requests,
    getSavedBodies,
  };
}

export async function advanceToStep(stepNumber: number) {
  await screen.findByText(/Step 1 of 5/);
  for (let number = 2; number <= stepNumber; number++) {
    fireEvent.press(screen.getByText('Next'));
    await screen.findByText(new RegExp(`Step ${number} of 5`));
  }
}
