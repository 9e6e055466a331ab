import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { expoLocation } from '@/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const getPosition = jest.mocked(getCurrentPositionAsync);

function setPermission(granted: boolean) {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted } as never);
}

beforeEach(() => {
  jest.useFakeTimers();
  setPermission(true);
});
afterEach(() => jest.useRealTimers());

test('a position is returned only as its grid cell', async () => {
  getPosition.mockResolvedValue({ coords: { latitude: 52.52, longitude: 13.405 } } as never);

  expect(await expoLocation.findGridRegion()).toEqual({
    status: 'found',
    gridRegion: 'grid:584:90',
  });
});

test('a denied permission is reported', async () => {
  setPermission(false);

  expect(await expoLocation.findGridRegion()).toEqual({ status: 'denied' });
});

test('switched-off location services are reported', async () => {
  getPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await expoLocation.findGridRegion()).toEqual({ status: 'unavailable' });
});

test('a position that never arrives times out', async () => {
  getPosition.mockReturnValue(new Promise(() => undefined));

  const result = expoLocation.findGridRegion();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});
