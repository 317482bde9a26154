import type { CoreContext, Feature } from '../feature';

export type RemindersState = Record<string, never>;
export type RemindersCommands = Record<string, never>;

export const initialRemindersState: RemindersState = {};

export function createRemindersFeature(
  _context: CoreContext,
): Feature<RemindersCommands> {
  return { commands: {} };
}
