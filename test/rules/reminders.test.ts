import { june, plan, step, stored } from '../support/records';
import { launchWith, settle } from '../support/stores';

const pendingTimes = ({ reminders }) => reminders.list().map(({ fireAt }) => fireAt);
const today = (...times) => times.map((time) => june(10, time));
const slowly = () => new Promise((resolve) => setTimeout(resolve, 50));
const activeDinner = (fields) => plan({ status: 'active', ...fields });

test('five overlapping foregrounds leave exactly what is ahead, and never run together', async () => {
  const { device, wake } = await launchWith(stored(activeDinner()));
  const calls = [];
  device.clock.time = Date.parse(june(10, '17:30'));
  device.reminders.onCall = (name) => calls.push(name) && slowly();
  for (let count = 0; count < 5; count++) {
    wake();
    await settle(20);
  }
  await settle(900);
  const run = ['status', 'pending', 'schedule', 'schedule'];
  expect(pendingTimes(device)).toEqual(today('17:45', '17:50'));
  expect(calls).toEqual([...run, ...run]);
});

test('a plan deleted while its reminders are being set leaves none, and others keep theirs', async () => {
  const late = activeDinner({ id: 'late', targetAt: june(10, '22:00') });
  const { device, actions } = await launchWith(stored(plan(), late));
  device.reminders.onCall = slowly;
  actions.activatePlan('dinner');
  await settle(120);
  actions.deletePlan('dinner');
  await settle(900);
  expect(pendingTimes(device)).toEqual(today('21:25', '21:45', '21:50'));
});

test('a reminder with a lead names the real start', async () => {
  const steps = [
    ['Shower', 20],
    ['Dress', 15, { leadMin: 30 }],
  ];
  const { device } = await launchWith(stored(activeDinner({ steps })));
  expect(device.reminders.list()[0]).toMatchObject({
    fireAt: june(10, '17:15'),
    title: 'Start at 17:45: Dress',
  });
});

test('a trip says when to leave, and a time on another day names it', async () => {
  const steps = [
    ['Drive to Airport', 45, { kind: 'travel' }],
    ['Wait', 10, { remind: false }],
  ];
  const { device } = await launchWith(
    stored(activeDinner({ title: 'Flight', location: 'JFK', targetAt: june(11, '00:30'), steps })),
  );
  expect(device.reminders.list()).toMatchObject([
    {
      title: 'Leave at 23:35: Drive to Airport',
      body: 'Arrive by Fri 00:20 · Flight at Fri 00:30',
    },
    { title: 'Flight at 00:30', body: '10 min to go · JFK' },
  ]);
});

test('reminders that fail are reported and tried again', async () => {
  const { device, actions, read } = await launchWith(stored(plan()));
  let failures = 1;
  device.reminders.onCall = (name) =>
    name === 'schedule' && failures-- > 0 ? Promise.reject(new Error('busy')) : undefined;
  actions.activatePlan('dinner');
  await settle();
  expect(pendingTimes(device)).toEqual(today('17:45', '17:50'));
  expect(read.shortfall().failed).toHaveLength(1);
  await settle(10_000);
  expect(pendingTimes(device)).toEqual(today('17:25', '17:45', '17:50'));
  expect(read.shortfall().failed).toEqual([]);
});

test('opening the app a second before a reminder does not cancel it', async () => {
  const { device, wake } = await launchWith(stored(activeDinner()));
  device.clock.time = Date.parse(june(10, '17:24:59'));
  wake();
  await settle();
  expect(pendingTimes(device)).toEqual(today('17:25', '17:45', '17:50'));
});

test('editing a draft does not touch the phone', async () => {
  const { device, actions } = await launchWith(stored(activeDinner(), plan({ id: 'draft' })));
  device.reminders.onCall = jest.fn();
  actions.addStep('plan:draft', step('Walk', 5));
  await settle(5000);
  expect(device.reminders.onCall).not.toHaveBeenCalled();
});

test('the clock rests in the background', async () => {
  const { rest, wake } = await launchWith(stored(activeDinner()));
  const running = jest.getTimerCount();
  rest();
  expect(jest.getTimerCount()).toBe(running - 1);
  wake();
  wake();
  expect(jest.getTimerCount()).toBe(running);
});
