import type { Clock } from '../device';
import { createMinuteClock } from '../minuteClock';
import type { Spec } from './specs/NativeTimeZone';

/**
 * Hermes caches the time zone offset for the life of the process. A reset costs
 * one `tzset` call, so each reading does it instead of observing zone changes.
 */
export function createPhoneClock(
  nativeTimeZone: Pick<Spec, 'resetCache'>,
): Clock {
  return createMinuteClock(() => {
    nativeTimeZone.resetCache();
    return new Date();
  });
}
