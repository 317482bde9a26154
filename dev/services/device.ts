import { createStore } from 'zustand/vanilla';
import { WEEK_DEEP_LINK } from '../../src/constants/deepLinks';
import type {
  Haptics,
  Lifecycle,
  Links,
  ScreenReader,
  ShareSheet,
} from '../../src/services/device';
import { createEmitter } from './emitter';

interface Outbox {
  lastMessage: string | null;
  lastOpenedLink: string | null;
}

/** Fakes the small system services, and records what the app passes to them. */
export function createDevDevice() {
  const outbox = createStore<Outbox>(() => ({
    lastMessage: null,
    lastOpenedLink: null,
  }));
  const foregroundEvents = createEmitter();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      foregroundEvents.emit();
    }
  });

  const lifecycle: Lifecycle = {
    subscribeToForeground: foregroundEvents.subscribe,
  };
  const haptics: Haptics = { playSuccess: () => navigator.vibrate?.(10) };
  const screenReader: ScreenReader = { focusView: () => {} };
  const shareSheet: ShareSheet = {
    shareText: async text => outbox.setState({ lastMessage: text }),
  };
  const widgetPresses = createEmitter();
  const links: Links = {
    subscribeToDeepLinks: listener =>
      widgetPresses.subscribe(() => listener(WEEK_DEEP_LINK)),
    openUrl: async url => outbox.setState({ lastOpenedLink: url }),
    openAppSettings: async () =>
      outbox.setState({ lastOpenedLink: 'Phone settings' }),
  };

  return {
    lifecycle,
    haptics,
    screenReader,
    shareSheet,
    links,
    outbox,
    emitForeground: foregroundEvents.emit,
    pressWidget: widgetPresses.emit,
  };
}
