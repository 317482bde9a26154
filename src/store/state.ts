import type { IsoDate } from '../types/dates';
import type { Adult, Child, Holiday, School } from '../types/family';
import type { Item, SeriesSummary } from '../types/items';
import type { Settings } from '../types/settings';
import type { CalendarState } from './calendar';
import type { ImportsState } from './imports';
import type { PurchasesState } from './purchases';
import type { RemindersState } from './reminders';

/** The part of the state that is read from the database after each command. */
export interface DataState {
  today: IsoDate;
  children: Child[];
  adults: Adult[];
  /** The schools that a child attends. */
  schools: School[];
  /** Excludes those that ended over a year ago. */
  holidays: Holiday[];
  series: SeriesSummary[];
  /** The Monday of the week in view. */
  weekStart: IsoDate;
  childFilterId: string | null;
  /** All children's stored and projected items in that week, less overdue. */
  weekItems: Item[];
  /** All children's overdue items, oldest first. */
  overdueItems: Item[];
  /** The first open item after that week that matches the child filter. */
  nextItem: Item | null;
}

export interface AppState extends DataState {
  /** Incremented after each commit, so that screens can repeat their queries. */
  revision: number;
  settings: Settings;
  /** A stored setting could not be read at launch, and took its default. */
  hadUnreadableSettings: boolean;
  imports: ImportsState;
  calendar: CalendarState;
  reminders: RemindersState;
  purchases: PurchasesState;
}
