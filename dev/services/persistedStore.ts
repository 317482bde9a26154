import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Creates a store that survives a page reload through `localStorage`. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { name: `dev.${name}` }),
  );
}
