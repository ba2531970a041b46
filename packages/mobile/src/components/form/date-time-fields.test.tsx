import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useNow } from '@/platform/use-now';
import { pickTime, press } from '@/tests/interactions';
import { renderScreen } from '@/tests/render-screen';
import { DateField, TimeField } from './date-time-fields';

function RerenderingField({ onChange }: { onChange: (date: string) => void }) {
  useNow(1000);
  return <DateField label="Date" value="" onChange={(date) => onChange(date)} />;
}

describe('DateField', () => {
  it.each([
    ['2027-01-16', 'Sat 16 Jan'],
    ['2028-01-16', '16 Jan 2028'],
  ])('shows %s as %s in 2027', (date, expected) => {
    renderScreen(<DateField label="Date" value={date} onChange={jest.fn()} />);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the system pickers', () => {
  it('give the time in India, whatever the zone of the phone', async () => {
    const onChange = jest.fn();
    renderScreen(<TimeField label="Start" value="" onChange={onChange} />);
    await pickTime('Start: Choose', '00:30');
    expect(onChange).toHaveBeenCalledWith('00:30');
  });

  it('change nothing when they are dismissed', async () => {
    const onChange = jest.fn();
    renderScreen(<TimeField label="Start" value="" onChange={onChange} />);
    await press('Start: Choose');
    if (Platform.OS === 'ios') await press('Close');
    else fireEvent(screen.getByTestId('system-picker'), 'dismiss');
    await waitFor(() => expect(screen.queryByTestId('system-picker')).toBeNull());
    expect(onChange).not.toHaveBeenCalled();
  });

  it('give the date in India after the screen has rendered again', async () => {
    const onChange = jest.fn();
    renderScreen(<RerenderingField onChange={onChange} />);
    await press('Date: Choose');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    fireEvent(
      screen.getByTestId('system-picker'),
      'valueChange',
      {},
      new Date('2027-01-15T23:30Z'),
    );
    if (Platform.OS === 'ios') await press('Done');
    expect(onChange).toHaveBeenCalledWith('2027-01-16');
  });

  if (Platform.OS === 'android') {
    it('keep the props whose change would reopen the Android dialog', async () => {
      renderScreen(<RerenderingField onChange={jest.fn()} />);
      await press('Date: Choose');
      const { value, onValueChange, onDismiss } = screen.getByTestId('system-picker').props;
      await act(() => jest.advanceTimersByTimeAsync(1000));
      expect(screen.getByTestId('system-picker').props).toEqual(
        expect.objectContaining({ value, onValueChange, onDismiss }),
      );
    });
  }
});
