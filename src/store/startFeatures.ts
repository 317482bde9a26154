import { createCalendarFeature } from './calendar';
import type { CommandQueue } from './commandQueue';
import type { CoreContext, FeatureName } from './feature';
import { createImportsFeature } from './imports';
import { createPurchasesFeature } from './purchases';
import { createReconcilerRunner } from './reconcilerRunner';
import { createRemindersFeature } from './reminders';
import type { TaskTracker } from './taskTracker';
import { createWidgetFeature } from './widget';

/** In order of initialization: the others may read `purchases.isReadOnly`. */
const FEATURE_NAMES: FeatureName[] = [
  'purchases',
  'imports',
  'calendar',
  'reminders',
  'widget',
];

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
  const runners = new Map(
    FEATURE_NAMES.map(name => [
      name,
      createReconcilerRunner(
        async (): Promise<void> => features[name].reconcile?.(),
        tracker,
      ),
    ]),
  );
  const context: CoreContext = {
    ...dependencies,
    runCommand,
    runQuery,
    requestReconcile: async name => runners.get(name)?.(),
    runInBackground: tracker.track,
  };
  const features = {
    purchases: createPurchasesFeature(context),
    imports: createImportsFeature(context),
    calendar: createCalendarFeature(context),
    reminders: createRemindersFeature(context),
    widget: createWidgetFeature(context),
  };

  async function resumeFeature(name: FeatureName): Promise<void> {
    try {
      await features[name].handleForeground?.();
    } finally {
      await context.requestReconcile(name);
    }
  }

  // Each feature resumes on its own, so that a slow one delays no other.
  function resumeFeatures(): void {
    FEATURE_NAMES.forEach(name => tracker.track(resumeFeature(name)));
  }

  for (const name of FEATURE_NAMES) {
    await features[name].initialize?.();
  }
  const subscriptions = [
    store.subscribe((state, previous) => {
      if (
        state.revision !== previous.revision ||
        state.settings !== previous.settings
      ) {
        runners.forEach(requestPass => requestPass());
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
    FEATURE_NAMES.forEach(name => features[name].dispose?.());
  }

  return { features, dispose };
}
