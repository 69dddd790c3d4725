import type { ComponentType } from 'react';

import type { Outcome } from '@/helpers/outcome';
import type { Instant } from '@/helpers/zone';
import type { TravelMode } from '@/planning/records';
import type { ReminderText } from '@/planning/reminderText';
import type { Coordinates, Place } from '@/planning/travel';

/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  now(): Instant;
  /** An IANA name, such as "America/New_York". */
  zone(): string;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /**
   * Resolves to `reminderId(planId, stepId, fireAt)`, replacing a reminder pending under that id.
   * Resolves to null when permission is missing or the time has passed.
   */
  schedule(
    planId: string,
    stepId: string | null,
    fireAt: Instant,
    text: ReminderText,
  ): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The ids of the reminders that have not fired. */
  pending(): Promise<string[]>;
  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap(listener: (planId: string) => void): () => void;
}

export interface RouteEstimator {
  /** Resolves to minutes, or rejects when it cannot tell. */
  estimate(origin: Place, destination: Place, mode: TravelMode): Promise<number>;
}

/** At least one of the two points is given. */
export interface TripMapProps {
  origin?: Coordinates;
  destination?: Coordinates;
  isDark: boolean;
  onPick(point: Coordinates): void;
}

/** Everything that the app needs from the machine it runs on. An entry point hands it in. */
export interface Device {
  disk: Disk;
  clock: Clock;
  reminders: ReminderScheduler;
  routes?: RouteEstimator;
  TripMap?: ComponentType<TripMapProps>;
  locate(): Promise<Outcome<Coordinates>>;
  newId(): string;
  /** A light haptic tick. */
  tick(): void;
  openSystemSettings(): void;
  /** Only where on-time reminders need a permission of their own: Android 12 and later. */
  openExactAlarmSettings?: () => void;
}
