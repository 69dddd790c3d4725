import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createPhone } from '@/device/phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-notifications', () => require('../support/expoNotificationsDouble'));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const here = { latitude: 40.7, longitude: -74 };

test.each([
  [true, true, async () => ({ coords: { ...here, speed: 0 } }), { value: here }],
  [false, true, undefined, { problem: 'Location services are off.' }],
  [true, false, undefined, { problem: 'Countback is not allowed to use your location.' }],
  [true, true, () => new Promise(() => {}), { problem: 'Finding your location took too long.' }],
  [
    true,
    true,
    () => Promise.reject(new Error('no fix')),
    { problem: 'Your location could not be found.' },
  ],
])('locating, case %#', async (hasServices, granted, position, outcome) => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockImplementation(position);
  const located = createPhone().locate();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await located).toEqual(outcome);
});

test('only an Android build needs a maps key to have a map', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  expect(Boolean(createPhone().TripMap)).toBe(Platform.OS === 'ios');
});

test('the map marks the places it is given, and reports a tap beside them', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  const { TripMap } = createPhone();
  const onPick = jest.fn();
  render(<TripMap origin={here} onPick={onPick} />);
  const map = screen.UNSAFE_getByType('MapView');
  const there = { latitude: 40.8, longitude: -74 };
  fireEvent.press(map, { nativeEvent: { action: 'marker-press', coordinate: here } });
  fireEvent.press(map, { nativeEvent: { coordinate: there } });
  expect(map.props.region).toMatchObject(here);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(here);
  expect(onPick.mock.calls).toEqual([[there]]);
});
