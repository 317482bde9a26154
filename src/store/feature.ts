import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { AppState } from './state';

export interface CoreContext {
  services: Services;
  store: StoreApi<AppState>;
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
