import { createIndiaInstant, getIndiaDate, parseClockTime } from '@shuttle-adda/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from './mock-api';

export async function press(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pickTime(fieldLabel: string, clockTime: string): Promise<void> {
  await press(fieldLabel);
  const instant = createIndiaInstant(getIndiaDate(new Date()), parseClockTime(clockTime));
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, instant);
  // The iOS picker is confirmed in a sheet; Android's dialog closes by itself.
  const doneButton = screen.queryByLabelText('Done');
  if (doneButton) fireEvent.press(doneButton);
}

/** Answers `route` with `reply`, and returns a function that waits for the request's body. */
export function captureBody(route: string, reply: object | null): () => Promise<unknown> {
  const requests = mockApi({ [route]: reply });
  return () =>
    waitFor(() => {
      const request = requests.find((request) => request.route === route);
      if (!request) throw new Error(`no request to ${route} was sent`);
      return request.body;
    });
}
