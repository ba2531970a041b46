import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { queryClient } from '@/api/query-client';
import { buildTournament } from '@/tests/builders';
import { pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen } from '@/tests/render-screen';
import { advanceToStep, PATH, renderEditor } from '@/tests/wizard-helpers';
import { WizardScreen } from './wizard-screen';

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
