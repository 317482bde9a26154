import { type ComponentRef, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useCore } from '../../hooks/useCore';
import {
  OVERLAY_TRANSITION_MS,
  useOverlayStatus,
} from '../../hooks/useOverlay';

/** Returns a ref that gets screen-reader focus when its sheet becomes topmost. */
export function useSheetFocus() {
  const { screenReader } = useCore().services;
  const isActive = useOverlayStatus() === 'active';
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    // A view that is still off screen cannot take focus.
    const timer = setTimeout(
      () => viewRef.current && screenReader.focusView(viewRef.current),
      OVERLAY_TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [isActive, screenReader]);

  return viewRef;
}
