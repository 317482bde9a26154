import type { StoreApi } from 'zustand/vanilla';
import { settingsSchema } from '../../planner/validation';
import type { KeyValueStore } from '../../services/storage';
import type { SettingsCommands } from '../commandTypes';
import { parseChanges } from '../parseInput';
import { readSettings, writeSettings } from '../settingsStorage';
import type { AppState } from '../state';
import type { Enqueue } from '../taskTracker';

export function createSettingsCommands(
  enqueue: Enqueue,
  store: StoreApi<AppState>,
  keyValueStore: KeyValueStore,
): SettingsCommands {
  return {
    updateSettings: changes =>
      enqueue(async () => {
        // The store holds defaults if the read at launch failed, so read again.
        const current = await readSettings(
          keyValueStore,
          store.getState().settings,
        );
        const settings = {
          ...current,
          ...parseChanges(settingsSchema, current, changes),
        };
        await writeSettings(keyValueStore, settings);
        store.setState({ settings });
      }),
  };
}
