import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, StatusBar, StyleSheet } from 'react-native';

import { App } from '@/App';

import { fakeDevice } from './fakeDevice';
import './nativeStyles';

const CONTROL = /^(button|tab|radio|switch)$/;

/** Drives the app under Jest, with the methods that `test/browser/app.ts` has for Chromium. */
function driver() {
  const listeners = new Set();
  const wait = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));
  const control = (name) => screen.getByRole(CONTROL, { name });
  const field = (name) => screen.getByLabelText(name);

  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  async function does(action) {
    // Not awaited: a handler that asks a question settles only once it is answered.
    await act(async () => void action());
    await wait();
  }

  async function launch() {
    render(<App device={app.device} />);
    await wait();
    await wait();
  }

  const app = {
    device: undefined,
    wait,
    does,
    control,
    field,
    launch,

    open(options) {
      app.device = fakeDevice(options);
      return launch();
    },
    restart() {
      screen.unmount();
      return launch();
    },

    setAppState: (state) => does(() => listeners.forEach((listener) => listener(state))),
    foreground: () => app.setAppState('active'),
    setZone: (zone) => (app.device.clock.place = zone),
    setTime(time) {
      app.device.clock.time = Date.parse(time);
      return wait(1000);
    },

    tap: (name) => does(() => fireEvent.press(control(name))),
    fill: (name, value) => does(() => fireEvent.changeText(field(name), value)),
    submit: (name) => does(() => fireEvent(field(name), 'submitEditing')),
    answer(name) {
      const [dialog] = screen.UNSAFE_getAllByProps({ role: 'alertdialog' });
      return does(() => fireEvent.press(within(dialog).getByRole('button', { name })));
    },

    sees: (wanted) => screen.findAllByText(wanted),
    seesNo: (unwanted) => waitFor(() => expect(screen.queryAllByText(unwanted).length).toBe(0)),
    offers: (name) => screen.findAllByRole(CONTROL, { name }),
    holds: (name, value) => expect(field(name)).toHaveDisplayValue(value),
    hasChosen: (name) => expect(control(name)).toBeSelected(),
    eventually: (read, wanted) => waitFor(async () => expect(await read()).toEqual(wanted)),
    pending: () => app.device.reminders.list(),
    storedText: (key) => app.device.disk.rows.get(key) ?? null,
    isDark: () =>
      screen.UNSAFE_getByType(StatusBar).props.barStyle === 'light-content' &&
      StyleSheet.flatten(screen.getAllByRole('heading')[0].props.style).color === '#ffffff',
  };
  return app;
}

/** A test that is handed the app's driver, as the browser's is, and fails on anything logged. */
export function appTest(name, run) {
  test(name, async () => {
    const spies = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level).mockClear());
    jest.useFakeTimers();
    await run({ app: driver() });
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });
}
