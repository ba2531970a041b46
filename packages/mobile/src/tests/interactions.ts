import { createIndiaInstant, getIndiaDate, parseClockTime } from '@shuttle-adda/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from './mock-api';

export async function press(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Presses the last button with this name, which is the one in a dialog if a dialog is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  // The handler's promise is not awaited, since it may itself wait for a confirm dialog.
  await act(async () => void fireEvent.press(buttons.at(-1)!));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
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
