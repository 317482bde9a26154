import { createContext, useContext } from 'react';
import { SPACING } from '../constants/theme';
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

/** Returns the `bottom` at which a floating control clears any toast. */
export function useFloatingOffset(): number {
  const toastHeight = useContext(ToastHeightContext);
  return toastHeight > 0 ? toastHeight + SPACING.xxl : SPACING.lg;
}
