import { Platform } from 'react-native';

import { createPhoneReminders } from '@/device/phoneReminders';

import { AndroidImportance, phone } from '../support/expoNotificationsDouble';
import { fakeDevice } from '../support/fakeDevice';
import { NOON, june, numbered, plan, stored } from '../support/records';
import { launch, relaunch } from '../support/stores';

jest.mock('expo-notifications', () => require('../support/expoNotificationsDouble'));

const at = (time) => Date.parse(june(10, time));
const text = { title: 'Shower', body: 'Until 17:45' };
const launchOnPhone = (...plans) => launch(fakeDevice({ storage: stored(...plans), reminders }));
let reminders;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOON), doNotFake: ['queueMicrotask'] });
  phone.reset();
  reminders = createPhoneReminders();
});

test.each([
  ['granted', 'granted'],
  ['refused', 'denied'],
])('permission is undetermined until it is asked for and %s', async (answer, status) => {
  phone.answer = answer;
  expect(await reminders.permissionStatus()).toBe('undetermined');
  expect(await reminders.requestPermission()).toBe(status);
  expect(await reminders.permissionStatus()).toBe(status);
});

test('without permission nothing is scheduled', async () => {
  expect(await reminders.schedule('dinner', null, at('17:25'), text)).toBeNull();
  expect(await reminders.pending()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('a provisional permission counts as granted', async () => {
    phone.permission = 'provisional';
    expect(await reminders.permissionStatus()).toBe('granted');
  });
} else {
  test('a blocked channel counts as denied', async () => {
    await reminders.requestPermission();
    phone.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
    expect(await reminders.permissionStatus()).toBe('denied');
  });
}

describe('with permission', () => {
  beforeEach(() => reminders.requestPermission());

  test.each([true, false])(
    'a reminder shows at its time, through a Focus, when the app’s being open is %s',
    async (isAppOpen) => {
      phone.isFocusOn = true;
      await reminders.schedule('dinner', 'shower', at('17:25'), text);
      expect(await phone.bannersBy(at('17:24'), { isAppOpen })).toEqual([]);
      expect(await phone.bannersBy(at('17:25'), { isAppOpen })).toEqual(['Shower']);
    },
  );

  test.each(['11:59:00', '12:00:00', '12:00:02'])(
    'at noon, %s is too late to schedule',
    async (time) => {
      expect(await reminders.schedule('dinner', null, at(time), text)).toBeNull();
    },
  );

  test('reminders scheduled together read the permission once, and later ones read it anew', async () => {
    const schedule = (id) => reminders.schedule(id, null, at('17:25'), text);
    phone.permissionReads = 0;
    await Promise.all(['dinner', 'flight', 'run'].map(schedule));
    expect(phone.permissionReads).toBe(1);
    phone.permission = 'refused';
    expect(await schedule('bake')).toBeNull();
  });

  test('scheduling again replaces, and cancelling removes', async () => {
    const id = await reminders.schedule('dinner', 'shower', at('17:25'), text);
    await reminders.schedule('dinner', 'shower', at('17:25'), text);
    expect(await reminders.pending()).toEqual([id]);
    await reminders.cancel(id);
    expect(await reminders.pending()).toEqual([]);
  });

  test('the tap that starts the app is reported once, and later taps as they come', async () => {
    const [dinner, flight] = await Promise.all(
      ['dinner', 'flight'].map((id) => reminders.schedule(id, null, at('17:25'), text)),
    );
    const listener = jest.fn();
    phone.tap(dinner);
    reminders.onTap(listener)();
    reminders.onTap(listener);
    phone.tap(flight);
    expect(listener.mock.calls).toEqual([['dinner'], ['flight']]);
  });

  test('opening the app after a force-stop sets the alarms again', async () => {
    const store = await launchOnPhone(plan({ status: 'active' }));
    phone.forceStop();
    await relaunch(store);
    expect(await phone.bannersBy(at('18:00'))).toEqual([
      'Start at 17:25: Shower',
      'Start at 17:45: Dress',
      'Dinner at 18:00',
    ]);
  });

  test('of 561 reminders, the soonest are the ones that the phone keeps', async () => {
    const days = [20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10];
    const steps = numbered(50, 5);
    const { read } = await launchOnPhone(
      ...days.map((day) =>
        plan({ id: `${day}`, status: 'active', targetAt: june(day, '18:00'), steps }),
      ),
    );
    expect(await phone.bannersBy(at('18:00'))).toHaveLength(51);
    expect(read.shortfall().failed).toEqual([]);
  });
});
