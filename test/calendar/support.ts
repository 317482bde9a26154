import { createTestCore } from '../support/createTestCore';

/** Starts an app that has calendar permission and has chosen "Home". */
export async function createCalendarApp(options = {}) {
  const app = await createTestCore(options);
  const { calendar } = app.services;
  calendar.setPermission('granted');
  await app.core.settings.updateSettings({
    calendar: { id: 'home', title: 'Home' },
  });

  async function listEvents() {
    await app.core.waitUntilIdle();
    return calendar.listEvents();
  }

  return Object.assign(app, {
    calendar,
    listEvents,
    listDates: async () => (await listEvents()).map(event => event.startDate),
    listTitles: async () => (await listEvents()).map(event => event.title),
    /** Creates an item, by default a trip on 22 January, and adds it to the calendar. */
    async addLinkedItem(overrides = {}) {
      const item = await app.addItem({
        title: 'Farm trip',
        kind: 'event',
        dueDate: '2027-01-22',
        ...overrides,
      });
      await app.core.calendar.addItems([item]);
      return item;
    },
    editItem: (item, changes, update = {}) =>
      app.core.items.updateItem(item.id, {
        changes,
        scope: 'occurrence',
        ...update,
      }),
  });
}
