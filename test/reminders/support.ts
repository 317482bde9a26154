import { format } from 'date-fns/format';
import { createTestCore } from '../support/createTestCore';

/** Starts an app with notification permission and the reminders of `kinds` on. */
export async function createRemindersApp(kinds, options = {}) {
  const app = await createTestCore(options);
  const { reminders } = app.services;
  for (const kind of kinds) {
    await app.core.reminders.enableReminder(kind);
  }

  async function listScheduled() {
    await app.core.waitUntilIdle();
    return reminders.listScheduled();
  }

  return Object.assign(app, {
    reminders,
    listScheduled,
    /** Returns the local time of each scheduled reminder. */
    listTimes: async () =>
      (await listScheduled()).map(({ fireAt }) =>
        format(fireAt, 'yyyy-MM-dd HH:mm'),
      ),
    async listDisplayed() {
      await app.core.waitUntilIdle();
      return reminders.listDisplayed();
    },
    getStatus: async ({ id }) => (await app.core.items.getItem(id)).status,
  });
}
