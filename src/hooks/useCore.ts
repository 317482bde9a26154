import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Core } from '../store/core';
import type { AppState } from '../store/state';
import { useRequiredContext } from './useRequiredContext';

export const CoreInstanceContext = createContext<Core | null>(null);

export function useCore(): Core {
  return useRequiredContext(CoreInstanceContext, 'CoreInstanceContext');
}

/** `selector` must return a primitive or an existing reference. */
export function useAppState<Selected>(
  selector: (state: AppState) => Selected,
): Selected {
  return useStore(useCore().store, selector);
}

export function useToday() {
  return useAppState(state => state.today);
}

export function useLocale(): string {
  return useCore().services.locale;
}
