import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkService {
  /** Calls `listener` with the current state and on each change; returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: NetworkService = {
  subscribe(listener) {
    // On iOS the default reachability check polls a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS reports no change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
