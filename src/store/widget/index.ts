import type { CoreContext, Feature } from '../feature';

export function createWidgetFeature(_context: CoreContext): Feature<null> {
  return { commands: null };
}
