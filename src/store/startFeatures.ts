import { createCalendarFeature } from './calendar';
import type { CommandQueue } from './commandQueue';
import type { CoreContext } from './feature';
import { createImportsFeature } from './imports';
import { createPurchasesFeature } from './purchases';
import { createReconcilerRunner } from './reconcilerRunner';
import { createRemindersFeature } from './reminders';
import type { TaskTracker } from './taskTracker';
import { createWidgetFeature } from './widget';

/** Initializes the features, and connects them to the store, clock and lifecycle. */
export async function startFeatures(
  dependencies: Pick<
    CoreContext,
    'services' | 'store' | 'database' | 'items' | 'settings'
  >,
  { runCommand, runQuery, refreshDate }: CommandQueue,
  tracker: TaskTracker,
) {
  const { services, store } = dependencies;
  const context: CoreContext = {
    ...dependencies,
    runCommand,
    runQuery,
    runInBackground: tracker.track,
  };
  // In order of initialization: the others may read `purchases.isReadOnly`.
  const features = {
    purchases: createPurchasesFeature(context),
    imports: createImportsFeature(context),
    calendar: createCalendarFeature(context),
    reminders: createRemindersFeature(context),
    widget: createWidgetFeature(context),
  };
  const runners = Object.values(features).map(feature => ({
    feature,
    requestPass: createReconcilerRunner(
      async () => feature.reconcile?.(),
      tracker,
    ),
  }));

  // Each feature resumes on its own, so that a slow one delays no other.
  function resumeFeatures(): void {
    for (const { feature, requestPass } of runners) {
      tracker.track(
        Promise.resolve(feature.handleForeground?.()).finally(requestPass),
      );
    }
  }

  for (const { feature } of runners) {
    await feature.initialize?.();
  }
  const subscriptions = [
    store.subscribe((state, previous) => {
      if (
        state.revision !== previous.revision ||
        state.settings !== previous.settings
      ) {
        runners.forEach(({ requestPass }) => requestPass());
      }
    }),
    services.clock.subscribe(refreshDate),
    services.lifecycle.subscribeToForeground(() =>
      tracker.track(refreshDate().finally(resumeFeatures)),
    ),
  ];
  resumeFeatures();

  function dispose(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    runners.forEach(({ feature }) => feature.dispose?.());
  }

  return { features, dispose };
}
