import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { queryClient } from '@/api/query-client';
import { endSession } from '@/api/session';
import { buildPage } from '@/tests/builders';
import { buildGame, PERMISSIONS } from '@/tests/game-builders';
import { failWithNetworkError, mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { GameReminders } from './game-reminders';
import { useReminderStore } from './reminder-store';
import { ReminderSwitch } from './reminder-switch';

const mockScheduled = new Map<string, { identifier: string }>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  useLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockScheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier: string) => mockScheduled.delete(identifier),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const getSwitch = () => screen.getByLabelText('Game reminders');

async function renderReminders() {
  const app = renderScreen(
    <>
      <GameReminders />
      <ReminderSwitch />
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return app;
}

async function switchReminders(isEnabled: boolean) {
  await act(async () => fireEvent(getSwitch(), 'valueChange', isEnabled));
}

async function scheduleReminder() {
  await renderReminders();
  await switchReminders(true);
  await waitFor(() => expect(mockScheduled.size).toBe(1));
}

async function changeGame(overrides: object) {
  mockApi({ 'GET /me/games': buildPage([buildGame(overrides)]) });
  await act(() => queryClient.invalidateQueries());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  mockScheduled.clear();
  useReminderStore.setState({ isEnabled: false });
  notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.unasked);
  notifications.requestPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  notifications.useLastNotificationResponse.mockReturnValue(null);
  mockApi({ 'GET /me/games': buildPage([buildGame()]) });
  signIn();
});

describe('game reminders', () => {
  it('ask for no permission until they are switched on', async () => {
    await renderReminders();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('are scheduled an hour before the game', async () => {
    await scheduleReminder();
    expect(mockScheduled.get('game:game-1')).toMatchObject({
      content: { title: 'Badminton at 7:00 pm' },
      trigger: { date: new Date('2027-01-10T12:30:00Z') },
    });
  });

  it('follow a game to its new time', async () => {
    await scheduleReminder();
    await changeGame({ startsAt: '2027-01-11T01:30:00Z' });
    expect([...mockScheduled.values()]).toMatchObject([
      { trigger: { date: new Date('2027-01-11T00:30:00Z') } },
    ]);
  });

  it('are removed for a cancelled game', async () => {
    await scheduleReminder();
    await changeGame({ status: 'cancelled' });
    expect(mockScheduled.size).toBe(0);
  });

  it('are removed when switched off', async () => {
    await scheduleReminder();
    await switchReminders(false);
    expect(mockScheduled.size).toBe(0);
  });

  it('are removed on sign-out', async () => {
    await scheduleReminder();
    await act(endSession);
    await waitFor(() => expect(mockScheduled.size).toBe(0));
  });

  it('are kept when the games cannot be fetched', async () => {
    mockScheduled.set('game:game-1', { identifier: 'game:game-1' });
    useReminderStore.setState({ isEnabled: true });
    mockApi({ 'GET /me/games': failWithNetworkError });
    await renderReminders();
    expect(mockScheduled.size).toBe(1);
  });

  it('stay off when permission is denied', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await renderReminders();
    await switchReminders(true);
    expect(useReminderStore.getState().isEnabled).toBe(false);
  });

  it('offer the settings when permission is permanently denied', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.blocked);
    await renderReminders();
    await act(async () => void fireEvent(getSwitch(), 'valueChange', true));
    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  });

  it('open their game when tapped', async () => {
    notifications.useLastNotificationResponse.mockReturnValue({
      notification: { request: { identifier: 'game:game-1' } },
    });
    const app = await renderReminders();
    expect(app.getPathname()).toBe('/games/game-1');
  });
});
