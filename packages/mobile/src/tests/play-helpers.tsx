import { screen } from '@testing-library/react-native';
import PlayRoute from '@/app/(tabs)/index';
import { mockApi } from './mock-api';
import { renderScreen } from './render-screen';

export const VENUE_NAME = 'Lakeview Shuttle Arena';

export function getLastQuery(route: string) {
  return mockApi({}).findLast((request) => request.route === route)?.query;
}

export async function renderPlay() {
  const app = renderScreen(<PlayRoute />);
  await screen.findByText(VENUE_NAME);
  return app;
}
