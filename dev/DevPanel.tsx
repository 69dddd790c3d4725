import { useValue } from '@legendapp/state/react';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Permission } from '@/device/Device';
import { formatWeekdayTime } from '@/helpers/formatTime';
import { DAY, MINUTE, SECOND, type Instant } from '@/helpers/zone';

import type { BrowserClock } from './browserClock';
import type { BrowserReminders } from './browserReminders';
import { sampleData } from './sampleData';

const WIDEST_PHONE = 600;
const permissions: Permission[] = ['undetermined', 'granted', 'denied'];
const skips = { '+5 min': 5 * MINUTE, '+1 hour': 60 * MINUTE, '+1 day': DAY };

interface Props {
  clock: BrowserClock;
  reminders: BrowserReminders;
}

export function DevPanel(props: Props): ReactNode {
  return useWindowDimensions().width > WIDEST_PHONE && <Panel {...props} />;
}

function Panel({ clock, reminders }: Props): ReactNode {
  const pending = useValue(reminders.list);
  const permission = useValue(reminders.permission);
  const [now, setNow] = useState(clock.now);
  const time = (instant: Instant): string =>
    formatWeekdayTime(instant, { zone: clock.zone(), use24h: true });
  const [next] = pending;

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND);
    return () => clearInterval(timer);
  }, [clock]);

  function addSamples(): void {
    for (const [key, records] of Object.entries(sampleData(clock.now(), clock.zone()))) {
      const kept: unknown[] = JSON.parse(localStorage.getItem(key) ?? '[]');
      localStorage.setItem(key, JSON.stringify([...kept, ...records]));
    }
    reminders.setPermission('granted');
    location.reload();
  }

  function reset(): void {
    localStorage.clear();
    location.reload();
  }

  function switchPermission(to: Permission): void {
    reminders.setPermission(to);
    // As on a return from the system settings.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <aside className="panel" aria-label="Dev panel">
      <h2>Data</h2>
      <button onClick={addSamples}>Load sample data</button>
      <button onClick={reset}>Reset</button>

      <h2>Permission to notify</h2>
      {permissions.map((option) => (
        <button
          key={option}
          aria-pressed={option === permission}
          onClick={() => switchPermission(option)}
        >
          {option}
        </button>
      ))}

      <h2>Clock: {time(now)}</h2>
      {Object.entries(skips).map(([label, ms]) => (
        <button key={label} onClick={() => clock.skip(ms)}>
          {label}
        </button>
      ))}
      {next && (
        <button onClick={() => clock.skip(Date.parse(next.fireAt) - clock.now())}>
          To the next reminder
        </button>
      )}

      <h2>Pending: {pending.length}</h2>
      <ol>
        {pending.map(({ planId, stepId, fireAt, title }) => (
          <li key={`${planId}${stepId}${fireAt}`}>
            <b>{time(Date.parse(fireAt))}</b> {title}
          </li>
        ))}
      </ol>
    </aside>
  );
}
