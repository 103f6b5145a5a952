import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current state and on each change; returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: NetworkService = {
  subscribe(listener) {
    // On iOS the default reachability check polls a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
