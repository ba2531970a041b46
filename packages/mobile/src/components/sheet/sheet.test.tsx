import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { press, pressButton } from '@/tests/interactions';
import { renderScreen } from '@/tests/render-screen';
import { TextField } from '../form/text-field';
import { MenuSheet } from '../menu-sheet';
import { Sheet } from '.';

function SheetsScreen() {
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>('menu');
  const [text, setText] = useState('');
  const close = () => setOpenSheet(null);
  return (
    <>
      {openSheet === 'menu' && (
        <MenuSheet
          title="Menu"
          items={[{ title: 'Edit', onPress: () => setOpenSheet('form') }]}
          onClose={close}
        />
      )}
      {openSheet === 'form' && (
        <Sheet title="Form" hasUnsavedInput={text !== ''} onClose={close}>
          <TextField
            label="Digits"
            value={text}
            onChangeText={(nextText) => setText(nextText.replace(/\D/g, ''))}
          />
        </Sheet>
      )}
    </>
  );
}

async function openForm() {
  renderScreen(<SheetsScreen />);
  await press('Edit');
  return screen.findByLabelText('Digits');
}

describe('Sheet', () => {
  it('dismisses its modal when it unmounts, which removes it from the portal', async () => {
    const dismiss = jest.spyOn((BottomSheetModal as unknown as () => void).prototype, 'dismiss');
    renderScreen(<SheetsScreen />);
    await press('Close');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  it('stays open when it replaces another sheet', async () => {
    await openForm();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('Form')).toBeOnTheScreen();
    expect(screen.queryByText('Menu')).toBeNull();
  });

  it('shows typed text before the screen has passed it back', async () => {
    const field = await openForm();
    const renderedValues: unknown[] = [];
    const { render } = TextInput.prototype;
    const spy = jest.spyOn(TextInput.prototype, 'render').mockImplementation(function (
      this: TextInput,
    ) {
      renderedValues.push(this.props.value);
      return render.call(this);
    });
    fireEvent.changeText(field, '4a');
    spy.mockRestore();
    expect([...new Set(renderedValues)]).toEqual(['4a', '4']);
  });

  it('asks before closing discards typed text', async () => {
    fireEvent.changeText(await openForm(), '4');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Digits')).toHaveDisplayValue('4');
  });

  it('closes once the user discards typed text', async () => {
    fireEvent.changeText(await openForm(), '4');
    await press('Close');
    await pressButton('Discard');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByText('Form')).toBeNull();
  });

  it('removes typed text that the screen rejects', async () => {
    fireEvent.changeText(await openForm(), 'a');
    expect(screen.getByLabelText('Digits')).toHaveDisplayValue('');
  });
});
