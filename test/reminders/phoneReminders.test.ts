import { createDoneQueue } from '../../src/services/phone/doneQueue';
import { registerReminderHandlers } from '../../src/services/phone/reminderHandlers';
import { createPhoneReminders } from '../../src/services/phone/reminders';
import { createFakeClock } from '../fakes/clock';
import { createFakeNotifee } from '../fakes/notifee';
import { buildWeekly } from '../support/builders';
import { DEFAULT_TEST_TIME } from '../support/createTestCore';
import { isWriteStatement } from '../support/testDatabase';
import { createRemindersApp } from './support';

/** Runs the real core and phone adapter on a fake Notifee. */
async function setUp(platform, options = {}) {
  const clock = createFakeClock(DEFAULT_TEST_TIME);
  const notifee = createFakeNotifee(platform, clock);
  const queueFiles = new Map();
  const doneQueue = createDoneQueue(
    {
      readDir: async () => [...queueFiles.keys()].map(path => ({ path })),
      readFile: async path => queueFiles.get(path),
      unlink: async path => queueFiles.delete(path),
    },
    {
      getCompletedItemsDirectory: async () =>
        platform === 'ios' ? '/queue' : null,
    },
  );
  const app = await createRemindersApp(['dayBefore'], {
    clock,
    reminders: createPhoneReminders(notifee.library, platform, doneQueue),
    ...options,
  });
  // Each press launches the app, as when it arrives with the app closed.
  registerReminderHandlers(notifee.library, () => app.restart());

  function deliverAt(time = '2027-01-11T07:30') {
    clock.setTime(time);
    return notifee.deliverNotifications();
  }
  return { app, notifee, queueFiles, deliverAt };
}

describe.each(['ios', 'android'])('on %s', platform => {
  test('an item reminder has a Done action that does not open the app', async () => {
    const { app, notifee, deliverAt } = await setUp(platform);
    await app.addItem();

    expect(notifee.listActions(deliverAt()[0])).toEqual([
      { id: 'done', title: 'Done' },
    ]);
  });

  test('the Sunday reminder has no action', async () => {
    const { app, notifee, deliverAt } = await setUp(platform);
    await app.core.reminders.enableReminder('sunday');
    await app.addItem();

    expect(notifee.listActions(deliverAt('2027-01-10T19:00')[0])).toEqual([]);
  });

  test.each(['background', 'foreground'])(
    'Done in the %s completes only its own item',
    async handlerName => {
      const { app, notifee, deliverAt } = await setUp(platform);
      const form = await app.addItem({ title: 'Form' });
      const kit = await app.addItem({ title: 'Kit' });
      const notification = deliverAt().find(
        ({ title }) => title === 'Sam: Form',
      );

      await notifee.pressAction(notification, handlerName);

      expect(await app.getStatus(form)).toBe('done');
      expect(await app.getStatus(kit)).toBe('open');
    },
  );

  test('Done twice leaves the item done', async () => {
    const { app, notifee, deliverAt } = await setUp(platform);
    const item = await app.addItem();
    const [notification] = deliverAt();

    await notifee.pressAction(notification);
    await notifee.pressAction(notification);

    expect(await app.getStatus(item)).toBe('done');
  });

  test('Done completes an occurrence that was only projected', async () => {
    const { app, notifee, deliverAt } = await setUp(platform);
    await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);

    await notifee.pressAction(deliverAt('2027-01-25T08:00').at(-1));

    const items = await app.listItems('2027-01-12', '2027-01-26');
    expect(items.map(({ status }) => status)).toEqual(['open', 'open', 'done']);
  });

  test('Done works in read-only mode', async () => {
    const { app, notifee, deliverAt } = await setUp(platform, {
      isPurchased: false,
    });
    const item = await app.addItem();

    await notifee.pressAction(deliverAt()[0]);

    expect(app.getState().purchases.isReadOnly).toBe(true);
    expect(await app.getStatus(item)).toBe('done');
  });

  test('pressing the body leaves the item open', async () => {
    const { app, notifee, deliverAt } = await setUp(platform);
    const item = await app.addItem();

    await notifee.pressBody(deliverAt()[0]);

    expect(await app.getStatus(item)).toBe('open');
  });

  test('completing the item in the app clears its notification', async () => {
    const { app, deliverAt } = await setUp(platform);
    const item = await app.addItem();
    deliverAt();

    await app.core.items.setItemsDone([item.id], true);
    await app.core.waitUntilIdle();

    expect(deliverAt()).toEqual([]);
  });

  test('an unchanged reminder is not scheduled again on foreground', async () => {
    const { app, notifee } = await setUp(platform);
    await app.addItem({ title: 'Show & tell' });
    const spy = jest.spyOn(
      notifee.library.default,
      'createTriggerNotification',
    );

    await app.enterForeground();

    expect(spy).not.toHaveBeenCalled();
  });

  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'authorization status %i gives permission %s',
    async (status, expected) => {
      const { app, notifee } = await setUp(platform);
      notifee.state.authorizationStatus = status;

      expect(await app.reminders.requestPermission()).toBe(expected);
    },
  );
});

test.each([
  ['android', 'Sam: Bring &lt;b&gt;glue &amp;amp; card'],
  ['ios', 'Sam: Bring <b>glue &amp; card'],
])('markup in a title stays text on %s', async (platform, expectedTitle) => {
  const { app, deliverAt } = await setUp(platform);
  await app.addItem({ title: 'Bring <b>glue &amp; card' });

  expect(deliverAt()[0].title).toBe(expectedTitle);
});

describe('on Android', () => {
  test('a blocked channel counts as no permission', async () => {
    const { app, notifee } = await setUp('android');
    notifee.state.isChannelBlocked = true;

    expect(await app.reminders.hasPermission()).toBe(false);
  });

  test('a launch does not cancel a reminder that is running late', async () => {
    const { app, deliverAt } = await setUp('android');
    await app.addItem();

    await app.restart('2027-01-11T07:45');

    expect(deliverAt('2027-01-11T08:15')).toHaveLength(1);
  });

  test('a launch restores the alarms that a force stop cleared', async () => {
    const { app, notifee, deliverAt } = await setUp('android');
    await app.addItem();
    notifee.state.armedIds.clear();

    await app.restart();

    expect(deliverAt()).toHaveLength(1);
  });
});

describe('a press that iOS queued', () => {
  async function setUpQueuedPress() {
    const context = await setUp('ios');
    const item = await context.app.addItem();
    context.queueFiles.set('/queue/1', item.id);
    return { ...context, item };
  }

  test('completes the item at the next launch', async () => {
    const { app, item } = await setUpQueuedPress();

    await app.restart();

    expect(await app.getStatus(item)).toBe('done');
  });

  test('stays queued until it has been saved', async () => {
    const { app, item } = await setUpQueuedPress();
    app.database.failStatements(isWriteStatement);
    await app.enterForeground();

    app.database.stopFailing();
    await app.enterForeground();

    expect(await app.getStatus(item)).toBe('done');
  });

  test('is not applied again after the item is reopened', async () => {
    const { app, item, notifee, deliverAt } = await setUpQueuedPress();
    registerReminderHandlers(notifee.library, async () => app.core);
    await notifee.pressAction(deliverAt()[0], 'foreground');

    await app.core.items.setItemsDone([item.id], false);
    await app.enterForeground();

    expect(await app.getStatus(item)).toBe('open');
  });

  test('is discarded when its item is deleted', async () => {
    const { app, item, queueFiles } = await setUpQueuedPress();
    await app.core.items.deleteItem(item.id, 'occurrence');

    await app.restart();

    expect(queueFiles.size).toBe(0);
  });
});
