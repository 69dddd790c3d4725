import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Segments } from '@/components/Segments';
import { Toggle } from '@/components/Toggle';
import type { Permission } from '@/device/Device';
import { formatClockTime } from '@/helpers/formatTime';
import { modeNames } from '@/planning/travel';
import { useApp, useRead } from '@/state/context';

import { TabPage, useTabContentStyle } from '../frame/TabPage';
import { MinutesRow } from './MinutesRow';
import { Group, LinkRow, Row } from './parts';

const appearances = { system: 'System', light: 'Light', dark: 'Dark' };

const permissionTexts: Record<Permission, string> = {
  granted: 'Allowed',
  denied: 'Denied. Turn them on in the system settings.',
  undetermined: 'Not allowed yet',
};

export function SettingsScreen(): ReactNode {
  const { read, actions, device } = useApp();
  const { appearance, travelMode, use24h } = useRead(read.preferences);
  const permission = useRead(read.permission) ?? 'undetermined';
  const contentStyle = useTabContentStyle();
  const set = actions.setPreferences;

  return (
    <TabPage title="Settings">
      <KeyboardAwareScrollView
        bottomOffset={48}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <Group title="Appearance">
          <>
            <Row icon="circle-half-stroke" label="Theme" />
            <Segments
              label="Theme"
              options={appearances}
              value={appearance}
              onChange={(next) => set({ appearance: next })}
            />
          </>
          <Toggle label="24-hour clock" isOn={use24h} onChange={(next) => set({ use24h: next })}>
            <Row
              icon="clock"
              label="24-hour clock"
              detail={`Times read ${formatClockTime(15 * 60 + 30, use24h)}`}
            />
          </Toggle>
        </Group>
        <Group title="Travel">
          <>
            <Row icon="route" label="Default mode" />
            <Segments
              label="Default mode"
              options={modeNames}
              value={travelMode}
              onChange={(next) => set({ travelMode: next })}
            />
          </>
          <MinutesRow
            preference="bufferMin"
            icon="hourglass-half"
            label="Default buffer"
            detail="Minutes added to a new trip"
          />
        </Group>
        <Group title="Reminders">
          <LinkRow
            icon="bell"
            label="Notifications"
            detail={permissionTexts[permission]}
            onPress={actions.changePermission}
          />
          {device.openExactAlarmSettings && (
            <LinkRow
              icon="clock"
              label="Alarms & reminders"
              detail="Allow this, or Android may remind you late"
              onPress={device.openExactAlarmSettings}
            />
          )}
          <MinutesRow
            preference="leadMin"
            icon="stopwatch"
            label="Step lead time"
            detail="Minutes before a new step"
          />
          <MinutesRow
            preference="deadlineLeadMin"
            icon="flag"
            label="Deadline lead time"
            detail="Minutes before the target"
          />
        </Group>
        <Group title="About">
          <Row
            icon="lock"
            label="Privacy"
            detail="Your plans never leave this device. Showing a map lets its provider see the area you view."
          />
          <Row
            icon="circle-info"
            label={`Countback ${Constants.expoConfig?.version}`}
            detail="Icons by Font Awesome. Colours by Catppuccin."
          />
        </Group>
      </KeyboardAwareScrollView>
    </TabPage>
  );
}
