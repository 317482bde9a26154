import type { StoreApi } from 'zustand/vanilla';
import type { WidgetSnapshot } from '../../src/services/widget';
import type { IsoDate } from '../../src/types/dates';
import { createPersistedStore } from './persistedStore';

interface InMemoryWidgetState {
  snapshot: WidgetSnapshot | null;
}

export const INITIAL_WIDGET_STATE: InMemoryWidgetState = { snapshot: null };

export function createInMemoryWidget(store: StoreApi<InMemoryWidgetState>) {
  return {
    store,
    async publishSnapshot(snapshot: WidgetSnapshot) {
      store.setState({ snapshot });
    },
    /** Returns the entry that the native widgets display on `date`. */
    getEntry(date: IsoDate) {
      const entries = store.getState().snapshot?.entries ?? [];
      return entries.findLast(entry => entry.date <= date) ?? entries[0];
    },
  };
}

export type DevWidget = ReturnType<typeof createInMemoryWidget>;

export function createDevWidget(): DevWidget {
  return createInMemoryWidget(
    createPersistedStore('widget', INITIAL_WIDGET_STATE),
  );
}
