import type { IsoDate } from '../types/dates';
import type { Adult, Child, ChildInput, HolidayInput } from '../types/family';
import type { Item, ItemFields, Recurrence } from '../types/items';
import type { Settings } from '../types/settings';

export interface Undoable {
  /** Restores the changed fields that still hold what the command wrote. */
  undo(): Promise<void>;
}

/** Which occurrences a change applies to. Ignored for a one-off item. */
export type SeriesScope = 'occurrence' | 'future';

export interface ItemUpdate {
  /** Only the fields that the user changed. */
  changes: Partial<ItemFields>;
  /**
   * Omitted when unchanged. `[]` ends the repetition, and each entry after the
   * first creates another series.
   */
  recurrences?: Recurrence[];
  scope: SeriesScope;
}

/** Every id may be that of a projected occurrence. */
export interface ItemCommands {
  getItem(itemId: string): Promise<Item | null>;
  /** Creates a one-off item, or one series for each of `recurrences`. */
  createItem(
    fields: ItemFields,
    recurrences?: Recurrence[],
  ): Promise<Undoable & { items: Item[] }>;
  /** The returned `itemId` differs when the update changes the item's series. */
  updateItem(
    itemId: string,
    update: ItemUpdate,
  ): Promise<Undoable & { itemId: string }>;
  /** Idempotent, and allowed in read-only mode. */
  setItemsDone(itemIds: string[], isDone: boolean): Promise<Undoable>;
  moveItems(itemIds: string[], dueDate: IsoDate): Promise<Undoable>;
  copyItem(itemId: string, childIds: string[]): Promise<Undoable>;
  deleteItem(itemId: string, scope: SeriesScope): Promise<Undoable>;
  /** Removes the open occurrences due today or later and ends the series. */
  stopSeries(seriesId: string): Promise<Undoable>;
}

export interface FamilyCommands {
  addChild(input: ChildInput): Promise<Child>;
  updateChild(childId: string, changes: Partial<ChildInput>): Promise<void>;
  /** Deletes the child's items and series if `reassignToChildId` is `null`. */
  deleteChild(childId: string, reassignToChildId: string | null): Promise<void>;
  addAdult(name: string): Promise<Adult>;
  /** Creates the `isSelf` adult unless one exists. */
  ensureSelfAdult(name: string): Promise<void>;
  renameAdult(adultId: string, name: string): Promise<void>;
  deleteAdult(adultId: string): Promise<void>;
  renameSchool(schoolId: string, name: string): Promise<void>;
  addHoliday(input: HolidayInput): Promise<void>;
  updateHoliday(holidayId: string, input: HolidayInput): Promise<void>;
  /** Rejects for a holiday that has ended. */
  deleteHoliday(holidayId: string): Promise<void>;
}

export interface WeekCommands {
  /** Loads the week that contains `date` into the store. */
  showWeek(date: IsoDate): Promise<void>;
  setChildFilter(childId: string | null): Promise<void>;
}

export interface SettingsCommands {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
