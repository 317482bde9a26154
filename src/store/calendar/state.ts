import type { CoreContext } from '../feature';

export interface CalendarState {
  /** Incremented when the result of `hasItem` may have changed. */
  revision: number;
  /** No permission, or the chosen calendar is not a writable one. */
  problem: 'denied' | 'missing' | null;
}

export const initialCalendarState: CalendarState = {
  revision: 0,
  problem: null,
};

export function incrementRevision(store: CoreContext['store']): void {
  store.setState(({ calendar }) => ({
    calendar: { ...calendar, revision: calendar.revision + 1 },
  }));
}

export function setProblem(
  store: CoreContext['store'],
  problem: CalendarState['problem'],
): void {
  const { calendar } = store.getState();
  if (calendar.problem !== problem) {
    store.setState({ calendar: { ...calendar, problem } });
  }
}
