import { fireEvent, screen } from '@testing-library/react-native';
import { buildCategory } from '@/tests/builders';
import { fillField, pressButton } from '@/tests/interactions';
import { advanceToStep, renderEditor } from '@/tests/wizard-helpers';

describe("the wizard's steps", () => {
  it('needs a category before the format', async () => {
    renderEditor({ categories: [] });
    await advanceToStep(2);
    fireEvent.press(screen.getByText('Next'));
    expect(await screen.findByText('Add at least one category.')).toBeOnTheScreen();
  });

  it('names a category after its level and type', async () => {
    renderEditor({ categories: [] });
    await advanceToStep(2);
    fireEvent.press(screen.getByText('Add a category'));
    fireEvent.press(screen.getByRole('radio', { name: 'Doubles' }));
    fireEvent.press(screen.getByText('Save category'));
    expect(await screen.findByText('Open Doubles')).toBeOnTheScreen();
  });

  it("refuses a category's duplicate name in its sheet", async () => {
    renderEditor();
    await advanceToStep(2);
    await pressButton('Add a category');
    await pressButton('Save category');
    expect(await screen.findByText('Another category has this name.')).toBeOnTheScreen();
  });

  it('asks for a missing UPI ID on the step that sets a fee', async () => {
    renderEditor({ upiId: null });
    await advanceToStep(2);
    await pressButton('Next');
    expect(await screen.findByText(/^Add the UPI ID/)).toBeOnTheScreen();
  });

  it('saves a UPI ID that is typed beside the categories', async () => {
    const { getSavedBodies } = renderEditor({ upiId: null });
    await advanceToStep(2);
    await fillField('UPI ID', 'club@upi');
    await pressButton('Next');
    await screen.findByText(/Step 3 of 5/);
    expect(getSavedBodies()[0].upiId).toBe('club@upi');
  });

  it('asks for no UPI ID if every category is free', async () => {
    renderEditor({ upiId: null, categories: [buildCategory({ feePaise: 0 })] });
    await advanceToStep(2);
    expect(screen.queryByLabelText('UPI ID')).toBeNull();
  });

  it('states the cap of the BWF preset in words', async () => {
    renderEditor();
    await advanceToStep(4);
    fireEvent.press(screen.getByRole('radio', { name: 'BWF 3×15' }));
    expect(await screen.findByText(/At 20–20, the next point wins/)).toBeOnTheScreen();
  });

  it('changes the scoring of one round only', async () => {
    renderEditor();
    await advanceToStep(4);
    fireEvent.press(screen.getByLabelText(/^Final,/));
    fireEvent.press(screen.getByRole('radio', { name: 'Best of 3' }));
    fireEvent.press(screen.getByText('Save round'));
    expect(await screen.findByLabelText('Final, Best of 3 to 21')).toBeOnTheScreen();
    expect(screen.getByLabelText('Semifinal, One game to 21')).toBeOnTheScreen();
  });

  it('shows the expected length of play', async () => {
    renderEditor();
    await advanceToStep(5);
    expect(screen.getByText(/^About \d+ hr.* of play$/)).toBeOnTheScreen();
  });

  it('warns when the play does not fit the days', async () => {
    renderEditor({ categories: [buildCategory({ cap: 256, poolSize: 8 })] });
    await advanceToStep(5);
    expect(screen.getByText(/That is a lot for 2 days/)).toBeOnTheScreen();
  });

  it('opens an earlier step from the review', async () => {
    renderEditor();
    await advanceToStep(5);
    await pressButton('Edit categories');
    expect(screen.getByText(/Step 2 of 5/)).toBeOnTheScreen();
  });
});
