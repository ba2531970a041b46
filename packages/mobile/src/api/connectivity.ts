import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { API_URL } from './config';

// Hall Wi-Fi is often connected without working, so "online" means that our server answers.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  async reachabilityTest(response) {
    onlineManager.setOnline(response.ok);
    return response.ok;
  },
  reachabilityShortTimeout: 3000,
  reachabilityRequestTimeout: 10_000,
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // On Android these events also carry the system's own verdict, whatever the configuration.
    // Each one starts a check, and only `reachabilityTest` puts the app back online.
    if (isConnected === false || isInternetReachable === false) setOnline(false);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    // iOS reports no network change that happened in the background.
    if (state === 'active') recheckConnectivity();
  });
  return () => subscription.remove();
});

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}

// In Chrome, NetInfo follows `navigator.connection`, which misses these two events.
if (Platform.OS === 'web') {
  window.addEventListener('online', recheckConnectivity);
  window.addEventListener('offline', recheckConnectivity);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
