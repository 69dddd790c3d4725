import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useApp, useRead } from '@/state/context';

/** For screens that show an active plan. */
export function RemindersOffBanner(): ReactNode {
  const { read, actions } = useApp();
  if (!useRead(read.lacksPermission)) return null;
  return (
    <Notice
      icon="bell-slash"
      text="Reminders off — enable notifications in Settings"
      onPress={actions.changePermission}
    />
  );
}
