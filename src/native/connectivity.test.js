import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability request to an outside host never runs', () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
