import {
  countItemsInCalendar,
  getSubscribedSeriesIds,
} from '../../database/queries/calendarLinks';
import type { WritableCalendar } from '../../services/calendar';
import type { Item } from '../../types/items';
import type { CoreContext, Feature } from '../feature';
import { createSerialQueue } from '../taskTracker';
import {
  addItems,
  addItemsWithSeries,
  removeItem,
  removeSeries,
} from './operations';
import {
  findChosenCalendar,
  reconcileCalendar,
  verifyRecentLinks,
} from './reconcileCalendar';
import { incrementRevision } from './state';

export { type CalendarState, initialCalendarState } from './state';

/**
 * A change rejects, with no effect, if there is no permission. If a device
 * write fails it also rejects, but it is stored and a later pass retries it.
 */
export interface CalendarCommands {
  hasItem(itemId: string): Promise<boolean>;
  hasSeries(seriesId: string): Promise<boolean>;
  findChosenCalendar(): Promise<WritableCalendar | undefined>;
  /** Returns how many of `items` were not in the calendar before. */
  addItems(items: Item[]): Promise<number>;
  /** Adds `items`, and keeps the coming occurrences of their series added. */
  addItemsWithSeries(items: Item[]): Promise<void>;
  removeItem(item: Item): Promise<void>;
  /** Removes `item`, and its series' occurrences from today on. */
  removeSeries(item: Item): Promise<void>;
}

export function createCalendarFeature(
  context: CoreContext,
): Feature<CalendarCommands> {
  const { database, services, store } = context;
  // Commands, verification and reconciliation all write the calendar tables.
  const enqueue = createSerialQueue();

  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const task = enqueue(async () => {
      if (!(await services.calendar.hasPermission())) {
        throw new Error('Calendar permission is not granted');
      }
      return change().finally(() => incrementRevision(store));
    });
    context.runInBackground(task);
    return task;
  }

  return {
    commands: {
      hasItem: async itemId =>
        (await countItemsInCalendar(database, [itemId])) > 0,
      hasSeries: async seriesId =>
        (await getSubscribedSeriesIds(database)).has(seriesId),
      findChosenCalendar: () => findChosenCalendar(context),
      addItems: items => runChange(() => addItems(context, items)),
      addItemsWithSeries: items =>
        runChange(() => addItemsWithSeries(context, items)),
      removeItem: item => runChange(() => removeItem(context, item)),
      removeSeries: item => runChange(() => removeSeries(context, item)),
    },
    handleForeground: () =>
      enqueue(async () => {
        if (await services.calendar.hasPermission()) {
          await verifyRecentLinks(context);
        }
      }),
    reconcile: () => enqueue(() => reconcileCalendar(context)),
  };
}
