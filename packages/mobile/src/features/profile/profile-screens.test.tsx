import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { buildAccount } from '@/tests/builders';
import { fillField, pressButton } from '@/tests/interactions';
import { failWithNetworkError, mockApi, refuse } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { ProfileEditScreen, ProfileSetupScreen } from './profile-screens';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///compressed.jpg' }) };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ resize: jest.fn(), renderAsync: async () => image }) },
  };
});
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => new Blob([uri])) }));

const NEW_ACCOUNT = {
  name: null,
  city: null,
  state: null,
  level: null,
  visibility: 'private',
  hasProfile: false,
} as const;
const WITH_PHOTO = { photoUrl: '/players/user-1/photo?version=1' };
const launchPicker = jest.mocked(launchImageLibraryAsync);

/** Opens `element` above two screens, so that returning differs from going to Play. */
function openAboveGame(element) {
  const app = renderScreen(<></>, { profile: () => element });
  act(() => router.push('/games/game-1'));
  act(() => router.push('/profile'));
  return app;
}

async function completeSetup() {
  await fillField('Name', ' प्रिया शर्मा ');
  await pressButton(/^City/);
  await pressButton('Pune, Maharashtra');
  fireEvent.press(screen.getByRole('radio', { name: 'Advanced' }));
  fireEvent.press(screen.getByRole('radio', { name: /^Players in my events/ }));
  await pressButton('Save profile');
}

beforeEach(() => {
  launchPicker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 3000, height: 3000 }],
  });
  mockApi({
    'GET /cities': [{ city: 'Pune', state: 'Maharashtra', latitude: 18.5, longitude: 73.9 }],
    'PUT /me': buildAccount(),
    'PUT /me/photo': buildAccount(WITH_PHOTO),
    'DELETE /me/photo': buildAccount(),
  });
});

describe('ProfileSetupScreen', () => {
  beforeEach(() => void signIn(NEW_ACCOUNT));

  it('requires the user to choose a visibility', async () => {
    renderScreen(<ProfileSetupScreen />);
    await pressButton('Save profile');
    expect(await screen.findByText('Choose who can see your profile.')).toBeOnTheScreen();
  });

  it('repeats the first missing field in a toast, since it can be off screen', async () => {
    renderScreen(<ProfileSetupScreen />);
    await fillField('Name', 'Ananya');
    await pressButton('Save profile');
    expect(await screen.findByText(/another look. Choose your city.$/)).toBeOnTheScreen();
  });

  it('removes that toast on the next valid submit', async () => {
    mockApi({ 'PUT /me': () => new Promise(() => undefined) });
    renderScreen(<ProfileSetupScreen />);
    await pressButton('Save profile');
    await completeSetup();
    expect(screen.queryByText(/another look/)).toBeNull();
  });

  it('saves every field', async () => {
    renderScreen(<ProfileSetupScreen />);
    await completeSetup();
    await screen.findByText('Profile saved');
    expect(mockApi({}).find(({ route }) => route === 'PUT /me')?.body).toEqual({
      name: 'प्रिया शर्मा',
      username: 'ananya',
      city: 'Pune',
      state: 'Maharashtra',
      level: 'Advanced',
      visibility: 'events',
    });
  });

  it.each([
    [undefined, '/games/game-1'],
    ['play', '/'],
  ] as const)('with afterSetup %s leads to %s', async (afterSetup, expected) => {
    const app = openAboveGame(<ProfileSetupScreen afterSetup={afterSetup} />);
    await completeSetup();
    await waitFor(() => expect(app.getPathname()).toBe(expected));
  });
});

describe('ProfileEditScreen', () => {
  it('asks a guest to sign in', async () => {
    renderScreen(<ProfileEditScreen />);
    expect(await screen.findByText('Sign in to manage your account.')).toBeOnTheScreen();
  });

  it('shows a taken username under its field', async () => {
    signIn();
    mockApi({
      'PUT /me': refuse(409, 'Taken.', {
        fields: { username: 'That username is taken. Try another.' },
      }),
    });
    renderScreen(<ProfileEditScreen />);
    await pressButton('Save profile');
    await waitFor(() =>
      expect(screen.queryByText('Partners and organisers add you by this.')).toBeNull(),
    );
    expect(screen.getAllByText('That username is taken. Try another.')).not.toHaveLength(0);
  });

  it('keeps the input when the session has expired', async () => {
    signIn();
    mockApi({ 'PUT /me': refuse(401, 'Sign in to continue.') });
    const app = renderScreen(<ProfileEditScreen />);
    await fillField('Name', 'Ananya N');
    await pressButton('Save profile');
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
    act(() => router.back());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ananya N');
  });

  it('asks before discarding a change', async () => {
    signIn();
    openAboveGame(<ProfileEditScreen />);
    await fillField('Name', 'Ananya N');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the profile photo', () => {
  it('is cropped square in the system picker and uploaded', async () => {
    signIn();
    renderScreen(<ProfileEditScreen />);
    await pressButton('Add photo');
    await screen.findByText('Change photo');
    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
    );
  });

  it('is not uploaded if the picker is cancelled', async () => {
    signIn();
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    renderScreen(<ProfileEditScreen />);
    await pressButton('Add photo');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(mockApi({}).map(({ route }) => route)).not.toContain('PUT /me/photo');
  });

  it('is retried after a failed upload without picking it again', async () => {
    signIn();
    mockApi({ 'PUT /me/photo': failWithNetworkError });
    renderScreen(<ProfileEditScreen />);
    await pressButton('Add photo');
    await screen.findByText('Needs connection');
    mockApi({ 'PUT /me/photo': buildAccount(WITH_PHOTO) });
    await pressButton('Retry');
    await screen.findByText('Change photo');
    expect(launchPicker).toHaveBeenCalledTimes(1);
  });

  it('is removed after a confirmation', async () => {
    signIn(WITH_PHOTO);
    renderScreen(<ProfileEditScreen />);
    await pressButton('Remove photo');
    await screen.findByText('Remove your photo?');
    await pressButton('Remove photo');
    expect(await screen.findByText('Add photo')).toBeOnTheScreen();
  });
});
