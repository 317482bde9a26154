import type { CoreContext, Feature } from '../feature';

export interface PurchasesState {
  isReadOnly: boolean;
}
export type PurchasesCommands = Record<string, never>;

export const initialPurchasesState: PurchasesState = { isReadOnly: false };

export function createPurchasesFeature(
  _context: CoreContext,
): Feature<PurchasesCommands> {
  return { commands: {} };
}
