import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { App } from '@/App';
import type { Device } from '@/device/Device';
import { locatePhone } from '@/device/phoneLocation';

import { createBrowserClock } from './browserClock';
import { createBrowserReminders } from './browserReminders';
import { DevPanel } from './DevPanel';
import { DrawnMap } from './DrawnMap';
import { DueReminders } from './DueReminders';
import { straightLineEstimator } from './straightLineEstimator';
import './workbench.css';

const clock = createBrowserClock();
const reminders = createBrowserReminders(clock);

const device: Device = {
  disk: AsyncStorage,
  clock,
  reminders,
  routes: straightLineEstimator,
  TripMap: DrawnMap,
  // expo-location runs on the browser's own geolocation.
  locate: locatePhone,
  newId: randomUUID,
  tick: () => undefined,
  openSystemSettings: () =>
    reminders.show({ title: 'System settings', body: 'On a phone, they would open now.' }),
};

Object.assign(window, { countbackDev: { pending: reminders.list } });

function Workbench(): ReactNode {
  return (
    <div className="workbench">
      <div className="phone">
        <DueReminders reminders={reminders} />
        <App device={device} />
      </div>
      <DevPanel clock={clock} reminders={reminders} />
    </div>
  );
}

registerRootComponent(Workbench);
