import type { StoreApi } from 'zustand/vanilla';
import { listStaleSeries } from '../database/queries/series';
import type { Database } from '../database/schema';
import type { Clock } from '../services/device';
import type { IsoDate } from '../types/dates';
import { toIsoDate } from '../utils/dates';
import { ReadOnlyError } from './errors';
import { loadDataState } from './loadState';
import { materializeSeries } from './operations/changeSets';
import type { Transaction } from './operations/transaction';
import type { AppState, DataState } from './state';
import { createSerialQueue, type TaskTracker } from './taskTracker';

export interface CommandOptions {
  isAllowedWhenReadOnly?: boolean;
}

/** Runs one task at a time, so a task must not await another task of this queue. */
export interface CommandQueue {
  /**
   * Runs `operation` in one transaction, then updates the store. If it rejects,
   * the database and the store are unchanged.
   */
  runCommand<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    options?: CommandOptions,
  ): Promise<Result>;
  /** Runs `query` between commands, so that its statements see the same data. */
  runQuery<Result>(
    query: (database: Database) => Promise<Result>,
  ): Promise<Result>;
  /** Moves the series and the store to the clock's date, if it has changed. */
  refreshDate(): Promise<void>;
}

export function createCommandQueue(
  database: Database,
  store: StoreApi<AppState>,
  clock: Clock,
  tracker: TaskTracker,
): CommandQueue {
  const enqueue = createSerialQueue(tracker);
  let materializedOn: IsoDate | null = null;

  function publishState(state: DataState): void {
    store.setState(({ revision }) => ({ ...state, revision: revision + 1 }));
  }

  async function commitOperation<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const instant = clock.now();
    const today = toIsoDate(instant);
    const { result, state } = await database
      .transaction()
      .execute(async connection => {
        const transaction = {
          database: connection,
          today,
          now: instant.toISOString(),
        };
        if (materializedOn !== today) {
          const staleSeries = await listStaleSeries(connection, today);
          await materializeSeries(transaction, staleSeries, today);
        }
        return {
          result: await operation(transaction),
          // Read before the commit, so that a committed command never rejects.
          state: await loadDataState(connection, store.getState(), today),
        };
      });
    materializedOn = today;
    publishState(state);
    return result;
  }

  return {
    runCommand: (operation, { isAllowedWhenReadOnly = false } = {}) =>
      enqueue(async () => {
        if (store.getState().purchases.isReadOnly && !isAllowedWhenReadOnly) {
          throw new ReadOnlyError();
        }
        return commitOperation(operation);
      }),
    runQuery: query => enqueue(() => query(database)),
    refreshDate: () =>
      enqueue(async () => {
        const today = toIsoDate(clock.now());
        if (materializedOn === today && store.getState().today === today) {
          return;
        }
        try {
          await commitOperation(async () => {});
        } catch {
          // If storage is full, the occurrences that have no row are projected.
          publishState(await loadDataState(database, store.getState(), today));
        }
      }),
  };
}
