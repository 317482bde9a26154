import { createMinuteClock } from '../../src/services/minuteClock';
import type { Clock } from '../../src/services/device';
import { createPersistedStore } from './persistedStore';

export interface DevClock extends Clock {
  /** Moves the clock, which then keeps running. */
  setTime(instant: Date): void;
}

export function createDevClock(): DevClock {
  const store = createPersistedStore('clock', { offsetMs: 0 });
  const clock = createMinuteClock(
    () => new Date(Date.now() + store.getState().offsetMs),
  );

  return {
    now: clock.now,
    setTime: instant =>
      store.setState({ offsetMs: instant.getTime() - Date.now() }),
    subscribe(listener) {
      const unsubscribers = [
        clock.subscribe(listener),
        store.subscribe(listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
