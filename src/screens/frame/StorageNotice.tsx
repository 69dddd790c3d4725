import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useAsk } from '@/components/Confirmation';
import { Notice } from '@/components/Notice';
import { useToast } from '@/components/Toast';
import { useApp, useRead } from '@/state/context';

/** The one notice for all that can go wrong with storage, gravest first. */
export function StorageNotice(): ReactNode {
  const { read, actions } = useApp();
  const isSaveFailing = useRead(read.isSaveFailing);
  const damaged = useRead(read.damagedCollections);

  let notice: ReactNode;
  if (read.lock === 'unreadable') {
    notice = <UnreadableNotice />;
  } else if (read.lock === 'newer') {
    notice = (
      <Notice
        icon="lock"
        text="Your plans were saved by a newer Countback. Update the app to open them. Nothing has been changed."
      />
    );
  } else if (isSaveFailing) {
    notice = (
      <Notice text="Couldn't save your latest changes. The phone may be full. Keep Countback open: it keeps trying." />
    );
  } else if (damaged.length > 0) {
    notice = (
      <Notice
        text={`Some saved data couldn't be read (${damaged.join(', ')}). The rest is here, and a backup of the damaged part is kept.`}
      >
        <Button label="Dismiss" className="grow" onPress={actions.acceptDamage} />
      </Notice>
    );
  }
  return notice && <View className="px-5 pb-2">{notice}</View>;
}

function UnreadableNotice(): ReactNode {
  const { reopen, startFresh } = useApp();
  const ask = useAsk();
  const toast = useToast();

  async function confirmFreshStart(): Promise<void> {
    const isSure = await ask({
      title: 'Start fresh?',
      message:
        'This erases the plans, templates and settings that could not be read, and cancels their reminders.',
      verb: 'Start fresh',
      isDestructive: true,
    });
    if (isSure) {
      await startFresh().catch(() => toast({ text: "Couldn't write to the phone's storage." }));
    }
  }

  return (
    <Notice text="Your saved plans couldn't be read. Nothing has been changed, and their reminders are still set.">
      <Button label="Try again" look="primary" className="grow" onPress={reopen} />
      <Button label="Start fresh" className="grow" onPress={confirmFreshStart} />
    </Notice>
  );
}
