import 'react-native-gesture-handler/jestSetup';
import { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { press } from '@/tests/interactions';
import { renderScreen } from '@/tests/render-screen';
import { Button } from '../button';
import { TextField } from '../form/text-field';
import { Sheet } from '.';

// These tests run the library itself. Its mock, which the other tests use, has no portal.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  // It needs worklets, and Jest does not compile this package.
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

function SheetsScreen() {
  const [openCount, setOpenCount] = useState(0);
  return (
    <>
      <Button title="Open form" onPress={() => setOpenCount(1)} />
      {openCount >= 1 && (
        <Sheet
          title="Form"
          isTall
          footer={<Button title="Save" onPress={jest.fn()} />}
          onClose={() => setOpenCount(0)}
        >
          <TextField label="Name" />
          <Button title="Open picker" onPress={() => setOpenCount(2)} />
        </Sheet>
      )}
      {openCount >= 2 && (
        <Sheet title="Picker" onClose={() => setOpenCount(1)}>
          {null}
        </Sheet>
      )}
    </>
  );
}

const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function openForm() {
  renderScreen(<SheetsScreen />);
  await press('Open form');
  await finishAnimation();
}

const listHeadings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

describe('a screen reader', () => {
  it('cannot reach the screen behind a sheet', async () => {
    await openForm();
    expect(screen.queryByLabelText('Open form')).toBeNull();
  });

  it('reaches only the top one of two sheets', async () => {
    await openForm();
    await press('Open picker');
    await finishAnimation();
    expect(listHeadings()).toEqual(['Picker']);
  });

  it('reaches the screen again after the sheet closes', async () => {
    await openForm();
    await press('Close');
    await finishAnimation();
    expect(screen.getByLabelText('Open form')).toBeOnTheScreen();
  });

  it("closes the sheet with iOS's escape gesture", async () => {
    await openForm();
    fireEvent(screen.getByText('Open picker'), 'accessibilityEscape');
    await finishAnimation();
    expect(listHeadings()).toEqual([]);
  });

  it("does not stop at the library's backdrop, background or handle", async () => {
    await openForm();
    expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
  });
});

describe('a sheet and the keyboard', () => {
  it("dismisses the screen's keyboard on opening", async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await openForm();
    expect(dismiss).toHaveBeenCalled();
  });

  it('uses the input that lifts the sheet above the keyboard', async () => {
    await openForm();
    expect(screen.UNSAFE_getAllByType(BottomSheetTextInput.type)).toHaveLength(1);
  });
});

describe('a tall sheet', () => {
  it('keeps its footer outside the scrolling content', async () => {
    await openForm();
    const scrollView = screen.UNSAFE_getAllByType(BottomSheetScrollView).at(-1);
    expect(within(scrollView).queryByText('Save')).toBeNull();
    expect(screen.getByText('Save')).toBeOnTheScreen();
  });
});
