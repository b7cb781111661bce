import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // NetInfo's reachability test would request a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
