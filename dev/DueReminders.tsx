import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import type { BrowserReminders } from './browserReminders';

/** Stands in for the phone's banners. */
export function DueReminders({ reminders }: { reminders: BrowserReminders }): ReactNode {
  const shown = useValue(reminders.shown);
  return (
    <div className="tray">
      {shown.map((notification, index) => (
        <div key={index} role="alert" className="banner">
          <button onClick={() => reminders.tap(notification)}>
            <b>{notification.title}</b>
            <span>{notification.body}</span>
          </button>
          <button aria-label="Dismiss notification" onClick={() => reminders.dismiss(notification)}>
            ×
          </button>
        </div>
      ))}
    </div>
  );
}
