import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // By default, NetInfo polls a Google server. Without that, only `isConnected` has a meaning.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) =>
    listener(type === 'unknown' || isConnected)
  );
  // iOS sends no network event to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
