import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openSettings, sendIntent } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { Device } from './Device';
import { locatePhone } from './phoneLocation';
import { PhoneMap } from './PhoneMap';
import { createPhoneReminders } from './phoneReminders';

const ANDROID_12 = 31;

export function createPhone(): Device {
  const needsExactAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_12;
  // Google's map crashes an Android build that has no key.
  const canShowMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey;

  return {
    disk: AsyncStorage,
    // Asked of the system each time, because Hermes does not notice a change of zone.
    clock: { now: Date.now, zone: () => getCalendars()[0].timeZone ?? 'UTC' },
    reminders: createPhoneReminders(),
    // Wrapped, so that the map library loads only when a map first shows.
    TripMap: canShowMap ? (props) => createElement(PhoneMap, props) : undefined,
    locate: locatePhone,
    newId: randomUUID,
    tick: selectionAsync,
    openSystemSettings: openSettings,
    openExactAlarmSettings: needsExactAlarms
      ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  };
}
