import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Each method returns a subscription with `remove()`. */
export const lifecycle = {
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => state === 'active' && listener()),

  // `isConnected` is optional, and only a definite "no" is trusted; requests decide the rest.
  addConnectionListener: (listener) =>
    addNetworkStateListener((state) => listener(state.isConnected !== false)),
};
