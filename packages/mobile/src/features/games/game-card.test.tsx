import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildPlayer } from '@/tests/builders';
import { buildGame } from '@/tests/game-builders';
import { renderScreen } from '@/tests/render-screen';
import { GameCard } from './game-card';

const players = ['Arjun', 'Kiran', 'Priya', 'Zoya'].map((name) => buildPlayer(name));

function renderCard(playerCount: number, window: { width: number; fontScale: number }) {
  Dimensions.set({ window: { height: 800, scale: 2, ...window } });
  renderScreen(<GameCard game={buildGame({ players, playerCount, slots: 8 })} now={new Date()} />);
}

describe('GameCard', () => {
  it.each([
    { width: 390, fontScale: 1, expected: '+4' },
    { width: 320, fontScale: 1, expected: '+6' },
    { width: 390, fontScale: 1.3, expected: '+6' },
  ])(
    'counts $expected of 7 players at width $width and font scale $fontScale',
    async ({ expected, ...window }) => {
      renderCard(7, window);
      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  it('has no counter when every avatar fits', async () => {
    renderCard(4, { width: 390, fontScale: 1 });
    await screen.findByText('4 places left');
    expect(screen.queryByText(/^\+\d/)).toBeNull();
  });
});
