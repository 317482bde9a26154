import { millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from './device';

/** Creates a `Clock` that notifies at each minute boundary of `getNow`. */
export function createMinuteClock(getNow: () => Date): Clock {
  return {
    now: getNow,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout>;

      function scheduleNextMinute() {
        const delayMs =
          millisecondsInMinute - (getNow().getTime() % millisecondsInMinute);
        timer = setTimeout(() => {
          scheduleNextMinute();
          listener();
        }, delayMs);
      }

      scheduleNextMinute();
      return () => clearTimeout(timer);
    },
  };
}
