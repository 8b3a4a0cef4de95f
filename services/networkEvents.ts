import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo probes a Google address. Only answers from our own API count as being online.
configure({ reachabilityShouldRun: () => false });

interface NetworkListeners {
  onDisconnect: () => void;
  /** The device joined a network or the app came to the foreground. */
  onSyncOpportunity: () => unknown;
}

export function subscribeToNetworkEvents({ onDisconnect, onSyncOpportunity }: NetworkListeners): () => void {
  const removeNetworkListener = addEventListener(({ isConnected }) =>
    isConnected === false ? onDisconnect() : onSyncOpportunity(),
  );
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && onSyncOpportunity(),
  );
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
