import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetworkDevice() {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    httpAdapter: 'xhr',

    createWebSocket: url => new WebSocket(url),

    /** Calls `listener(isConnected)` with the current state and on each change. */
    subscribeToConnection: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
