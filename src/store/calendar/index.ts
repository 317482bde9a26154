import type { CoreContext, Feature } from '../feature';

export type CalendarState = Record<string, never>;
export type CalendarCommands = Record<string, never>;

export const initialCalendarState: CalendarState = {};

export function createCalendarFeature(
  _context: CoreContext,
): Feature<CalendarCommands> {
  return { commands: {} };
}
