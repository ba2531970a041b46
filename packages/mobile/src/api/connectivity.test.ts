import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import './connectivity';

// These tests run NetInfo's own JavaScript over jest-expo's mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  const { RNCNetInfo } = jest.requireActual('react-native').NativeModules;
  RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = { type: 'wifi', isConnected: true };
const fetchHealth = jest.fn();

async function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  globalThis.fetch = fetchHealth.mockResolvedValue({ ok: true });
  await emitNetworkState({ type: 'none', isConnected: false });
});

describe('connectivity', () => {
  it('is offline without a network', () => {
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('stays online when the server answers although Android reports no internet', async () => {
    await emitNetworkState({ ...WIFI, isInternetReachable: true });
    await emitNetworkState({ ...WIFI, isInternetReachable: false });
    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays offline until the server answers although Android reports internet', async () => {
    fetchHealth.mockReturnValue(new Promise(() => undefined));
    await emitNetworkState({ ...WIFI, isInternetReachable: true });
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('comes back online by itself once the server answers again', async () => {
    fetchHealth.mockRejectedValueOnce(new TypeError('Network request failed'));
    await emitNetworkState(WIFI);
    await jest.advanceTimersByTimeAsync(3000);
    expect(onlineManager.isOnline()).toBe(true);
  });

  it('notices a network that connected while the app was in the background', async () => {
    // The focus manager subscribes to AppState again for its first listener.
    focusManager.subscribe(jest.fn())();
    const unsubscribe = focusManager.subscribe(jest.fn());
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(WIFI);
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();
    expect(onlineManager.isOnline()).toBe(true);
  });
});
