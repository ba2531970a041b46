import { fireEvent, screen } from '@testing-library/react-native';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { renderScreen } from '@/tests/render-screen';
import { CitySheet } from './city-sheet';

function renderSheet(reply) {
  const onSelect = jest.fn();
  mockApi({ 'GET /cities': reply });
  renderScreen(<CitySheet onSelect={onSelect} onClose={jest.fn()} />);
  return onSelect;
}

describe('CitySheet', () => {
  it('selects a listed city with its coordinates', async () => {
    const city = { city: 'Bengaluru', state: 'Karnataka', latitude: 12.97, longitude: 77.59 };
    const onSelect = renderSheet([city]);
    fireEvent.press(await screen.findByText('Bengaluru'));
    expect(onSelect).toHaveBeenCalledWith(city);
  });

  it('takes a typed town and its state, even without a connection', async () => {
    const onSelect = renderSheet(failWithNetworkError);
    fireEvent.changeText(await screen.findByLabelText('Search city or town'), ' Moinabad ');
    fireEvent.press(await screen.findByText('Use “Moinabad”'));
    fireEvent.press(await screen.findByText('Telangana'));
    expect(onSelect).toHaveBeenCalledWith({ city: 'Moinabad', state: 'Telangana' });
  });
});
