import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from './useRequiredContext';

/**
 * Mounts the element above every screen until it calls `close`, then resolves
 * with the value passed to `close`.
 */
export type ShowOverlay = <Result>(
  renderOverlay: (close: (result?: Result) => void) => ReactElement,
) => Promise<Result | undefined>;

export const OverlayContext = createContext<ShowOverlay | null>(null);

export function useOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
