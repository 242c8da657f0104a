import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore, type StoreApi } from 'zustand';

export type Network = StoreApi<{ isOnline: boolean }>;

export function watchNetwork(): Network {
  // By default NetInfo pings Google, which some schools and countries block while our server is in reach.
  configure({ reachabilityShouldRun: () => false });

  const network = createStore(() => ({ isOnline: true }));
  addEventListener(({ isConnected }) => network.setState({ isOnline: isConnected !== false }));
  return network;
}
