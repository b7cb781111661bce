import * as Location from 'expo-location';

import { createLocation } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 38.7, longitude: -9.1, altitude: 80 } };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await createLocation().getPermission()).toBe(expected);
  expect(await createLocation().requestPermission()).toBe(expected);
});

test('a recent position needs no new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
  expect(await createLocation().getPosition()).toEqual({ lat: 38.7, lon: -9.1 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("asks for a fix without Android's location sharing dialog", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
  await createLocation().getPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 3,
    mayShowUserSettingsDialog: false,
  });
});

test('a fix that never arrives times out', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = createLocation()
    .getPosition()
    .catch((error) => error);
  await jest.runAllTimersAsync();
  expect((await outcome).message).toMatch(/no position within/);
});
