import { createContext, useContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<
  ((toast: ToastOptions | null) => void) | null
>(null);
export const ToastHeightContext = createContext(0);

/** Returns a function that replaces the current toast; `null` hides it. */
export function useToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Returns the visible toast's height, or 0 when there is none. */
export function useToastHeight(): number {
  return useContext(ToastHeightContext);
}
