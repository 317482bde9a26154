import { createDevBilling } from '../../dev/services/billing';
import { openDatabase } from '../../src/database/openDatabase';
import { listItemsInRange } from '../../src/database/queries/projection';
import { createCore } from '../../src/store/createCore';
import { createFakeCalendar } from '../fakes/calendar';
import { createFakeClock } from '../fakes/clock';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createFakeLetterServices } from '../fakes/letterServices';
import { createFakeLifecycle } from '../fakes/lifecycle';
import { createFakePurchaseVerifier } from '../fakes/purchaseVerifier';
import { createFakeReminders } from '../fakes/reminders';
import { createFakeWidget } from '../fakes/widget';
import { buildChildInput, buildItemFields } from './builders';
import { createTestDatabase } from './testDatabase';

/** A Thursday. */
export const DEFAULT_TEST_TIME = '2027-01-07T18:00';

/** Any option not named here replaces the service of that name. */
export async function createTestServices({
  now = DEFAULT_TEST_TIME,
  isPurchased = true,
  clock = createFakeClock(now),
  letters = createFakeLetterServices(clock),
  database = undefined,
  ...overrides
} = {}) {
  const connection = database ?? (await createTestDatabase());
  const billing = createDevBilling(clock);
  if (isPurchased) {
    billing.grantPurchase('lifetime');
  }
  const services = {
    clock,
    lifecycle: createFakeLifecycle(),
    locale: 'en-GB',
    openDatabase: async () => connection,
    keyValueStore: createFakeKeyValueStore(),
    reader: null,
    files: letters.files,
    incomingShares: letters.incomingShares,
    pickers: letters.pickers,
    reminders: createFakeReminders(clock),
    calendar: createFakeCalendar(),
    widget: createFakeWidget(),
    shareSheet: { shareText: async () => {} },
    haptics: { playSuccess: () => {} },
    screenReader: { focusView: () => {} },
    links: {
      openUrl: async () => {},
      openAppSettings: async () => {},
      subscribeToDeepLinks: () => () => {},
    },
    billing,
    purchaseVerifier: createFakePurchaseVerifier(),
    views: { PdfViewer: letters.PdfViewer, DateTimePicker: () => null },
    ...overrides,
  };
  return { services, letters, database: connection };
}

/** Starts a fresh install on real SQLite. Each helper resolves when the core is idle. */
export async function createTestCore(options = {}) {
  const { services, letters, database } = await createTestServices(options);

  async function settle(task = undefined) {
    const result = await task;
    await app.core.waitUntilIdle();
    return result;
  }

  const app = {
    /** Replaced by `restart`. */
    core: await createCore(services),
    services,
    letters,
    database,
    getState: () => app.core.store.getState(),

    /** Moves the clock while the app is open. */
    setTime(time) {
      services.clock.setTime(time);
      services.clock.emitTick();
      return settle();
    },
    enterForeground(time = services.clock.now()) {
      services.clock.setTime(time);
      services.lifecycle.emitForeground();
      return settle();
    },
    /** Starts a new core on the same storage and services, and returns it. */
    async restart(time = services.clock.now()) {
      await settle();
      app.core.dispose();
      services.clock.setTime(time);
      app.core = await createCore(services);
      return settle(app.core);
    },

    addChild: (overrides = {}) =>
      settle(app.core.family.addChild(buildChildInput(overrides))),
    /** Returns the item or first occurrence. Defaults to the first child, adding one if needed. */
    async addItem(overrides = {}, recurrences = []) {
      const child = app.getState().children[0] ?? (await app.addChild());
      const fields = buildItemFields({ childId: child.id, ...overrides });
      const { items } = await settle(
        app.core.items.createItem(fields, recurrences),
      );
      return items[0];
    },
    /** Returns the stored and projected items from `startDate` to `endDate`. */
    async listItems(startDate, endDate) {
      await settle();
      return listItemsInRange(queryDatabase, { startDate, endDate });
    },
  };
  await settle();
  const queryDatabase = await openDatabase(await services.openDatabase());
  return app;
}
