const IOS_ROOM = 64;

/** An in-memory ReminderScheduler. `onCall` may throw to fail a call, or wait to slow it. */
export function fakeReminders(clock, { answer = 'granted' } = {}) {
  const entries = new Map();
  const delivered = [];
  let listener;
  let unheardTap;

  function deliverDue() {
    for (const [id, entry] of entries) {
      if (Date.parse(entry.fireAt) > clock.now()) continue;
      entries.delete(id);
      delivered.push(entry);
    }
  }

  const call =
    (name, act) =>
    async (...parameters) => {
      await reminders.onCall?.(name);
      deliverDue();
      return act(...parameters);
    };

  const reminders = {
    permission: 'undetermined',
    timesAsked: 0,
    onCall: undefined,
    delivered,

    schedule: call('schedule', (planId, stepId, fireAt, text) => {
      if (reminders.permission !== 'granted' || fireAt <= clock.now()) return null;
      const id = `${planId}/${stepId ?? ''}/${fireAt}`;
      entries.delete(id);
      entries.set(id, { planId, stepId, fireAt: new Date(fireAt).toISOString(), ...text });
      // iOS keeps the ones scheduled last, without a word.
      if (entries.size > IOS_ROOM) entries.delete(entries.keys().next().value);
      return id;
    }),
    cancel: call('cancel', (id) => void entries.delete(id)),
    pending: call('pending', () => [...entries.keys()]),
    permissionStatus: call('status', () => reminders.permission),
    requestPermission: call('request', () => {
      if (reminders.permission !== 'undetermined') return reminders.permission;
      reminders.timesAsked++;
      return (reminders.permission = answer);
    }),
    onTap(next) {
      listener = next;
      if (unheardTap) next(unheardTap);
      unheardTap = undefined;
      return () => (listener = undefined);
    },

    tap: (planId) => (listener ? listener(planId) : void (unheardTap = planId)),
    /** What is pending, soonest first. */
    list() {
      deliverDue();
      return [...entries.values()].sort((a, b) => a.fireAt.localeCompare(b.fireAt));
    },
  };
  return reminders;
}
