import { createContext, type ReactElement, useContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/**
 * Mounts the element above every screen until it calls `close`, then resolves
 * with the value passed to `close`.
 */
export type ShowOverlay = <Result>(
  renderOverlay: (close: (result?: Result) => void) => ReactElement,
) => Promise<Result | undefined>;

/** An overlay is "covered" while a later one is open above it. */
export type OverlayStatus = 'active' | 'covered' | 'closing';

export const OVERLAY_TRANSITION_MS = 240;

export const OverlayContext = createContext<ShowOverlay | null>(null);
export const OverlayStatusContext = createContext<OverlayStatus>('active');
export const HasOverlayContext = createContext(false);

export function useOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

/** Returns the status of the overlay that contains the caller. */
export function useOverlayStatus(): OverlayStatus {
  return useContext(OverlayStatusContext);
}

/** Returns true until the last overlay has finished closing. */
export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}
