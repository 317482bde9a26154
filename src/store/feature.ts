import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/schema';
import type { Services } from '../services';
import type { CommandQueue } from './commandQueue';
import type { ItemCommands, SettingsCommands } from './commandTypes';
import type { AppState } from './state';

export interface CoreContext
  extends Pick<CommandQueue, 'runCommand' | 'runQuery'> {
  services: Services;
  store: StoreApi<AppState>;
  /**
   * Writes made here do not refresh the store or start reconcilers. Inside
   * `runCommand` it would deadlock: use the transaction's `database` there.
   */
  database: Database;
  items: ItemCommands;
  settings: SettingsCommands;
  /** Makes `waitUntilIdle` wait for `task`, and ignores its rejection. */
  runInBackground(task: Promise<unknown>): void;
}

/** A part of the core that owns a slice of state or an external service. */
export interface Feature<Commands> {
  commands: Commands;
  /** Loads local state. Awaited before `createCore` resolves. */
  initialize?(): Promise<void>;
  /**
   * Applies the difference between the stored data and an external service.
   * Runs one pass at a time: at launch, on foreground, and after each commit,
   * settings change and date change. A rejected pass is retried by the next.
   */
  reconcile?(): Promise<void>;
  /** Runs at launch and on each return to the foreground, before `reconcile`. */
  handleForeground?(): Promise<void>;
  dispose?(): void;
}
