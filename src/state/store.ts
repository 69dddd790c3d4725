import type { Device } from '@/device/Device';
import type { Instant } from '@/helpers/zone';
import { statusAt } from '@/planning/plans';
import type { Preferences } from '@/planning/records';

import { createCollections } from './collections';
import { createPlanActions, type PlanActions } from './planActions';
import { createQueries, type Queries } from './queries';
import { createReminderUpkeep, type ReminderUpkeep } from './reminderUpkeep';
import { createStepActions, type StepActions } from './stepActions';
import { load } from './storage/load';
import { persist, type Persistence } from './storage/persist';
import { createTemplateActions, type TemplateActions } from './templateActions';
import { createTicker } from './ticker';

export type Reader = Queries &
  Pick<ReminderUpkeep, 'permission' | 'lacksPermission' | 'shortfall'> &
  Pick<Persistence, 'lock' | 'isSaveFailing' | 'damagedCollections'>;

interface Actions extends PlanActions, StepActions, TemplateActions {
  setPreferences(changes: Partial<Preferences>): void;
  requestPermission(): Promise<void>;
  changePermission(): Promise<void>;
  acceptDamage(): void;
}

/** The observables stay inside: screens read through `read` and write through `actions`. */
export interface Store {
  read: Reader;
  actions: Actions;
  /** For the launch and each foreground: catches up with the time, the zone and the phone. */
  wake(): void;
  rest(): void;
  close(): void;
}

export async function openStore(device: Device): Promise<Store> {
  const loaded = await load(device.disk);
  const collections = createCollections(loaded.stored);
  const {
    acceptDamage,
    stop: stopSaving,
    ...storage
  } = await persist(collections, device.disk, loaded);
  const ticker = createTicker(device.clock);
  const queries = createQueries(collections, ticker);
  const upkeep = createReminderUpkeep(collections, queries, device);

  const { permission, lacksPermission, shortfall } = upkeep;

  const actions: Actions = {
    ...createPlanActions(collections, device),
    ...createStepActions(collections, device),
    ...createTemplateActions(collections, device),
    setPreferences: (changes) =>
      collections.preferences.set({ ...queries.preferences(), ...changes }),
    requestPermission: upkeep.requestPermission,
    changePermission: upkeep.changePermission,
    acceptDamage,
  };

  function refileIfDue(now: Instant): void {
    // Both lists are in order, so only their heads can be the first to cross over.
    const { current, past } = queries.agenda();
    const isDue = [current[0], past[0]].some((plan) => plan && statusAt(plan, now) !== plan.status);
    if (isDue) actions.refilePlans(now);
  }

  refileIfDue(device.clock.now());

  return {
    read: { ...queries, ...storage, permission, lacksPermission, shortfall },
    actions,
    wake() {
      ticker.start(refileIfDue);
      // A locked store is empty, and the phone's reminders may be all that the user has left.
      if (!storage.lock) upkeep.start();
    },
    rest: ticker.stop,
    close() {
      ticker.stop();
      upkeep.stop();
      stopSaving();
    },
  };
}
