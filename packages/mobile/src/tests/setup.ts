import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { queryPersister } from '@/api/query-persister';
import { useSessionStore } from '@/api/session-store';
import { fetchFromMockApi, resetMockApi } from './mock-api';
import { MockWebSocket } from './mock-web-socket';

/** Sunday 10 January 2027, 10:00 am in India. */
const TEST_START_TIME = new Date('2027-01-10T04:30:00Z');

Object.assign(globalThis, { fetch: fetchFromMockApi, WebSocket: MockWebSocket });
// The timeout is in fake time, and covers the retries of a failed read.
configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.setSystemTime(TEST_START_TIME);
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  await queryPersister.removeClient();
  // Lets pending timers finish, so that they cannot reach the next test.
  await jest.advanceTimersByTimeAsync(5000);
  resetMockApi();
  MockWebSocket.instances = [];
  jest.clearAllMocks();
});
