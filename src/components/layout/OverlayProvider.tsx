import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext, type ShowOverlay } from '../../hooks/useOverlay';
import { useToast } from '../../hooks/useToast';

interface Overlay {
  id: number;
  element: ReactElement;
}

interface OverlayProviderProps {
  children: ReactNode;
}

/**
 * Stacks sheets above the navigator as plain views. Native modals are avoided
 * because iOS cannot present a picker or share sheet while one is dismissing.
 */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextId = useRef(0);
  const showToast = useToast();

  const showOverlay = useCallback<ShowOverlay>(
    renderOverlay =>
      new Promise(resolve => {
        const id = nextId.current++;
        const element = renderOverlay(result => {
          setOverlays(current => current.filter(overlay => overlay.id !== id));
          resolve(result);
        });
        // The keyboard and a toast would both cover the sheet.
        Keyboard.dismiss();
        showToast(null);
        setOverlays(current => [...current, { id, element }]);
      }),
    [showToast],
  );

  return (
    <OverlayContext value={showOverlay}>
      <View
        aria-hidden={overlays.length > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {overlays.map(({ id, element }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
