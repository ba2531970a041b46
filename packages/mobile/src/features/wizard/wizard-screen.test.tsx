import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { queryClient } from '@/api/query-client';
import { TournamentScreen } from '@/features/tournaments/tournament-screen';
import { buildCategory, buildTournament } from '@/tests/builders';
import { fillField, pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { EditTournamentScreen, WizardScreen } from './wizard-screen';

const PATH = '/tournaments/tournament-1';

function renderEditor(overrides = {}) {
  signIn();
  const tournament = buildTournament({
    status: 'draft',
    viewerRole: 'organiser',
    upiId: 'club@upi',
    ...overrides,
  });
  const requests = mockApi({
    [`GET ${PATH}`]: tournament,
    [`PUT ${PATH}`]: ({ body }) => ({
      ...tournament,
      categories: body.categories.map(buildCategory),
    }),
    [`PUT ${PATH}/status`]: null,
  });
  const getSavedBodies = () =>
    requests.filter(({ route }) => route === `PUT ${PATH}`).map(({ body }) => body);
  return {
    app: renderScreen(<EditTournamentScreen id="tournament-1" />, {
      'tournaments/[id]': () => <TournamentScreen id="tournament-1" />,
    }),
    requests,
    getSavedBodies,
  };
}

async function advanceToStep(stepNumber: number) {
  await screen.findByText(/Step 1 of 5/);
  for (let number = 2; number <= stepNumber; number++) {
    fireEvent.press(screen.getByText('Next'));
    await screen.findByText(new RegExp(`Step ${number} of 5`));
  }
}

async function refetchWithName(name: string) {
  await screen.findByText(/Step 1 of 5/);
  mockApi({
    [`GET ${PATH}`]: buildTournament({
      status: 'draft',
      viewerRole: 'organiser',
      name,
      version: 2,
    }),
  });
  await act(async () => {
    await queryClient.invalidateQueries();
    jest.runOnlyPendingTimers();
  });
}

describe('the wizard', () => {
  it('shows what the first step is missing under its fields', async () => {
    renderScreen(<WizardScreen />);
    fireEvent.press(await screen.findByText('Next'));
    expect(await screen.findByText('Name the tournament.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a venue.')).toBeOnTheScreen();
  });

  it('moves the last day along with the first', async () => {
    renderScreen(<WizardScreen />);
    fireEvent.press(await screen.findByLabelText(/^First day/));
    fireEvent(
      screen.getByTestId('system-picker'),
      'valueChange',
      {},
      new Date('2027-02-05T20:00:00Z'),
    );
    // Only the iOS picker has a Done button.
    screen.queryAllByText('Done').forEach((button) => fireEvent.press(button));
    expect(await screen.findByLabelText('Last day: Sat 6 Feb')).toBeOnTheScreen();
  });

  it('saves a typed prize amount as paise', async () => {
    const { getSavedBodies } = renderEditor();
    fireEvent.changeText(await screen.findByLabelText('Total prize money (optional)'), '₹ 1,200');
    await advanceToStep(2);
    expect(getSavedBodies()[0].prizePaise).toBe(120_000);
  });

  it('keeps the input when the save has no connection', async () => {
    renderEditor();
    mockApi({ [`PUT ${PATH}`]: failWithNetworkError });
    fireEvent.changeText(await screen.findByLabelText('Tournament name'), 'Monsoon Cup');
    fireEvent.press(screen.getByText('Next'));
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Monsoon Cup')).toBeOnTheScreen();
  });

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

  it('shows the tournament as published before the refetch', async () => {
    renderEditor();
    await advanceToStep(5);
    mockApi({ [`GET ${PATH}`]: failWithNetworkError });
    await pressButton('Publish');
    expect(await screen.findByText('Entries open')).toBeOnTheScreen();
  });

  it('opens the tournament after publishing', async () => {
    const { app } = renderEditor();
    await advanceToStep(5);
    fireEvent.press(screen.getByText('Publish'));
    await screen.findByText('Published. Entries are open.');
    expect(app.getPathname()).toBe(PATH);
  });

  it('returns to the step whose field the server refused', async () => {
    renderEditor();
    mockApi({
      [`PUT ${PATH}/status`]: refuse(400, 'Some details need another look.', {
        fields: { upiId: 'Add the UPI ID.' },
      }),
    });
    await advanceToStep(5);
    fireEvent.press(screen.getByText('Publish'));
    expect(await screen.findByText(/Step 1 of 5/)).toBeOnTheScreen();
  });

  it('leaves a published tournament unchanged until it is saved', async () => {
    const { getSavedBodies } = renderEditor({ status: 'open' });
    fireEvent.changeText(await screen.findByLabelText('Tournament name'), 'Monsoon Cup');
    await advanceToStep(5);
    expect(getSavedBodies()).toEqual([]);
  });

  it('saves a published tournament from the first step', async () => {
    const { getSavedBodies } = renderEditor({ status: 'open' });
    fireEvent.changeText(await screen.findByLabelText('Tournament name'), 'Monsoon Cup');
    fireEvent.press(screen.getByText('Save changes'));
    await screen.findByText('Changes saved');
    expect(getSavedBodies()[0].name).toBe('Monsoon Cup');
  });

  it('replaces a cached copy with the refetched tournament', async () => {
    renderEditor();
    await refetchWithName('Renamed Open');
    expect(await screen.findByDisplayValue('Renamed Open')).toBeOnTheScreen();
  });

  it('keeps unsaved input when the tournament is refetched', async () => {
    renderEditor();
    fireEvent.changeText(await screen.findByLabelText('Tournament name'), 'Monsoon Cup');
    await refetchWithName('Renamed Open');
    expect(screen.getByDisplayValue('Monsoon Cup')).toBeOnTheScreen();
  });

  it('saves a pasted UPI ID without its label', async () => {
    const { getSavedBodies } = renderEditor();
    fireEvent.changeText(await screen.findByLabelText('UPI ID'), 'UPI ID: ravi.k@okaxis ');
    await advanceToStep(2);
    expect(getSavedBodies()[0].upiId).toBe('ravi.k@okaxis');
  });

  it('asks before discarding unsaved input', async () => {
    renderScreen(<></>, { wizard: () => <WizardScreen /> });
    await act(async () => router.push('/wizard'));
    fireEvent.changeText(await screen.findByLabelText('Tournament name'), 'Monsoon Cup');
    fireEvent.press(screen.getByLabelText('Back'));
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is closed to anyone but the organiser', async () => {
    renderEditor({ status: 'open', viewerRole: 'viewer' });
    expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
  });
});
