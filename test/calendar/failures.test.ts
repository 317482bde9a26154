import { createCore } from '../../src/store/createCore';
import { createCalendarApp } from './support';

let app;
beforeEach(async () => {
  app = await createCalendarApp();
});

function failCalls(method) {
  return jest
    .spyOn(app.calendar, method)
    .mockRejectedValue(new Error('Calendar provider failed'));
}

describe('without permission', () => {
  test('adding rejects, and no event appears after a later grant', async () => {
    app.calendar.setPermission('denied');

    await expect(app.addLinkedItem()).rejects.toThrow('permission');
    app.calendar.setPermission('granted');
    await app.enterForeground();

    expect(await app.listEvents()).toEqual([]);
  });

  test('changes wait until it is granted again', async () => {
    const item = await app.addLinkedItem();
    app.calendar.setPermission('denied');
    await app.editItem(item, { dueDate: '2027-01-29' });
    await app.restart('2027-06-01');

    app.calendar.setPermission('granted');
    await app.enterForeground();

    expect(await app.listDates()).toEqual(['2027-01-29']);
  });

  test('the reconciler never asks for it', async () => {
    const item = await app.addLinkedItem();
    app.calendar.setPermission('undetermined');

    await app.editItem(item, { dueDate: '2027-01-29' });
    await app.restart();

    expect(await app.calendar.hasPermission()).toBe(false);
  });
});

test('nothing is written when the chosen calendar no longer exists', async () => {
  const createEvent = jest.spyOn(app.calendar, 'createEvent');
  app.calendar.store.setState({ writableCalendars: [] });

  await expect(app.addLinkedItem()).rejects.toThrow();

  expect(createEvent).not.toHaveBeenCalled();
  expect(app.getState().calendar.problem).toBe('missing');
});

test('a failed look-up is not taken for a deletion', async () => {
  const item = await app.addLinkedItem();
  const findEventId = failCalls('findEventId');
  await app.editItem(item, { dueDate: '2027-01-29' });
  await app.enterForeground();

  findEventId.mockRestore();
  await app.enterForeground();

  expect(await app.listDates()).toEqual(['2027-01-29']);
});

test('adding again rejects for as long as the write fails', async () => {
  const item = await app.addItem();
  failCalls('createEvent');

  await expect(app.core.calendar.addItems([item])).rejects.toThrow();
  await expect(app.core.calendar.addItems([item])).rejects.toThrow();
});

test('a failed removal rejects, and is completed later', async () => {
  const item = await app.addLinkedItem();
  const deleteEvent = failCalls('deleteEvent');
  await expect(app.core.calendar.removeItem(item)).rejects.toThrow();

  deleteEvent.mockRestore();
  await app.enterForeground();

  expect(await app.listEvents()).toEqual([]);
});

test('an event that cannot be updated does not block others', async () => {
  const item = await app.addLinkedItem();
  failCalls('updateEvent');
  await app.editItem(item, { title: 'Zoo trip' });

  await app.addLinkedItem({ title: 'Disco', dueDate: '2027-01-29' });

  expect(await app.listTitles()).toEqual(['Sam: Farm trip', 'Sam: Disco']);
});

test("another app's event that took the stored id is left alone", async () => {
  const item = await app.addLinkedItem();
  const [event] = await app.listEvents();
  const dentist = { ...event, title: 'Dentist', notes: '' };
  app.calendar.store.setState({ events: [dentist] });

  await app.core.items.deleteItem(item.id, 'occurrence');

  expect(await app.listEvents()).toEqual([dentist]);
});

describe.each(['before', 'after'])('the app stops %s a call', timing => {
  const DATES = ['2027-01-20', '2027-01-21'];
  const MOVED_DATES = ['2027-03-01', '2027-03-01'];
  let items;

  beforeEach(async () => {
    items = [
      await app.addItem({ title: 'Trip', dueDate: DATES[0] }),
      await app.addItem({ title: 'Disco', dueDate: DATES[1] }),
    ];
  });

  const addItems = () => app.core.calendar.addItems(items);
  const moveItems = () =>
    app.core.items.moveItems(
      items.map(({ id }) => id),
      MOVED_DATES[0],
    );
  const deleteItems = () => app.core.family.deleteChild(items[0].childId, null);

  /** Starts `action`, and abandons the core at call `callIndex` of `method`. */
  async function stopDuring(action, method, callIndex, stopTiming = timing) {
    const callDevice = app.calendar[method];
    const spy = jest.spyOn(app.calendar, method);
    await new Promise(resolveStopped => {
      spy.mockImplementation(async (...parameters) => {
        if (spy.mock.calls.length <= callIndex) {
          return callDevice(...parameters);
        }
        if (stopTiming === 'after') {
          await callDevice(...parameters);
        }
        resolveStopped();
        return new Promise(() => {});
      });
      action();
    });
    spy.mockRestore();
    app.core.dispose();
  }

  async function launchApp() {
    app.core = await createCore(app.services);
  }

  describe.each([0, 1])('at index %i', callIndex => {
    test('of createEvent: each item has one event', async () => {
      await stopDuring(addItems, 'createEvent', callIndex);
      await launchApp();

      expect(await app.listDates()).toEqual(DATES);
    });

    test.each([
      ['moved', moveItems, MOVED_DATES],
      ['deleted', deleteItems, []],
    ])(
      'of createEvent: events follow items that were %s meanwhile',
      async (_name, changeItems, expectedDates) => {
        await stopDuring(addItems, 'createEvent', callIndex);
        await changeItems();
        await launchApp();

        expect(await app.listDates()).toEqual(expectedDates);
      },
    );

    test.each([
      ['findEventId', 'move', moveItems, MOVED_DATES],
      ['updateEvent', 'move', moveItems, MOVED_DATES],
      ['findEventId', 'deletion', deleteItems, []],
      ['deleteEvent', 'deletion', deleteItems, []],
    ])(
      'of %s: the %s completes',
      async (method, _name, changeItems, expectedDates) => {
        await addItems();
        await stopDuring(changeItems, method, callIndex);
        await launchApp();

        expect(await app.listDates()).toEqual(expectedDates);
      },
    );
  });

  test('of updateEvent that follows an interrupted createEvent: each item has one event', async () => {
    await stopDuring(addItems, 'createEvent', 0, 'after');
    await moveItems();
    await stopDuring(launchApp, 'updateEvent', 0);
    await launchApp();

    expect(await app.listDates()).toEqual(MOVED_DATES);
  });

  test('of listWritableCalendars: each item has one event', async () => {
    await stopDuring(addItems, 'listWritableCalendars', 0);
    await launchApp();

    expect(await app.listDates()).toEqual(DATES);
  });

  test('of hasPermission: the move completes', async () => {
    await addItems();
    await stopDuring(moveItems, 'hasPermission', 0);
    await launchApp();

    expect(await app.listDates()).toEqual(MOVED_DATES);
  });
});
