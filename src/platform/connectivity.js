// Online state: the device has a network and the API's health route answers.
import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = apiUrl => {
  NetInfo.configure({
    // The default URL is a Google host.
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    // Android's own check reports a company network without internet access as offline.
    useNativeReachability: false,
  });
  return {
    // Both fields are null while unknown, which counts as online so a launch shows no offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
