import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import type { Scoresheet } from '@/api/schema';
import { CourtModeScreen } from '@/features/court-mode/court-mode-screen';
import { ScoringSync } from '@/features/court-mode/scoring-sync';
import { useSwappedEndsStore } from '@/features/court-mode/swapped-ends';
import { buildMatch, buildPage } from './builders';
import { mockApi } from './mock-api';
import { renderScreen, signIn } from './render-screen';
import { buildScoresheet } from './scoring-builders';

/** Court mode sends an event after the next frame. */
const FRAME_DURATION_MS = 20;

export const SCORESHEET = 'GET /matches/match-1/scoresheet';
export const RALLIES = 'POST /matches/match-1/rallies';
export const CONFIRM = 'POST /matches/match-1/confirm';
export const ACKNOWLEDGEMENT = { lastSequence: 1, match: buildMatch() };
export const COURT_MODE = <CourtModeScreen matchId="match-1" />;

/** Signs in a scorer whose events the server accepts. */
export function setUpCourtMode() {
  signIn();
  useSwappedEndsStore.setState(useSwappedEndsStore.getInitialState());
  mockApi({
    'GET /me/scoresheets': buildPage([]),
    [RALLIES]: ACKNOWLEDGEMENT,
    [CONFIRM]: ACKNOWLEDGEMENT,
  });
}

export function buildSetScore(...games: [number, number][]) {
  return { type: 'setScore' as const, games: games.map(([a, b]) => ({ a, b })) };
}

export function getRallyButton(name: string) {
  return screen.getByRole('button', { name: new RegExp(`rally for ${name}`) });
}

export function getScore() {
  return ['A', 'B'].map((side) => screen.getByTestId(`points-${side}`).props.children).join('–');
}

export function getRequestBodies(route: string) {
  return mockApi({})
    .filter((request) => request.route === route)
    .map(({ body }) => body);
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(FRAME_DURATION_MS);
}

export async function addRallies(name: string, rallyCount = 1) {
  for (let index = 0; index < rallyCount; index++)
    await pressButton(new RegExp(`rally for ${name}`));
}

export function renderWithSync(
  element: ReactElement | null,
  routes?: Record<string, ComponentType>,
) {
  return renderScreen(
    <>
      {element}
      <ScoringSync />
    </>,
    routes,
  );
}

export async function openCourt(overrides: Partial<Scoresheet> = {}) {
  mockApi({ [SCORESHEET]: buildScoresheet(overrides) });
  const app = renderWithSync(COURT_MODE);
  await screen.findByTestId('points-A');
  return app;
}
