// What only a phone, or only a device that can be made to misbehave, shows through the screens.
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import {
  hasPendingAt,
  hasStored,
  newPlan,
  openDinner,
  quickAdd,
  records,
  showsRows,
} from '../acceptance/moves';
import { fakeDevice, fixedRoutes } from '../support/fakeDevice';
import { failing } from '../support/fakeDisk';
import { plan, stored, template } from '../support/records';
import { appTest } from '../support/renderApp';

const BANNER = /^Reminders off/;

function lateAnswer() {
  const late = { ask: () => new Promise((resolve) => (late.give = resolve)) };
  return late;
}

describe('the timeline', () => {
  appTest(
    'a drag ticks and shows its times at each place, and saves only on the drop',
    async ({ app }) => {
      await openDinner(app, {}, { tick: jest.fn() });
      const list = () => screen.UNSAFE_getByType(DraggableFlatList).props;
      await app.does(() => fireEvent(app.control('Reorder Dress'), 'responderGrant'));
      await app.does(() => list().onPlaceholderIndexChange(0));
      await app.sees('17:25–17:40');
      await hasStored(app, 'steps', 'name', ['Shower', 'Dress']);
      expect(app.device.tick).toHaveBeenCalledTimes(2);
      await app.does(() => list().onDragEnd({ from: 1, to: 0 }));
      await showsRows(app, 'Dress, 17:25–17:40', 'Shower, 17:40–18:00');
    },
  );

  appTest('class names and inline styles both reach a row', async ({ app }) => {
    await openDinner(app);
    expect(screen.getByText('17:25–17:45')).toHaveStyle({
      color: '#9e3800',
      fontSize: 14,
      fontVariant: ['tabular-nums'],
    });
    expect(app.control(/^Shower,/)).toHaveStyle({ minHeight: 44, flexDirection: 'row' });
    expect(app.field('Quick add')).toHaveStyle({ backgroundColor: '#ffffff' });
  });

  appTest('a screen reader moves a step and hears its new place', async ({ app }) => {
    await openDinner(app);
    await app.does(() =>
      fireEvent(app.control(/^Dress,/), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' },
      }),
    );
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Moved Dress to 1 of 2, 17:25–17:40',
    );
  });

  appTest('the back button closes the top sheet first', async ({ app }) => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => app.does(() => listening.mock.lastCall[1]());
    await openDinner(app);
    await app.tap('Add activity');
    await pressBack();
    await app.seesNo('New activity');
    await app.offers('Activate');
    await pressBack();
    await app.sees('Kept as a draft. It reminds you once you activate it.');
  });

  appTest('a double tap on Use, Save, Activate or Duplicate acts once', async ({ app }) => {
    await app.open({ storage: stored(template()) });
    await app.tap('Templates');
    for (const name of ['Use Evening', 'Save', 'Activate', 'Duplicate', 'Save']) {
      const button = app.control(name);
      await app.does(() => [fireEvent.press(button), fireEvent.press(button)]);
    }
    await hasStored(app, 'plans', 'status', ['active', 'draft']);
    expect(app.device.reminders.timesAsked).toBe(1);
  });
});

describe('reminders', () => {
  appTest(
    'a tap opens its plan from a cold start, or Plans when the plan is gone',
    async ({ app }) => {
      app.device = fakeDevice({ storage: stored(plan({ status: 'active' })) });
      app.device.reminders.tap('dinner');
      await app.launch();
      await app.offers('Duplicate');
      await app.does(() => app.device.reminders.tap('gone'));
      await app.offers('New plan');
    },
  );

  appTest('the now card reads as one sentence, without its countdown', async ({ app }) => {
    await app.open({ storage: stored(plan({ status: 'active' })) });
    expect(app.control(/^Up first/)).toHaveAccessibleName(
      'Up first · Dinner, Shower, Starts at 17:25',
    );
  });

  appTest(
    'the banner opens the system settings, and goes when permission arrives',
    async ({ app }) => {
      await openDinner(app, {}, { refusesPermission: true, openSystemSettings: jest.fn() });
      expect(app.device.reminders.timesAsked).toBe(0);
      await app.tap('Activate');
      await app.tap(BANNER);
      expect(app.device.openSystemSettings).toHaveBeenCalledTimes(1);
      await app.setAppState('background');
      app.device.reminders.permission = 'granted';
      await app.foreground();
      await app.seesNo(BANNER);
      await hasPendingAt(app, '17:25', '17:45', '17:50');
    },
  );

  appTest('exact alarms are offered at the first Activate, and in Settings', async ({ app }) => {
    await openDinner(app, {}, { openExactAlarmSettings: jest.fn() });
    await app.tap('Activate');
    await app.answer('Open settings');
    for (const name of ['Edit', 'Activate', 'Back', 'Settings', /^Alarms & reminders/]) {
      await app.tap(name);
    }
    expect(app.device.openExactAlarmSettings).toHaveBeenCalledTimes(2);
  });

  appTest('the detail owns up to reminders that could not be set', async ({ app }) => {
    await openDinner(app);
    app.device.reminders.onCall = failing('schedule');
    await app.tap('Activate');
    await app.sees(/^3 could not be set/);
  });
});

