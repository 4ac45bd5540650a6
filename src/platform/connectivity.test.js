import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('probes the health route of the API', () => {
  createConnectivity('https://hr.example');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://hr.example/healthz');
});

it.each([
  [true, { isConnected: true, isInternetReachable: true }],
  [true, { isConnected: null, isInternetReachable: null }],
  [false, { isConnected: true, isInternetReachable: false }],
  [false, { isConnected: false, isInternetReachable: null }],
])('reports isOnline %s for %j', (expected, state) => {
  const listener = jest.fn();
  createConnectivity('https://hr.example').subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
