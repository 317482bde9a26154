import type { IsoDate, IsoDateTime, TimeOfDay } from './dates';

export type MessageFormat = 'byDay' | 'byChild';

export interface Settings {
  firstLaunchAt: IsoDateTime;
  isOnboardingComplete: boolean;
  sundayReminder: boolean;
  sundayTime: TimeOfDay;
  dayBeforeReminder: boolean;
  dayBeforeTime: TimeOfDay;
  /** Android reports "denied" before the first prompt, so the app records it. */
  hasRequestedNotifications: boolean;
  messageFormat: MessageFormat;
  /** The device calendar that receives new events. */
  calendar: { id: string; title: string } | null;
  /** When the user last confirmed the children's year groups and classes. */
  yearGroupsConfirmedOn: IsoDate;
}
