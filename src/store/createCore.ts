import { createStore } from 'zustand/vanilla';
import { openDatabase, UnknownMigrationError } from '../database/openDatabase';
import { listChildren } from '../database/queries/family';
import type { Services } from '../services';
import { toIsoDate } from '../utils/dates';
import { initialCalendarState } from './calendar';
import { createCommandQueue } from './commandQueue';
import { createFamilyCommands } from './commands/familyCommands';
import { createItemCommands } from './commands/itemCommands';
import { createSettingsCommands } from './commands/settingsCommands';
import { createWeekCommands } from './commands/weekCommands';
import type { Core } from './core';
import { DatabaseOpenError } from './errors';
import { initialImportsState } from './imports';
import { createEmptyDataState } from './loadState';
import { initialPurchasesState } from './purchases';
import { initialRemindersState } from './reminders';
import { initializeSettings } from './settingsStorage';
import { startFeatures } from './startFeatures';
import type { AppState } from './state';
import {
  createSerialQueue,
  createTaskTracker,
  type TaskTracker,
} from './taskTracker';

async function loadStore(services: Services, tracker: TaskTracker) {
  const database = await openDatabase(await services.openDatabase());
  const now = services.clock.now();
  const settingsState = await initializeSettings(
    services.keyValueStore,
    await listChildren(database),
    now,
  );
  const store = createStore<AppState>(() => ({
    ...createEmptyDataState(toIsoDate(now)),
    ...settingsState,
    revision: 0,
    imports: initialImportsState,
    calendar: initialCalendarState,
    reminders: initialRemindersState,
    purchases: initialPurchasesState,
  }));
  const queue = createCommandQueue(database, store, services.clock, tracker);
  await queue.refreshDate();
  return { database, store, queue };
}

/**
 * Resolves once the store is loaded, without waiting for the reconcilers.
 * Rejects with a `DatabaseOpenError` if the database cannot be used.
 */
export async function createCore(services: Services): Promise<Core> {
  const tracker = createTaskTracker();
  const { database, store, queue } = await loadStore(services, tracker).catch(
    error => {
      const isNewer = error instanceof UnknownMigrationError;
      throw new DatabaseOpenError(
        isNewer ? 'newerVersion' : 'unreadable',
        error,
      );
    },
  );
  const items = createItemCommands(queue);
  const settings = createSettingsCommands(
    createSerialQueue(tracker),
    store,
    services.keyValueStore,
  );
  const { features, dispose } = await startFeatures(
    { services, store, database, items, settings },
    queue,
    tracker,
  );
  return {
    services,
    store,
    items,
    settings,
    family: createFamilyCommands(queue, store),
    week: createWeekCommands(queue, store),
    imports: features.imports.commands,
    calendar: features.calendar.commands,
    reminders: features.reminders.commands,
    purchases: features.purchases.commands,
    waitUntilIdle: tracker.waitUntilIdle,
    dispose,
  };
}
