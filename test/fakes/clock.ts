import { createEmitter } from '../../dev/services/emitter';

/** Times are local, as in "2027-01-07T18:00". A date alone means 12:00. */
export function createFakeClock(initialTime) {
  const parseTime = time =>
    new Date(
      typeof time === 'string' && !time.includes('T') ? `${time}T12:00` : time,
    );
  const emitter = createEmitter();
  let instant = parseTime(initialTime);
  return {
    now: () => new Date(instant),
    subscribe: emitter.subscribe,
    /** Does not notify subscribers, as when the app is suspended. */
    setTime(time) {
      instant = parseTime(time);
    },
    emitTick: emitter.emit,
  };
}
