import { createPhoneWidget } from '../../src/services/phone/widget';
import {
  buildFortnightly,
  buildMonthly,
  buildWeekly,
} from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import { describeEachTimeZone } from '../support/timeZones';

let app;
beforeEach(async () => {
  app = await createTestCore();
});

async function getEntry(date = '2027-01-07') {
  await app.core.waitUntilIdle();
  return app.services.widget.getEntry(date);
}

const listLabels = async date =>
  (await getEntry(date)).rows.map(row => row.dateLabel);

test("a row has the item's title and the child's name and colour", async () => {
  await app.addChild({ name: 'Mia', colour: '#EC4899' });
  const item = await app.addItem();

  expect((await getEntry()).rows).toEqual([
    {
      itemId: item.id,
      title: 'PE kit',
      childName: 'Mia',
      childColour: '#EC4899',
      dateLabel: 'Tue 12 Jan',
      isOverdue: false,
    },
  ]);
});

test('shows five items, overdue first and then by date', async () => {
  for (const day of ['20', '08', '06', '11', '07', '01', '15']) {
    await app.addItem({ dueDate: `2027-01-${day}` });
  }

  expect(await listLabels()).toEqual([
    '6 days late',
    '1 day late',
    'Today',
    'Tomorrow',
    'Mon 11 Jan',
  ]);
});

test.each(['2020-03-01', '2027-01-20', '2030-03-01'])(
  'counts all of seven items due on %s',
  async dueDate => {
    for (let index = 0; index < 7; index++) {
      await app.addItem({ dueDate });
    }

    const { rows, openCount } = await getEntry();
    expect([rows.length, openCount]).toEqual([5, 7]);
  },
);

test('leaves out done items', async () => {
  const item = await app.addItem();

  await app.core.items.setItemsDone([item.id], true);

  expect(await getEntry()).toMatchObject({ rows: [], openCount: 0 });
});

test('an event in progress is due today, after the overdue items', async () => {
  await app.addItem({
    kind: 'event',
    dueDate: '2027-01-04',
    endDate: '2027-01-08',
  });
  await app.addItem({ dueDate: '2027-01-05' });

  expect(await listLabels()).toEqual(['2 days late', 'Today']);
});

test('a past multi-day event is ordered by its last day', async () => {
  await app.addItem({
    kind: 'event',
    dueDate: '2027-01-02',
    endDate: '2027-01-06',
  });
  await app.addItem({ dueDate: '2027-01-05' });

  expect(await listLabels()).toEqual(['2 days late', '1 day late']);
});

test('a series counts only its next occurrence', async () => {
  await app.addItem({}, [buildWeekly(2)]);

  expect((await getEntry()).openCount).toBe(1);
});

test('reopening an occurrence restores the snapshot', async () => {
  const item = await app.addItem({}, [buildWeekly(2)]);
  await app.core.items.setItemsDone([item.id], true);
  const [nextItem] = await app.listItems('2027-01-19', '2027-01-19');
  const expected = app.services.widget.store.getState();

  await app.core.items.setItemsDone([nextItem.id], true);
  await app.core.items.setItemsDone([nextItem.id], false);
  await app.core.waitUntilIdle();

  expect(app.services.widget.store.getState()).toEqual(expected);
});

describeEachTimeZone(() => {
  describe('while the app is not running', () => {
    test("today's item is overdue after midnight", async () => {
      await app.addItem({ dueDate: '2027-01-07' });

      expect((await getEntry('2027-01-08')).rows).toMatchObject([
        { isOverdue: true, dateLabel: '1 day late' },
      ]);
    });

    test('missed occurrences become overdue, and the next one appears', async () => {
      await app.addItem({ dueDate: '2027-02-01' }, [buildMonthly(1)]);

      expect(await listLabels('2027-03-03')).toEqual([
        '30 days late',
        '2 days late',
        'Thu 1 Apr',
      ]);
    });

    test.each(['2027-01-12', '2027-01-13', '2027-02-01', '2027-03-09'])(
      'the entry for %s is what the app publishes on that date',
      async date => {
        await app.addItem({ title: 'Kit' }, [buildWeekly(2)]);
        await app.addItem({ title: 'Cooking' }, [buildFortnightly(4)]);
        await app.addItem({ title: 'Fee' }, [buildMonthly(31)]);
        const predictedEntry = await getEntry(date);

        await app.restart(date);

        expect(await getEntry(date)).toEqual(predictedEntry);
      },
    );

    test('the last entry has no label that goes out of date', async () => {
      await app.addItem({ dueDate: '2027-01-07' });

      expect(await listLabels('2027-12-01')).toEqual(['Thu 7 Jan']);
    });
  });
});

test('an unchanged snapshot is not published again', async () => {
  await app.addItem();
  const publishSnapshot = jest.spyOn(app.services.widget, 'publishSnapshot');

  await app.enterForeground();

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test('a failed publication is retried on foreground', async () => {
  await app.addChild();
  jest
    .spyOn(app.services.widget, 'publishSnapshot')
    .mockRejectedValueOnce(new Error('Disk full'));
  await app.addItem();

  await app.enterForeground();

  expect((await getEntry()).openCount).toBe(1);
});

test('the phone adapter passes the snapshot to native code as JSON', async () => {
  const publishSnapshot = jest.fn();
  await createTestCore({ widget: createPhoneWidget({ publishSnapshot }) });

  const snapshot = JSON.parse(publishSnapshot.mock.lastCall[0]);
  expect(snapshot).toEqual(app.services.widget.store.getState().snapshot);
  expect(snapshot.moreLabelTemplate).toBe('+{count} more');
});
