import type { CoreContext, Feature } from '../feature';

export type ImportsState = Record<string, never>;
export type ImportsCommands = Record<string, never>;

export const initialImportsState: ImportsState = {};

export function createImportsFeature(
  _context: CoreContext,
): Feature<ImportsCommands> {
  return { commands: {} };
}
