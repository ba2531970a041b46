import { act, fireEvent, screen } from '@testing-library/react-native';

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
