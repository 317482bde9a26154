import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { CalendarCommands } from './calendar';
import type {
  FamilyCommands,
  ItemCommands,
  SettingsCommands,
  WeekCommands,
} from './commandTypes';
import type { ImportsCommands } from './imports';
import type { PurchasesCommands } from './purchases';
import type { RemindersCommands } from './reminders';
import type { AppState } from './state';

/** The whole app without its UI. A command resolves after `store` is updated. */
export interface Core {
  services: Services;
  store: StoreApi<AppState>;
  items: ItemCommands;
  family: FamilyCommands;
  week: WeekCommands;
  settings: SettingsCommands;
  imports: ImportsCommands;
  calendar: CalendarCommands;
  reminders: RemindersCommands;
  purchases: PurchasesCommands;
  /** Resolves when no command or reconciler is running or queued. */
  waitUntilIdle(): Promise<void>;
  /** Removes the core's service subscriptions. */
  dispose(): void;
}
