import NetInfo from '@react-native-community/netinfo';

/** Calls back when the signal may have come or gone. Only a request can tell which. */
export function onConnectivityHint(serverUrl: string, listener: () => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return NetInfo.addEventListener(listener);
}
