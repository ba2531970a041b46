import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TabBar } from './tab-bar';

const navigate = jest.fn();

function renderTabBar() {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const props = {
    state: { index: 0, routes: [{ name: 'live' }] },
    navigation: { navigate },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };
  render(<TabBar {...props} />);
}

describe('TabBar', () => {
  it('stays above the home indicator', () => {
    renderTabBar();
    expect(screen.root).toHaveStyle({ paddingBottom: 34 });
  });

  it('tells a screen reader which tab is open', () => {
    renderTabBar();
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Live');
  });

  it('opens the tab that is pressed', () => {
    renderTabBar();
    fireEvent.press(screen.getByLabelText('Play'));
    expect(navigate).toHaveBeenCalledWith('index');
  });
});
