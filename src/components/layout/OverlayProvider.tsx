import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  HasOverlayContext,
  OVERLAY_TRANSITION_MS,
  OverlayContext,
  type OverlayStatus,
  OverlayStatusContext,
  type ShowOverlay,
} from '../../hooks/useOverlay';
import { useToast } from '../../hooks/useToast';

interface Overlay {
  id: number;
  element: ReactElement;
  /** False during the exit animation. */
  isOpen: boolean;
}

interface OverlayProviderProps {
  children: ReactNode;
}

const filterOpen = (overlays: Overlay[]) =>
  overlays.filter(overlay => overlay.isOpen);

/**
 * Stacks sheets above the navigator as plain views. Native modals are avoided
 * because iOS cannot present a picker or share sheet while one is dismissing.
 */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextId = useRef(0);
  const showToast = useToast();
  const activeOverlay = filterOpen(overlays).at(-1);

  const showOverlay = useCallback<ShowOverlay>(
    renderOverlay =>
      new Promise(resolve => {
        const id = nextId.current++;
        const element = renderOverlay(result => {
          setOverlays(current =>
            current.map(overlay =>
              overlay.id === id ? { ...overlay, isOpen: false } : overlay,
            ),
          );
          resolve(result);
        });
        // The keyboard and a toast would both cover the sheet.
        Keyboard.dismiss();
        showToast(null);
        setOverlays(current => [...current, { id, element, isOpen: true }]);
      }),
    [showToast],
  );

  useEffect(() => {
    if (overlays.every(overlay => overlay.isOpen)) {
      return undefined;
    }
    const timer = setTimeout(
      () => setOverlays(filterOpen),
      OVERLAY_TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [overlays]);

  function getStatus(overlay: Overlay): OverlayStatus {
    if (overlay === activeOverlay) {
      return 'active';
    }
    return overlay.isOpen ? 'covered' : 'closing';
  }

  return (
    <OverlayContext value={showOverlay}>
      <View
        aria-hidden={activeOverlay !== undefined}
        collapsable={false}
        style={styles.content}
      >
        <HasOverlayContext value={overlays.length > 0}>
          {children}
        </HasOverlayContext>
      </View>
      {overlays.map(overlay => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== activeOverlay}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !overlay.isOpen && styles.closing]}
        >
          <OverlayStatusContext value={getStatus(overlay)}>
            {overlay.element}
          </OverlayStatusContext>
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Absorbs the second tap of a double tap, which would hit the screen below.
  closing: { pointerEvents: 'box-only' },
});