describe('travel', () => {
  appTest(
    'an estimate is dropped when the route changes, and kept when it is saved',
    async ({ app }) => {
      await openDinner(app, { steps: [] }, { routes: fixedRoutes(25) });
      await app.tap('Add travel');
      await app.tap('Estimate');
      await app.holds('Travel minutes', '25');
      await app.tap('Walk');
      await app.holds('Travel minutes', '');
      await app.tap('Estimate');
      await app.tap('Save');
      expect(await records(app, 'steps')).toMatchObject([
        { durationMin: 35, travel: { mode: 'walk', estimateMin: 25, manualOverride: false } },
      ]);
    },
  );

  appTest('a late estimate or position never overwrites what was typed', async ({ app }) => {
    const [estimate, position] = [lateAnswer(), lateAnswer()];
    await openDinner(app, {}, { routes: { estimate: estimate.ask }, locate: position.ask });
    await app.tap('Add travel');
    await app.tap('Use current location');
    await app.fill('From', 'Home');
    await app.tap('Estimate');
    await app.fill('Travel minutes', '40');
    await app.does(() => [
      estimate.give(25),
      position.give({ value: { latitude: 1, longitude: 1 } }),
    ]);
    await app.holds('From', 'Home');
    await app.holds('Travel minutes', '40');
  });

  appTest(
    'location is asked for only when chosen, and a refusal says what to do',
    async ({ app }) => {
      const locate = jest.fn(async () => ({ problem: 'Location services are off.' }));
      await openDinner(app, {}, { locate });
      await app.tap('Add travel');
      expect(locate).not.toHaveBeenCalled();
      await app.tap('Use current location');
      await app.sees('Location services are off. Type where you leave from.');
    },
  );

  appTest('with no estimator, as in a release, Estimate asks for the minutes', async ({ app }) => {
    await openDinner(app, {}, { routes: undefined });
    await app.tap('Add travel');
    await app.tap('Estimate');
    await app.sees("Couldn't get a route estimate — enter minutes manually");
  });
});

describe('trouble', () => {
  async function openUnreadable(app) {
    app.device = fakeDevice({ storage: stored(plan()) });
    app.device.disk.onCall = failing('read');
    await app.launch();
    expect(screen.queryByRole('button', { name: /plan/ })).toBeNull();
    app.device.disk.onCall = undefined;
  }

  appTest('a failed save is shown until it succeeds', async ({ app }) => {
    await openDinner(app);
    app.device.disk.onCall = failing('write');
    await quickAdd(app, 'Walk 5');
    await app.sees(/^Couldn't save/);
    app.device.disk.onCall = undefined;
    await app.wait(3000);
    await app.seesNo(/^Couldn't save/);
    await hasStored(app, 'steps', 'name', ['Shower', 'Dress', 'Walk']);
  });

  appTest('storage that cannot be read can be tried again', async ({ app }) => {
    await openUnreadable(app);
    await app.tap('Try again');
    await app.offers(/^Dinner,/);
  });

  appTest('storage that cannot be read can be given up, after asking', async ({ app }) => {
    await openUnreadable(app);
    await app.tap('Start fresh');
    await app.answer('Start fresh');
    await newPlan(app, 'Lunch', '13');
    await hasStored(app, 'plans', 'title', ['Lunch']);
  });

  appTest('a notice of damage, once dismissed, does not come back', async ({ app }) => {
    await app.open({ storage: { templates: '[{' } });
    await app.tap('Dismiss');
    await app.restart();
    await app.seesNo(/couldn't be read/);
    expect(app.storedText('backup:templates:1')).toBe('[{');
  });

  appTest('data from a newer app asks for an update', async ({ app }) => {
    await app.open({ storage: { format: '2' } });
    await app.sees(/saved by a newer Countback/);
  });

  appTest('a render error offers to try again', async ({ app }) => {
    const logged = jest.spyOn(console, 'error').mockImplementation();
    function TripMap() {
      throw new Error('The map broke');
    }
    await openDinner(app, { location: '40.7, -74' }, { TripMap });
    await app.tap('Add travel');
    await app.tap('Try again');
    await app.offers(/^Dinner,/);
    logged.mockRestore();
  });
});
